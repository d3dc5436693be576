import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  movePoint,
  normalizeVector,
  rotateFrame,
  scaleVector,
  subtractVectors,
  toUnitVector,
  toWorldPoint,
  toWorldVector,
  WORLD_FRAME,
} from './vectors.js';

// Lengths are in centimetres, for a figure 175 tall.
const SPINE_SEGMENT_COUNT = 4;
const SPINE_SEGMENT_LENGTH = 12.5;
const ARM = { upperLength: 29, lowerLength: 26, rootOffset: 18, bendSign: -1 };
const LEG = { upperLength: 43, lowerLength: 42, rootOffset: 9, bendSign: 1 };

/** Returns the frames of the spine, from the pelvis to the shoulders. */
function buildSpine({ hip: [x, y], lean, roll, curl = 0, sideBend = 0, twist = 0 }) {
  const bendHalfSegment = (frame) => {
    const share = 0.5 / SPINE_SEGMENT_COUNT;
    const curled = rotateFrame(frame, 'up', 'forward', curl * share);
    const bent = rotateFrame(curled, 'up', 'right', sideBend * share);
    return rotateFrame(bent, 'forward', 'right', twist * share);
  };
  const leaning = rotateFrame({ ...WORLD_FRAME, origin: [x, y, 0] }, 'up', 'forward', lean);
  const spine = [rotateFrame(leaning, 'forward', 'right', roll)];
  for (let index = 0; index < SPINE_SEGMENT_COUNT; index += 1) {
    const middle = bendHalfSegment(spine[index]);
    const origin = movePoint(middle.origin, middle.up, SPINE_SEGMENT_LENGTH);
    spine.push({ ...bendHalfSegment(middle), origin });
  }
  return spine;
}

function buildHead(chest, { nod, headTilt }) {
  const frame = rotateFrame(rotateFrame(chest, 'up', 'forward', nod), 'up', 'right', headTilt);
  return { ...frame, origin: movePoint(toWorldPoint(chest, [0, 6]), frame.up, 14.5) };
}

/** Two-bone inverse kinematics: returns the unit vectors of the bones from root towards target. */
function solveLimb(root, target, bendVector, { upperLength, lowerLength, bendSign }) {
  const axis = normalizeVector(subtractVectors(target, root));
  const distance = Math.min(getDistance(root, target), upperLength + lowerLength);
  const axialLength = (distance ** 2 + upperLength ** 2 - lowerLength ** 2) / (2 * distance);
  const radialLength = Math.sqrt(Math.max(0, upperLength ** 2 - axialLength ** 2));
  const pole = bendVector ?? scaleVector(getCrossProduct(WORLD_FRAME.right, axis), bendSign);
  const radialAxis = normalizeVector(movePoint(pole, axis, -getDotProduct(pole, axis)));
  const middle = movePoint(movePoint(root, axis, axialLength), radialAxis, radialLength);
  return [subtractVectors(middle, root), subtractVectors(target, middle)].map(normalizeVector);
}

/** Returns root (shoulder or hip), middle (elbow or knee), end (wrist or ankle) and tip vectors. */
function buildLimb(limb, { parent, dimensions, sideSign, isMirrored }) {
  const frame = limb.isOnTrunk ? parent : WORLD_FRAME;
  const limbFrame = { ...frame, right: scaleVector(frame.right, isMirrored ? -1 : 1) };
  const toVector = (direction) =>
    direction === undefined ? undefined : toWorldVector(limbFrame, toUnitVector(direction));

  const root = movePoint(parent.origin, parent.right, sideSign * dimensions.rootOffset);
  const resolveTarget = ([x, y, z]) =>
    z === undefined ? [x, y, root[2]] : toWorldPoint(limbFrame, [x, y, z]);
  const target = limb.target && resolveTarget(limb.target);
  const [upperVector, lowerVector] = target
    ? solveLimb(root, target, toVector(limb.bend), dimensions)
    : [toVector(limb.upper), toVector(limb.lower)];
  const middle = movePoint(root, upperVector, dimensions.upperLength);
  const end = movePoint(middle, lowerVector, dimensions.lowerLength);
  const tipVector = toVector(limb.tip) ?? lowerVector;
  return { root, middle, end, target, tipVector, toeVector: toVector(limb.toes) ?? tipVector };
}

/**
 * Returns the joint positions of a pose. Its angles are in degrees and default to 0.
 * - hip: [x, y] of the pelvis.
 * - lean: the pelvis tips forwards; 90 is face down and -90 is on the back.
 * - roll: the whole trunk turns to its right about the spine.
 * - curl, sideBend, twist: the spine bends forwards, bends right and turns right along its length.
 * - nod, headTilt: the head tips forwards and to the right.
 * - arms, legs: the right limb (see poses/notation.js), which the left one mirrors.
 * - rightArm, leftArm, rightLeg, leftLeg: one limb, not mirrored, overriding arms or legs.
 */
export function buildSkeleton(pose) {
  const spine = buildSpine(pose);
  const chest = spine[SPINE_SEGMENT_COUNT];
  const buildPair = (parent, dimensions, both, right, left) => [
    buildLimb(right ?? both, { parent, dimensions, sideSign: 1, isMirrored: false }),
    buildLimb(left ?? both, { parent, dimensions, sideSign: -1, isMirrored: !left }),
  ];
  return {
    spine,
    head: buildHead(chest, pose),
    arms: buildPair(chest, ARM, pose.arms, pose.rightArm, pose.leftArm),
    legs: buildPair(spine[0], LEG, pose.legs, pose.rightLeg, pose.leftLeg),
  };
}
