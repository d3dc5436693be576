/**
 * Memoizes calculateResult by its one immutable argument. A result is released with it. A caller that
 * passes the WeakMap of results can add to it.
 */
export function memoizeByIdentity(calculateResult, results = new WeakMap()) {
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) {
      result = calculateResult(argument);
      results.set(argument, result);
    }
    return result;
  };
}
