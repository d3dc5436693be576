/** A map with string keys in ascending order. Copying one is far cheaper than copying a Map. */
class SortedMap {
  /** `keys` must be sorted and unique, and `values` in the same order. */
  constructor(keys, values) {
    this.keys = keys;
    this.values = values;
  }

  copy() {
    return new SortedMap(this.keys.slice(), this.values.slice());
  }

  /** Returns the index of the first key not less than key. lodash's search is slow on strings. */
  findIndex(key, minIndex = 0) {
    const { keys } = this;
    let startIndex = minIndex;
    let endIndex = keys.length;
    while (startIndex < endIndex) {
      const middleIndex = (startIndex + endIndex) >>> 1;
      if (keys[middleIndex] < key) startIndex = middleIndex + 1;
      else endIndex = middleIndex;
    }
    return startIndex;
  }

  get(key) {
    const index = this.findIndex(key);
    return this.keys[index] === key ? this.values[index] : undefined;
  }

  set(key, value) {
    const index = this.findIndex(key);
    if (this.keys[index] === key) {
      this.values[index] = value;
    } else {
      this.keys.splice(index, 0, key);
      this.values.splice(index, 0, value);
    }
  }

  delete(key) {
    const index = this.findIndex(key);
    if (this.keys[index] !== key) return;
    this.keys.splice(index, 1);
    this.values.splice(index, 1);
  }

  /** Returns the values of the keys from startKey up to, and not including, endKey. */
  listValues(startKey, endKey) {
    const startIndex = this.findIndex(startKey);
    return this.values.slice(startIndex, this.findIndex(endKey, startIndex));
  }

  /** Tells whether listValues has any value for startKey and endKey. */
  hasKeyBetween(startKey, endKey) {
    return this.keys.length > 0 && this.keys[this.findIndex(startKey)] < endKey;
  }
}

/** Returns a SortedMap that holds each of values under `getKey(value)`. */
export function createSortedMap(values, getKey) {
  const valuesByKey = new Map();
  values.forEach((value) => valuesByKey.set(getKey(value), value));
  const keys = [...valuesByKey.keys()].sort();
  const sortedValues = keys.map((key) => valuesByKey.get(key));
  return new SortedMap(keys, sortedValues);
}
