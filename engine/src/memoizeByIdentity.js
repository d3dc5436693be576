import memoize from 'lodash/memoize.js';

/** Memoizes a function of one immutable object. A result is released with its argument. */
export function memoizeByIdentity(calculateResult) {
  const memoized = memoize(calculateResult);
  memoized.cache = new WeakMap();
  return memoized;
}
