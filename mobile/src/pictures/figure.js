import { createChain, createEllipsoid, createSphere, getNearness } from './shapes.js';
import {
  getCrossProduct,
  interpolatePoint,
  movePoint,
  normalizeVector,
  subtractVectors,
  toWorldPoint,
  toWorldVector,
} from './vectors.js';

// A part is { center, shapes }. Parts are painted from the furthest center to the nearest.

const NEAR_COLORS = { skin: 'skin', shirt: 'shirt', shorts: 'shorts' };
const FAR_COLORS = { skin: 'shadedSkin', shirt: 'shadedShirt', shorts: 'shadedShorts' };

export const getPalm = ({ end, tipVector }) => movePoint(end, tipVector, 5);

/** Returns [skin, clothing] in painting order: a limb that points at camera covers its clothing. */
function orderLimbShapes({ root, middle }, camera, skin, clothing) {
  const isForeshortened = getNearness(camera, normalizeVector(subtractVectors(middle, root))) > 0.5;
  return isForeshortened ? [clothing, skin] : [skin, clothing];
}

function buildArmPart(arm, colors, camera, isGripping) {
  const { root, middle, end, tipVector } = arm;
  const biceps = interpolatePoint(root, middle, 0.5);
  const hand = isGripping
    ? [createSphere(getPalm(arm), 4.2)]
    : [createSphere(getPalm(arm), 3.4), createSphere(movePoint(end, tipVector, 13), 1.9)];
  const skin = [
    createSphere(biceps, 4.5),
    createSphere(middle, 3.7),
    createSphere(interpolatePoint(middle, end, 0.3), 4),
    createSphere(end, 2.5),
    ...hand,
  ];
  const sleeve = [createSphere(root, 5.4), createCuff(root, middle, 0.48, 5.1)];
  return {
    center: interpolatePoint(middle, end, 0.3),
    shapes: orderLimbShapes(
      arm,
      camera,
      createChain(colors.skin, skin, FAR_COLORS.skin),
      createChain(colors.shirt, sleeve, FAR_COLORS.shirt),
    ),
  };
}

/** Returns a thin disc across the bone from root to middle, at share of its length. */
function createCuff(root, middle, share, radius) {
  const up = normalizeVector(subtractVectors(middle, root));
  // [1, 2, 3] is an arbitrary vector that is parallel to no bone.
  const forward = normalizeVector(getCrossProduct(up, [1, 2, 3]));
  const origin = interpolatePoint(root, middle, share);
  const frame = { origin, forward, up, right: getCrossProduct(forward, up) };
  return createEllipsoid(frame, [0, 0], [radius, 1, radius]);
}

function buildLegPart(leg, colors, camera, pelvis) {
  const { root, middle, end, tipVector, toeVector } = leg;
  const up = normalizeVector(getCrossProduct(pelvis.right, tipVector));
  const foot = { origin: end, forward: tipVector, up, right: getCrossProduct(tipVector, up) };
  const ball = createEllipsoid(foot, [13, -4], [3, 3, 4.5]);
  const heel = createEllipsoid(foot, [-2, -3], [4, 4, 4]);
  const toes = createSphere(movePoint(ball.center, toeVector, 5), 2.7);
  const skin = [
    createSphere(interpolatePoint(root, middle, 0.6), 6.9),
    createSphere(middle, 5.2),
    createSphere(interpolatePoint(middle, end, 0.3), 5.7),
    createSphere(end, 3),
  ];
  const shorts = [
    createEllipsoid({ ...pelvis, origin: root }, [-0.5, 0], [10.6, 10, 8.5]),
    createCuff(root, middle, 0.58, 7.9),
  ];
  return {
    center: interpolatePoint(root, middle, 0.5),
    shapes: [
      ...orderLimbShapes(
        leg,
        camera,
        createChain(colors.skin, skin, FAR_COLORS.skin),
        createChain(colors.shorts, shorts),
      ),
      {
        color: colors.shorts,
        hulls: [
          [createSphere(end, 3.8), heel, ball],
          [ball, toes],
        ],
      },
    ],
  };
}

function buildTrunkPart({ spine: [pelvis, waist, ribs, chest, shoulders], head }) {
  const waistband = createEllipsoid(waist, [0, -0.5], [10.2, 1, 15]);
  return {
    center: ribs.origin,
    shapes: [
      createChain('skin', [
        createSphere(shoulders.origin, 5.2),
        createSphere(toWorldPoint(head, [-1, -5]), 4.4),
      ]),
      createChain('shorts', [createEllipsoid(pelvis, [-0.5, 0], [10.6, 10.5, 17.5]), waistband]),
      createChain('shirt', [
        waistband,
        createEllipsoid(ribs, [0.3, 0], [10.4, 6, 15]),
        createEllipsoid(chest, [0.5, 0], [11.2, 10, 16.5]),
        createEllipsoid(shoulders, [-1, -1], [9.3, 7.5, 19.5]),
      ]),
    ],
  };
}

function buildHeadShapes(head, camera) {
  const createFeature = (color, center, radii) => ({
    color,
    hulls: [[createEllipsoid(head, center, radii)]],
  });
  const isFacingCamera = (normal) => getNearness(camera, toWorldVector(head, normal)) > -0.3;
  const hair = createFeature('hair', [-0.5, 2.5], [10.6, 9.8, 9]);
  const face = createChain('skin', [
    createEllipsoid(head, [3, 0.5], [7, 7, 7.4]),
    createEllipsoid(head, [5, -6.5], [4.4, 4.4, 4.6]),
  ]);
  const nose = createChain('skin', [
    createEllipsoid(head, [9, 1], [1, 1, 1]),
    createEllipsoid(head, [10.6, -2.4], [1.4, 1.4, 1.4]),
  ]);
  if (!isFacingCamera([1, 0])) return [nose, face, hair];
  const eyes = [-1, 1]
    .filter((sideSign) => isFacingCamera([0.6, 0, sideSign]))
    .map((sideSign) => createFeature('eyes', [6.8, 1.2, 3.2 * sideSign], [1, 1.1, 1]));
  return [hair, nose, face, ...eyes];
}

/** Returns the parts of the body. The first gripCount of skeleton.arms have closed hands. */
export function buildFigure(skeleton, camera, gripCount) {
  const getColors = (frame, limbIndex) => {
    const sideNearness = getNearness(camera, frame.right) * (limbIndex === 0 ? 1 : -1);
    return sideNearness < -0.4 ? FAR_COLORS : NEAR_COLORS;
  };
  const { spine, head, arms, legs } = skeleton;
  const trunk = buildTrunkPart(skeleton);
  return {
    legs: legs.map((leg, index) => buildLegPart(leg, getColors(spine[0], index), camera, spine[0])),
    trunk: { ...trunk, shapes: [...trunk.shapes, ...buildHeadShapes(head, camera)] },
    arms: arms.map((arm, index) =>
      buildArmPart(arm, getColors(spine.at(-1), index), camera, index < gripCount),
    ),
  };
}
