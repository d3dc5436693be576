import {
  getDotProduct,
  rotateFrame,
  scaleVector,
  toLocalVector,
  toWorldPoint,
  WORLD_FRAME,
} from './vectors.js';

// Everything solid is a shape: a palette color and a list of hulls. A hull is the convex hull of a
// few ellipsoids, each a center and three semi-axes.

const NORMAL_COUNT = 24;
const NORMALS = Array.from({ length: NORMAL_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * (index + 0.5)) / NORMAL_COUNT;
  return { normalX: Math.cos(angle), normalY: Math.sin(angle) };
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

/** Returns the silhouette of an ellipsoid: its center and its 2 × 2 shape matrix. */
function projectEllipsoid({ forward, up }, { center, axes }) {
  const xs = axes.map((axis) => getDotProduct(forward, axis));
  const ys = axes.map((axis) => getDotProduct(up, axis));
  return {
    x: getDotProduct(forward, center),
    y: getDotProduct(up, center),
    xx: getDotProduct(xs, xs),
    xy: getDotProduct(xs, ys),
    yy: getDotProduct(ys, ys),
  };
}

/** Returns the point of ellipses that is furthest along the normal. */
function findSupportPoint(ellipses, { normalX, normalY }) {
  let supportPoint;
  let maxExtent = -Infinity;
  for (const { x, y, xx, xy, yy } of ellipses) {
    const offsetX = xx * normalX + xy * normalY;
    const offsetY = xy * normalX + yy * normalY;
    const radius = Math.sqrt(offsetX * normalX + offsetY * normalY);
    const extent = x * normalX + y * normalY + radius;
    if (extent > maxExtent) {
      maxExtent = extent;
      supportPoint = [x + offsetX / radius, y + offsetY / radius];
    }
  }
  return supportPoint;
}

/** Returns the silhouette of hull as a polygon: its support point for each of NORMALS. */
export function projectHull(camera, hull) {
  const ellipses = hull.map((ellipsoid) => projectEllipsoid(camera, ellipsoid));
  return NORMALS.map((normal) => findSupportPoint(ellipses, normal));
}
