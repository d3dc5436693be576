/**
 * Memoizes calculateResult by the keys that listKeys returns for the same arguments. Every call
 * must give the same number of keys. Nested maps are faster than keys joined into a string.
 */
export function memoizeByKeys(calculateResult, listKeys) {
  const rootMap = new Map();
  return (...args) => {
    const keys = listKeys(...args);
    let value = rootMap;
    for (let keyIndex = 0; keyIndex < keys.length; keyIndex += 1) {
      const map = value;
      value = map.get(keys[keyIndex]);
      if (value === undefined) {
        value = keyIndex === keys.length - 1 ? calculateResult(...args) : new Map();
        map.set(keys[keyIndex], value);
      }
    }
    return value;
  };
}
