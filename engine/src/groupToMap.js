/** Groups as Map.groupBy, which Node 20 lacks. lodash's groupBy is slow with dates or ids as keys. */
export function groupToMap(items, getKey) {
  const groups = new Map();
  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}
