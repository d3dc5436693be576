/** Returns a sort comparator for one string or number field. lodash's sortBy is slow on short arrays. */
export function compareByField(field) {
  return (first, second) => {
    if (first[field] === second[field]) return 0;
    return first[field] < second[field] ? -1 : 1;
  };
}
