// The second tap of a double tap lands on whichever control the first one put under the finger, so
// all controls share one record of the last tap.
export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 30;

let lastTap = null;

function isSecondTap({ timeMs, pageX, pageY }) {
  return (
    lastTap !== null &&
    Math.abs(timeMs - lastTap.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_DISTANCE
  );
}

/** Returns a press handler that calls onPress, except for the second tap of a double tap. */
export function ignoreSecondTap(onPress) {
  return (event) => {
    // A press from a screen reader or a keyboard has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX !== undefined) {
      const tap = { timeMs: event.timeStamp, pageX, pageY };
      if (isSecondTap(tap)) return;
      lastTap = tap;
    }
    onPress(event);
  };
}
