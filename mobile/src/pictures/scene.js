import { createBand, createBottle, createBox } from './equipment.js';
import { buildFigure, getPalm } from './figure.js';
import { createCamera, getNearness, projectHull } from './shapes.js';
import { buildSkeleton } from './skeleton.js';
import { interpolatePoint, toLocalVector } from './vectors.js';

const ARROW_SEGMENT_COUNT = 16;
const FLOOR_MARGIN = 14;
const FLOOR_THICKNESS = 3;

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
  const parts = [...legs, trunk, ...arms].sort((a, b) =>
    Math.round(getNearness(camera, a.center) - getNearness(camera, b.center)),
  );
  return [...(picture.fixtures ?? []), ...parts].flatMap((part) => part.shapes);
}

function buildFloor(shapes) {
  const ellipsoids = shapes.flatMap((shape) => shape.hulls.flat());
  const getRange = (axis) => {
    const values = ellipsoids.map(({ center }) => center[axis]);
    return [Math.min(...values) - FLOOR_MARGIN, Math.max(...values) + FLOOR_MARGIN];
  };
  return createBox('floor', getRange(0), [-FLOOR_THICKNESS, 0], getRange(2));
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

/** Returns a scene for each pose of picture: flat layers and arrows, in centimetres with y up. */
export function buildScenes(picture) {
  const camera = createCamera(picture.view);
  const shapesByPose = picture.poses.map((pose) => buildPoseShapes(picture, pose, camera));
  const floor = buildFloor(shapesByPose.flat());
  return picture.poses.map(({ arrows = [] }, index) => ({
    layers: [floor, ...shapesByPose[index]].map(({ hulls, ...colors }) => ({
      ...colors,
      polygons: hulls.map((hull) => projectHull(camera, hull)),
    })),
    arrows: arrows.map((points) => projectArrow(camera, points)),
  }));
}
