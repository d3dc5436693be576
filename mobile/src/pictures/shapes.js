import { rotateFrame, scaleVector, toLocalVector, toWorldPoint, WORLD_FRAME } from './vectors.js';

// Everything solid is a shape: a palette color and a list of hulls. A hull is the convex hull of a
// few ellipsoids, each a center and three semi-axes.

const NORMAL_COUNT = 24;
const NORMALS = Array.from({ length: NORMAL_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * (index + 0.5)) / NORMAL_COUNT;
  return [Math.cos(angle), Math.sin(angle)];
});

export const createEllipsoid = (frame, center, radii) => ({
  center: toWorldPoint(frame, center),
  axes: [frame.forward, frame.up, frame.right].map((axis, index) =>
    scaleVector(axis, radii[index]),
  ),
});

export const createSphere = (center, radius) =>
  createEllipsoid(WORLD_FRAME, center, [radius, radius, radius]);

/** Returns the shape that joins each of ellipsoids to the next. */
export const createChain = (color, ellipsoids, outlineColor) => ({
  color,
  outlineColor,
  hulls: ellipsoids.slice(1).map((ellipsoid, index) => [ellipsoids[index], ellipsoid]),
});

/**
 * Returns the frame whose local coordinates are [picture x, picture y, nearness]. yaw moves the
 * camera from the figure's right side (0) to its front (90), and pitch raises it.
 */
export function createCamera({ yaw, pitch } = {}) {
  return rotateFrame(rotateFrame(WORLD_FRAME, 'right', 'forward', yaw), 'right', 'up', pitch);
}

export const getNearness = (camera, point) => toLocalVector(camera, point)[2];

/** Returns the silhouette of hull as a polygon: its support point for each of NORMALS. */
export function projectHull(camera, hull) {
  const ellipses = hull.map(({ center, axes }) =>
    [center, ...axes].map((vector) => toLocalVector(camera, vector)),
  );
  return NORMALS.map(([normalX, normalY]) => {
    const getExtent = (vector) => vector[0] * normalX + vector[1] * normalY;
    return ellipses
      .map(([center, a, b, c]) => {
        const [extentA, extentB, extentC] = [getExtent(a), getExtent(b), getExtent(c)];
        const extent = Math.hypot(extentA, extentB, extentC);
        return [
          center[0] + (a[0] * extentA + b[0] * extentB + c[0] * extentC) / extent,
          center[1] + (a[1] * extentA + b[1] * extentB + c[1] * extentC) / extent,
        ];
      })
      .reduce((furthest, point) => (getExtent(point) > getExtent(furthest) ? point : furthest));
  });
}
