/** As lodash's clamp, whose type conversions make it five times slower with no JIT. */
export function clampNumber(value, min, max) {
  if (value > max) return max < min ? min : max;
  return value < min ? min : value;
}
