/** Returns a sort comparator for one string or number field. lodash's sortBy is slow on short arrays. */
export function compareByField(field) {
  return (first, second) => {
    const firstValue = first[field];
    const secondValue = second[field];
    if (firstValue === secondValue) return 0;
    return firstValue < secondValue ? -1 : 1;
  };
}
