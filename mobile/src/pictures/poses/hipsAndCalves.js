import { createChair, createSideWall, createWall, SEAT_HEIGHT } from '../equipment.js';
import { BENT_OVER, HANDS_ON_HIPS, HIGH_KNEE, SIDE_LYING, STANDING, SUPINE } from './basePoses.js';
import {
  aimArm,
  aimLeg,
  createArrow,
  FRONT_VIEW,
  pinLimb,
  plantFoot,
  plantToes,
  RAISED_VIEW,
} from './notation.js';

const BRIDGE = { ...SUPINE, hip: [-5, 33.5], lean: -116, nod: 36, legs: plantFoot(42) };
const BRIDGE_START = { ...SUPINE, legs: BRIDGE.legs };
const BRIDGE_ARROW = createArrow([-12, 48], [-12, 66]);
const SINGLE_LEG_HINGE = {
  hip: [-8, 90.5],
  lean: 80,
  arms: aimArm(0),
  leftLeg: plantFoot(0),
  rightLeg: aimLeg(-82, -82, -5),
};
const HINGE_ARROW = createArrow([20, 160], [56, 154], [66, 126]);

const FINGERTIPS_ON_WALL = pinLimb([38, 130], 140);
const LIFTED_FOOT = aimLeg(-4, -85);
const HEEL_ARROW = createArrow([-17, 4], [-17, 26]);
const SEATED = { hip: [-40, SEAT_HEIGHT + 10], lean: 18, legs: plantFoot(0) };
const BESIDE_WALL = {
  ...STANDING,
  rightArm: HANDS_ON_HIPS,
  leftArm: pinLimb([4, 132, -58.5], 180, 0),
};

/** A heel raise at a wall, which lifts the pelvis from hip. */
function createCalfRaise(hip, leftLeg) {
  const pose = { hip, arms: FINGERTIPS_ON_WALL, legs: plantFoot(0), leftLeg };
  const raisedPose = {
    ...pose,
    hip: [hip[0] + 6, hip[1] + 8],
    legs: plantToes(0, 45),
    arrows: HEEL_ARROW,
  };
  return { fixtures: [createWall(48)], poses: [pose, raisedPose] };
}

/** A clamshell whose top knee opens to kneeAngle above the horizontal. */
function createClamshell(kneeAngle) {
  const createPose = (angle) => ({
    ...SIDE_LYING,
    rightLeg: aimLeg([86, 45], [89, -48], [90, 40]),
    leftLeg: pinLimb([57, 14, 0], [90, 40], [180, 90 - angle]),
  });
  const arrowY = 30 + kneeAngle / 3;
  const arrows = createArrow([42, arrowY], [42, arrowY + 18]);
  return {
    view: { yaw: 8, pitch: 32 },
    poses: [createPose(-6), { ...createPose(kneeAngle), arrows }],
  };
}

export const HIP_AND_CALF_PICTURES = {
  'low-glute-bridge': {
    poses: [
      BRIDGE_START,
      { ...BRIDGE, hip: [-1, 23], lean: -103, nod: 18, arrows: createArrow([-12, 38], [-12, 52]) },
    ],
  },
  'glute-bridge': { poses: [BRIDGE_START, { ...BRIDGE, arrows: BRIDGE_ARROW }] },
  'single-leg-bridge': {
    poses: [
      { ...BRIDGE_START, rightLeg: aimLeg(140) },
      { ...BRIDGE, rightLeg: aimLeg(114), arrows: BRIDGE_ARROW },
    ],
  },
  'hip-hinge': {
    poses: [
      { ...STANDING, hip: [0, 91.5], arms: HANDS_ON_HIPS },
      {
        ...BENT_OVER,
        hip: [-20, 88],
        arms: HANDS_ON_HIPS,
        arrows: [
          ...createArrow([14, 166], [44, 160], [52, 136]),
          ...createArrow([-37, 86], [-56, 86]),
        ],
      },
    ],
  },
  'single-leg-hinge': {
    poses: [
      { ...STANDING, hip: [0, 91.5], rightLeg: aimLeg(-4, -55) },
      { ...SINGLE_LEG_HINGE, arrows: HINGE_ARROW },
    ],
  },
  'hinge-knee-drive': {
    poses: [
      { ...STANDING, rightLeg: HIGH_KNEE },
      { ...SINGLE_LEG_HINGE, arrows: HINGE_ARROW },
    ],
  },
  'hamstring-walkout': {
    poses: [
      BRIDGE,
      {
        ...BRIDGE,
        hip: [-2, 24],
        lean: -104,
        nod: 20,
        rightLeg: pinLimb([78, 7.5], 145),
        leftLeg: pinLimb([66, 7.5], 135),
        arrows: createArrow([50, 46], [86, 38]),
      },
    ],
  },
  'chair-calf-raise': {
    fixtures: [createChair(-22, -64)],
    poses: [
      { ...SEATED, arms: pinLimb([-6, 59, 11], 80) },
      {
        ...SEATED,
        arms: pinLimb([-6, 66, 11], 88),
        legs: plantToes(0, 45),
        arrows: createArrow([-12, 4], [-12, 26]),
      },
    ],
  },
  'calf-raise': createCalfRaise([0, 92]),
  'single-leg-calf-raise': createCalfRaise([0, 92], LIFTED_FOOT),
  'bent-knee-calf-raise': createCalfRaise([-4, 84]),
  'single-leg-bent-knee-calf-raise': createCalfRaise([-4, 84], LIFTED_FOOT),
  'standing-leg-raise': {
    view: FRONT_VIEW,
    fixtures: [createSideWall(-62)],
    poses: [
      BESIDE_WALL,
      {
        ...BESIDE_WALL,
        rightLeg: aimLeg([0, 34], [0, 34], 85),
        arrows: createArrow([0, 6, 14], [0, 4, 32], [0, 11, 46]),
      },
    ],
  },
  'side-leg-raise': {
    view: RAISED_VIEW,
    poses: [
      SIDE_LYING,
      {
        ...SIDE_LYING,
        leftLeg: aimLeg(128, 128, [128, 80]),
        arrows: createArrow([98, 24], [98, 50], [84, 70]),
      },
    ],
  },
  'small-clamshell': createClamshell(22),
  clamshell: createClamshell(70),
};
