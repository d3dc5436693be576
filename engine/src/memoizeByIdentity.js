/** Memoizes a function of one immutable object. A result is released with its argument. */
export function memoizeByIdentity(calculateResult) {
  const results = new WeakMap();
  return (argument) => {
    let result = results.get(argument);
    if (result === undefined) {
      result = calculateResult(argument);
      results.set(argument, result);
    }
    return result;
  };
}
