import { createBand, createBottle, createBox } from './equipment.js';
import { buildFigure, getPalm } from './figure.js';
import { createCamera, getNearness, projectHull } from './shapes.js';
import { buildSkeleton } from './skeleton.js';
import { interpolatePoint, toLocalVector } from './vectors.js';

const ARROW_SEGMENT_COUNT = 16;
const MAT_MARGIN = 16;
const MAT_CLEARANCE = 42;
const SIDE_MARGIN = 5;
export const FLOOR_THICKNESS = 3;

/** Returns the shape that each gripping arm holds, right arm first. */
function buildHeldShapes({ grip, fixtures = [] }, arms, camera) {
  if (!grip) return [];
  const grippingArms = arms.slice(0, grip.handCount);
  if (grip.equipmentId === 'bottles') return grippingArms.map((arm) => createBottle(arm, camera));
  const palms = grippingArms.map(getPalm);
  const post = fixtures.find((fixture) => fixture.anchor);
  return post ? palms.map((palm) => createBand(palm, post.anchor)) : [createBand(...palms)];
}

/** Returns the shapes of one pose with its equipment, in painting order. */
function buildPoseShapes(picture, pose, camera) {
  const skeleton = buildSkeleton(pose);
  const { legs, trunk, arms } = buildFigure(skeleton, camera, picture.grip?.handCount ?? 0);
  buildHeldShapes(picture, skeleton.arms, camera).forEach((shape, index) =>
    arms[index].shapes.unshift(shape),
  );
  // Rounding keeps this order for parts that are equally near, as in a front view.
  const parts = [...legs, trunk, ...arms].sort((a, b) =>
    Math.round(getNearness(camera, a.center) - getNearness(camera, b.center)),
  );
  return [...(picture.fixtures ?? []), ...parts].flatMap((part) => part.shapes);
}

function getBounds(points, axis, margin) {
  const values = points.map((point) => point[axis]);
  return { min: Math.min(...values) - margin, max: Math.max(...values) + margin };
}

/** Returns a mat under whatever part of shapes is within MAT_CLEARANCE of the floor. */
function buildMat(shapes) {
  const points = shapes
    .flatMap((shape) => shape.hulls.flat())
    .map((ellipsoid) => ellipsoid.center)
    .filter(([, y]) => y < MAT_CLEARANCE);
  const [x, z] = [0, 2].map((axis) => getBounds(points, axis, MAT_MARGIN));
  return createBox('floor', [x.min, x.max], [-FLOOR_THICKNESS, 0], [z.min, z.max]);
}

/** De Casteljau's algorithm. */
function getBezierPoint(points, share) {
  if (points.length === 1) return points[0];
  const reduced = points.slice(1).map((to, index) => interpolatePoint(points[index], to, share));
  return getBezierPoint(reduced, share);
}

function projectArrow(camera, controlPoints) {
  const points = controlPoints.map((point) => toLocalVector(camera, point).slice(0, 2));
  return Array.from({ length: ARROW_SEGMENT_COUNT + 1 }, (_, index) =>
    getBezierPoint(points, index / ARROW_SEGMENT_COUNT),
  );
}

/**
 * Returns a scene for each pose of picture: flat layers and arrows with their [x, y] bounds, in
 * centimetres with y up. A view with a pitch also has a matLayer.
 */
export function buildScenes(picture) {
  const camera = createCamera(picture.view);
  const projectShape = ({ hulls, ...colors }) => ({
    ...colors,
    polygons: hulls.map((hull) => projectHull(camera, hull)),
  });
  const shapesByPose = picture.poses.map((pose) => buildPoseShapes(picture, pose, camera));
  const matLayer = picture.view?.pitch ? projectShape(buildMat(shapesByPose.flat())) : null;
  return picture.poses.map((pose, index) => {
    const layers = shapesByPose[index].map(projectShape);
    const arrows = (pose.arrows ?? []).map((points) => projectArrow(camera, points));
    const polygons = [matLayer, ...layers].flatMap((layer) => layer?.polygons ?? []);
    const points = [...polygons, ...arrows].flat();
    const bounds = [getBounds(points, 0, SIDE_MARGIN), getBounds(points, 1, 0)];
    return { matLayer, layers, arrows, bounds };
  });
}
