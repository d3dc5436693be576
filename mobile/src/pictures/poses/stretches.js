import { createWall } from '../equipment.js';
import {
  HALF_KNEELING,
  KNEELING_LEG,
  LYING_STRAIGHT_LEG,
  STANDING,
  STANDING_FEET_APART,
  SUPINE,
  TABLETOP,
} from './basePoses.js';
import { aimArm, aimLeg, createArrow, FRONT_VIEW, pinLimb, plantFoot } from './notation.js';

const HOLDING_THIGH = {
  ...SUPINE,
  leftLeg: LYING_STRAIGHT_LEG,
  arms: pinLimb([-5, 38, 16], [110, -50]),
};

export const STRETCH_PICTURES = {
  'shoulder-stretch': {
    view: FRONT_VIEW,
    poses: [
      { ...STANDING_FEET_APART, rightArm: aimArm([82, -55]) },
      {
        ...STANDING_FEET_APART,
        rightArm: aimArm([80, -62], [85, -80]),
        leftArm: aimArm([48, 8], [172, 0]),
        arrows: createArrow([0, 124, -32], [0, 124, -58]),
      },
    ],
  },
  'triceps-stretch': {
    view: { yaw: -90 },
    poses: [
      { ...STANDING_FEET_APART, rightArm: aimArm([190, 10], [-20, -44], [0, -20]) },
      {
        ...STANDING_FEET_APART,
        rightArm: aimArm([200, -14], [-12, -22], [0, -8]),
        leftArm: pinLimb([-8, 175, 4], [0, 60], [180, -70]),
        arrows: createArrow([0, 168, 46], [0, 168, 22]),
      },
    ],
  },
  'wall-lat-stretch': {
    fixtures: [createWall(94)],
    poses: [
      { ...STANDING, hip: [24, 88], lean: 22, arms: pinLimb([90.5, 120], 178) },
      {
        hip: [-10, 91],
        lean: 78,
        nod: 22,
        legs: plantFoot(0),
        arms: pinLimb([90.5, 120], 178),
        arrows: createArrow([22, 142], [22, 119]),
      },
    ],
  },
  'quad-stretch': {
    fixtures: [createWall(52)],
    poses: [
      { ...STANDING, leftArm: pinLimb([48.5, 136], 180) },
      {
        ...STANDING,
        leftArm: pinLimb([48.5, 136], 180),
        rightLeg: aimLeg(-5, -150, -125),
        rightArm: pinLimb([-22, 92, 15], -20),
        arrows: createArrow([-22, 18], [-50, 36], [-44, 72]),
      },
    ],
  },
  'calf-stretch': {
    fixtures: [createWall(72)],
    poses: [
      {
        hip: [-8, 84.5],
        lean: 28,
        arms: pinLimb([68.5, 130], 180),
        rightLeg: plantFoot(-42),
        leftLeg: plantFoot(26),
      },
      {
        hip: [2, 80],
        lean: 24,
        arms: pinLimb([68.5, 130], 180),
        rightLeg: plantFoot(-42),
        leftLeg: plantFoot(26),
        arrows: createArrow([-54, 38], [-54, 14]),
      },
    ],
  },
  'hamstring-stretch': {
    poses: [
      { ...HOLDING_THIGH, rightLeg: aimLeg(194, 95) },
      {
        ...HOLDING_THIGH,
        rightLeg: aimLeg(194, 184, 270),
        arrows: createArrow([32, 68], [26, 90], [4, 96]),
      },
    ],
  },
  'hip-flexor-stretch': {
    poses: [
      { ...HALF_KNEELING, rightLeg: KNEELING_LEG, leftLeg: plantFoot(54) },
      {
        ...HALF_KNEELING,
        hip: [18, 44.5],
        rightLeg: aimLeg(-25, -89, -70),
        leftLeg: plantFoot(54),
        arrows: createArrow([-28, 46], [-2, 46]),
      },
    ],
  },
  'knees-to-chest': {
    poses: [
      { ...TABLETOP, arms: pinLimb([-2, 36, 18], [110, -45]) },
      {
        ...SUPINE,
        legs: aimLeg(222, 100),
        arms: pinLimb([-15, 34, 18], [115, -45]),
        arrows: createArrow([-10, 62], [-32, 66], [-46, 50]),
      },
    ],
  },
};
