// A vector is [x, y, z] in centimetres. For a standing figure, x is forwards, y is up from the floor
// and z is to its right, which is the near side in a side view.

const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const scaleVector = (vector, factor) => vector.map((value) => value * factor);

/** Returns point + distance × direction. */
export const movePoint = (point, direction, distance) =>
  point.map((value, axis) => value + direction[axis] * distance);

export const subtractVectors = (a, b) => movePoint(a, b, -1);

export const interpolatePoint = (from, to, share) =>
  movePoint(from, subtractVectors(to, from), share);

export const getDotProduct = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const getCrossProduct = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export const getDistance = (a, b) => Math.hypot(...subtractVectors(a, b));

export const normalizeVector = (vector) => scaleVector(vector, 1 / Math.hypot(...vector));

/**
 * Returns the unit vector of a direction: an angle in degrees (0 is down, 90 is +x, 180 is up), or
 * [angle, sideAngle], where sideAngle turns it towards +z.
 */
export function toUnitVector(direction) {
  const [angle, sideAngle = 0] = [direction].flat().map(toRadians);
  const planeLength = Math.cos(sideAngle);
  return [Math.sin(angle) * planeLength, -Math.cos(angle) * planeLength, Math.sin(sideAngle)];
}

/** A frame is a local coordinate system: an origin and three unit axes. */
export const WORLD_FRAME = {
  origin: [0, 0, 0],
  forward: [1, 0, 0],
  up: [0, 1, 0],
  right: [0, 0, 1],
};

/** Rotates frame so that its fromAxis turns towards its toAxis. */
export function rotateFrame(frame, fromAxis, toAxis, degrees = 0) {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return {
    ...frame,
    [fromAxis]: movePoint(scaleVector(frame[fromAxis], cosine), frame[toAxis], sine),
    [toAxis]: movePoint(scaleVector(frame[toAxis], cosine), frame[fromAxis], -sine),
  };
}

export const toWorldVector = ({ forward, up, right }, [x, y, z = 0]) =>
  forward.map((value, axis) => value * x + up[axis] * y + right[axis] * z);

export const toWorldPoint = (frame, point) =>
  movePoint(frame.origin, toWorldVector(frame, point), 1);

export const toLocalVector = ({ forward, up, right }, [x, y, z = 0]) =>
  [forward, up, right].map((axis) => getDotProduct(axis, [x, y, z]));
