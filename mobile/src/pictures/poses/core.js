import { movePoint, toUnitVector } from '../vectors.js';
import { HANDS_ON_CHEST, LYING_STRAIGHT_LEG, PRONE, SUPINE, TABLETOP } from './basePoses.js';
import { aimArm, aimLeg, createArrow, pinLimb, pinToTrunk, plantFoot } from './notation.js';

const SHOULDERS_LIFTED = { lean: -101, curl: 50, nod: 10 };
const HANDS_UNDER_HIPS = aimArm([75, -4], [88, -16]);
const SHOULDER_LIFT_ARROW = createArrow([-88, 12], [-90, 28], [-82, 42]);
const TWIST_ARROW = createArrow([40, 108, 0], [34, 106, 44], [-4, 108, 46]);
const HANDS_TOGETHER = pinToTrunk([51, -4, 3], [86, -12], [0, 60]);

/** Both phases of a kick, with the legs at lowAngle and highAngle. */
function createFlutterKick(pose, lowAngle, highAngle) {
  const aimStraightLeg = (angle) => aimLeg(angle, angle, angle + 30);
  const createPhase = (fromAngle, toAngle) => ({
    ...pose,
    rightLeg: aimStraightLeg(toAngle),
    leftLeg: aimStraightLeg(fromAngle),
    arrows: createArrow(
      ...[fromAngle, toAngle].map((angle) => movePoint(pose.hip, toUnitVector(angle + 3), 116)),
    ),
  });
  return { poses: [createPhase(lowAngle, highAngle), createPhase(highAngle, lowAngle)] };
}

function createTwist(lean, legs) {
  const pose = { hip: [0, 11], lean, legs, arms: HANDS_TOGETHER };
  return {
    view: { yaw: 40, pitch: 14 },
    poses: [pose, { ...pose, twist: 88, arrows: TWIST_ARROW }],
  };
}

export const CORE_PICTURES = {
  'heel-slide': {
    poses: [
      SUPINE,
      { ...SUPINE, rightLeg: LYING_STRAIGHT_LEG, arrows: createArrow([58, 36], [92, 36]) },
    ],
  },
  'dead-bug': {
    poses: [
      TABLETOP,
      {
        ...TABLETOP,
        rightLeg: pinLimb([58, 7.5], 130),
        arrows: createArrow([66, 58], [84, 46], [82, 26]),
      },
    ],
  },
  'straight-leg-dead-bug': {
    poses: [
      TABLETOP,
      { ...TABLETOP, rightLeg: aimLeg(97), arrows: createArrow([62, 62], [78, 58], [86, 48]) },
    ],
  },
  'tabletop-hold': {
    poses: [SUPINE, { ...TABLETOP, arrows: createArrow([66, 12], [74, 28], [66, 46]) }],
  },
  'hollow-hold': {
    poses: [
      TABLETOP,
      { ...TABLETOP, ...SHOULDERS_LIFTED, arrows: SHOULDER_LIFT_ARROW, arms: aimArm(90) },
    ],
  },
  'straight-leg-hollow-hold': {
    poses: [
      { ...SUPINE, legs: LYING_STRAIGHT_LEG },
      {
        ...SUPINE,
        ...SHOULDERS_LIFTED,
        arms: aimArm(97),
        legs: aimLeg(107, 107, 140),
        arrows: [...SHOULDER_LIFT_ARROW, ...createArrow([84, 6], [84, 28])],
      },
    ],
  },
  'high-flutter-kick': createFlutterKick({ ...SUPINE, arms: HANDS_UNDER_HIPS }, 153, 170),
  'flutter-kick': createFlutterKick({ ...SUPINE, arms: HANDS_UNDER_HIPS }, 107, 121),
  'lifted-flutter-kick': createFlutterKick(
    { ...SUPINE, ...SHOULDERS_LIFTED, arms: aimArm(95) },
    94,
    106,
  ),
  'low-back-extension': {
    poses: [
      PRONE,
      {
        ...PRONE,
        lean: 92,
        curl: -14,
        arms: aimArm(-69, -88),
        arrows: createArrow([94, 8], [94, 26]),
      },
    ],
  },
  'back-extension': {
    poses: [
      PRONE,
      {
        ...PRONE,
        lean: 91,
        curl: -36,
        nod: 10,
        arms: aimArm(-72),
        arrows: createArrow([90, 10], [94, 26], [87, 42]),
      },
    ],
  },
  'head-lift': {
    poses: [
      { ...SUPINE, arms: pinLimb([3, 24, 15], 125) },
      {
        ...SUPINE,
        lean: -92,
        curl: 10,
        nod: 32,
        arms: pinLimb([3, 28, 15], 130),
        arrows: SHOULDER_LIFT_ARROW,
      },
    ],
  },
  'curl-up': {
    poses: [
      { ...SUPINE, rightLeg: LYING_STRAIGHT_LEG, arms: HANDS_ON_CHEST },
      {
        ...SUPINE,
        lean: -94,
        curl: 32,
        rightLeg: LYING_STRAIGHT_LEG,
        arms: HANDS_ON_CHEST,
        arrows: SHOULDER_LIFT_ARROW,
      },
    ],
  },
  'knee-tuck': {
    poses: [
      SUPINE,
      { ...SUPINE, legs: aimLeg(212, 90), arrows: createArrow([58, 14], [62, 40], [42, 54]) },
    ],
  },
  'reverse-crunch': {
    poses: [
      TABLETOP,
      {
        ...SUPINE,
        hip: [-5, 28],
        lean: -138,
        curl: 56,
        nod: -8,
        legs: aimLeg(232, 125),
        arrows: createArrow([24, 12], [26, 30], [16, 44]),
      },
    ],
  },
  'upright-twist': createTwist(0, plantFoot(66)),
  'seated-twist': createTwist(-24, plantFoot(66)),
  'balanced-twist': createTwist(-32, aimLeg(135, 85)),
};
