import {
  createBanister,
  createChair,
  createStairs,
  createWall,
  SEAT_HEIGHT,
  STAIR_HEIGHT,
} from '../equipment.js';
import {
  BACKWARD_RUNNING_ARM,
  FORWARD_RUNNING_ARM,
  HANDS_ON_HIPS,
  HIGH_KNEE,
  LUNGE,
  STANDING,
  STRIDE,
} from './basePoses.js';
import { aimArm, aimLeg, createArrow, pinLimb, plantFoot, plantToes } from './notation.js';

const ARMS_AHEAD = aimArm(90);
const CHAIR_BEHIND = createChair(-20, -62);
const ON_CHAIR = {
  hip: [-35, SEAT_HEIGHT + 10],
  lean: 25,
  nod: -15,
  arms: ARMS_AHEAD,
  legs: plantFoot(0),
};
const SIT_ARROW = createArrow([-34, 128], [-50, 116], [-50, 94]);
const LOWER_ARROW = createArrow([-42, 112], [-42, 78]);
const HANDS_ON_WALL = pinLimb([52.5, 124], 180);
const FOOT_ON_CHAIR = pinLimb([-58, SEAT_HEIGHT + 5], -72);
const KNEE_DRIVE = {
  leftLeg: HIGH_KNEE,
  rightArm: FORWARD_RUNNING_ARM,
  leftArm: BACKWARD_RUNNING_ARM,
};

const STAIRS = createStairs(24);
const HAND_ON_BANISTER = pinLimb([62, 131, -30], 118);
const FOOT_ON_STAIR = {
  ...STANDING,
  hip: [4, 91.8],
  lean: 10,
  rightLeg: plantFoot(32, STAIR_HEIGHT),
};
const ON_STAIR = {
  ...FOOT_ON_STAIR,
  hip: [32, 92 + STAIR_HEIGHT],
  lean: 0,
  leftLeg: aimLeg(-6, -24),
  arrows: createArrow([-18, 95], [-16, 120], [-2, 134]),
};

function createWallSit(hipHeight, legs, heelArrows = []) {
  const arms = aimArm([-8, 10]);
  const arrows = [...createArrow([32, 140], [32, 108]), ...heelArrows];
  return {
    fixtures: [createWall(-11.5, 170)],
    poses: [
      { hip: [0, 82], arms, legs: plantFoot(39) },
      { hip: [0, hipHeight], arms, legs, arrows },
    ],
  };
}

export const SQUAT_AND_LUNGE_PICTURES = {
  'sit-to-stand': {
    fixtures: [CHAIR_BEHIND],
    poses: [
      { ...ON_CHAIR, lean: 8, nod: 0 },
      { ...STANDING, arms: ARMS_AHEAD, arrows: createArrow([-44, 72], [-28, 88], [-26, 120]) },
    ],
  },
  squat: {
    poses: [
      STANDING,
      {
        ...STANDING,
        hip: [-25, 52],
        lean: 36,
        nod: -24,
        arms: ARMS_AHEAD,
        arrows: createArrow([-26, 122], [-42, 108], [-42, 80]),
      },
    ],
  },
  'chair-squat': {
    fixtures: [CHAIR_BEHIND],
    poses: [
      { ...STANDING, hip: [0, 87], lean: 5, arms: ARMS_AHEAD, leftLeg: pinLimb([31, 7.6], 120) },
      { ...ON_CHAIR, leftLeg: pinLimb([31, 7.6], 125), arrows: SIT_ARROW },
    ],
  },
  'single-leg-chair-squat': {
    fixtures: [CHAIR_BEHIND],
    poses: [
      { ...STANDING, arms: ARMS_AHEAD, leftLeg: aimLeg(38) },
      { ...ON_CHAIR, leftLeg: aimLeg(84, 78), arrows: SIT_ARROW },
    ],
  },
  'high-wall-sit': createWallSit(77, plantFoot(34)),
  'wall-sit': createWallSit(53, plantFoot(43)),
  'tiptoe-wall-sit': createWallSit(56, plantToes(37, 42), createArrow([26, 5], [26, 24])),
  'supported-split-squat': {
    fixtures: [createWall(56)],
    poses: [
      { ...STRIDE, arms: HANDS_ON_WALL },
      {
        ...STRIDE,
        hip: [-2, 67],
        leftLeg: plantToes(-58, 65),
        arms: HANDS_ON_WALL,
        arrows: LOWER_ARROW,
      },
    ],
  },
  'split-squat': { poses: [STRIDE, { ...LUNGE, arrows: LOWER_ARROW }] },
  'raised-split-squat': {
    fixtures: [createChair(-54, -96)],
    poses: [
      { ...STRIDE, hip: [10, 87], lean: 5, leftLeg: FOOT_ON_CHAIR },
      { ...STRIDE, hip: [0, 56], lean: 12, leftLeg: FOOT_ON_CHAIR, arrows: LOWER_ARROW },
    ],
  },
  'reverse-lunge': {
    poses: [
      { hip: [34, 92], arms: HANDS_ON_HIPS, legs: plantFoot(34) },
      { ...LUNGE, arrows: createArrow([-26, 48], [-52, 52], [-62, 30]) },
    ],
  },
  'lunge-knee-drive': {
    poses: [
      { ...LUNGE, lean: 8, rightArm: BACKWARD_RUNNING_ARM, leftArm: FORWARD_RUNNING_ARM },
      {
        ...KNEE_DRIVE,
        hip: [34, 92],
        legs: plantFoot(34),
        arrows: createArrow([-40, 20], [0, 24], [16, 60]),
      },
    ],
  },
  'supported-step-up': {
    fixtures: [createBanister(24), STAIRS],
    poses: [
      { ...FOOT_ON_STAIR, leftArm: HAND_ON_BANISTER },
      { ...ON_STAIR, leftArm: HAND_ON_BANISTER },
    ],
  },
  'stair-step-up': { fixtures: [STAIRS], poses: [FOOT_ON_STAIR, ON_STAIR] },
  'step-up-knee-drive': {
    fixtures: [STAIRS],
    poses: [FOOT_ON_STAIR, { ...ON_STAIR, ...KNEE_DRIVE }],
  },
};
