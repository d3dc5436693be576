import { createSideWall, createWall } from '../equipment.js';
import {
  ALL_FOURS,
  BACKWARD_RUNNING_ARM,
  FORWARD_RUNNING_ARM,
  HALF_KNEELING,
  HANDS_ON_CHEST,
  HANDS_ON_HIPS,
  HIGH_KNEE,
  STANDING,
  STANDING_FEET_APART,
  STRIDE,
  SUPINE,
} from './basePoses.js';
import {
  aimArm,
  aimLeg,
  createArrow,
  createArrowPair,
  FRONT_VIEW,
  pinLimb,
  plantFoot,
  plantHand,
  plantToes,
} from './notation.js';

const SEATED = { hip: [0, 10.5], legs: plantFoot(62), arms: pinLimb([25, 45, 12], 80) };
const HAND_ON_SIDE_WALL = pinLimb([8, 132, -62], 180, 0);
const LEG_SWING = { ...STANDING, rightArm: HANDS_ON_HIPS, leftArm: HAND_ON_SIDE_WALL };

export const MOBILITY_PICTURES = {
  'arm-circles': {
    view: FRONT_VIEW,
    poses: [
      {
        ...STANDING_FEET_APART,
        arms: aimArm([0, 90]),
        arrows: createArrowPair(
          [0, 152, 76],
          [0, 190, 96],
          [0, 142, 118],
          [0, 94, 96],
          [0, 131, 76],
        ),
      },
    ],
  },
  'wall-slide': {
    fixtures: [createWall(33, 212)],
    poses: [
      { ...STANDING, arms: aimArm(88, 180) },
      {
        ...STANDING,
        lean: 5,
        arms: pinLimb([29.5, 190], 180),
        arrows: createArrow([-16, 155], [-16, 200]),
      },
    ],
  },
  'arm-swing': {
    view: FRONT_VIEW,
    poses: [
      { ...STANDING_FEET_APART, arms: aimArm([90, 70]) },
      {
        ...STANDING_FEET_APART,
        rightArm: pinLimb([14, 137, -12], [200, -60], 50),
        leftArm: pinLimb([13, 127, 12], [200, 60], 30),
        arrows: createArrowPair([0, 142, 72], [0, 122, 58], [0, 130, 34]),
      },
    ],
  },
  'streamline-reach': {
    view: FRONT_VIEW,
    poses: [
      { ...STANDING, legs: pinLimb([0, 7, 5], [90, 10]) },
      {
        ...STANDING,
        legs: pinLimb([0, 7, 5], [90, 10]),
        arms: aimArm([178, -10], [178, -22], [180, -12]),
        arrows: createArrowPair([0, 95, 42], [0, 150, 85], [0, 195, 30]),
      },
    ],
  },
  'goalpost-rotation': {
    view: FRONT_VIEW,
    poses: [
      { ...STANDING_FEET_APART, arms: aimArm([0, 90], 0) },
      {
        ...STANDING_FEET_APART,
        arms: aimArm([0, 90], 180),
        arrows: createArrowPair([0, 112, 56], [0, 142, 68], [0, 172, 59]),
      },
    ],
  },
  'rock-back': {
    poses: [
      { ...ALL_FOURS, lean: 81, arms: plantHand(63) },
      {
        hip: [-34, 31],
        lean: 88,
        nod: 5,
        arms: plantHand(63),
        legs: aimLeg(53, -89, -70),
        arrows: createArrow([15, 58], [-15, 60], [-40, 52]),
      },
    ],
  },
  march: {
    poses: [
      {
        ...STANDING,
        rightLeg: HIGH_KNEE,
        rightArm: BACKWARD_RUNNING_ARM,
        leftArm: FORWARD_RUNNING_ARM,
      },
      {
        ...STANDING,
        leftLeg: HIGH_KNEE,
        rightArm: FORWARD_RUNNING_ARM,
        leftArm: BACKWARD_RUNNING_ARM,
      },
    ],
  },
  'leg-swing': {
    view: { yaw: 32, pitch: 8 },
    fixtures: [createSideWall(-65)],
    poses: [
      { ...LEG_SWING, rightLeg: aimLeg(-28, -36) },
      {
        ...LEG_SWING,
        rightLeg: aimLeg(58, 54),
        arrows: createArrow([30, 12, 9], [52, 14, 9], [70, 32, 9]),
      },
    ],
  },
  'knee-hug': {
    poses: [
      STANDING,
      {
        ...STANDING,
        rightLeg: aimLeg(132, -5),
        arms: pinLimb([33, 112, 15], [90, -50]),
        arrows: createArrow([52, 70], [64, 95], [52, 120]),
      },
    ],
  },
  'heel-flick': {
    poses: [
      { ...STANDING, arms: HANDS_ON_HIPS },
      {
        ...STANDING,
        arms: HANDS_ON_HIPS,
        rightLeg: aimLeg(-3, -135),
        arrows: createArrow([-18, 12], [-52, 20], [-50, 58]),
      },
    ],
  },
  'lunge-and-reach': {
    poses: [
      { ...STRIDE, arms: STANDING.arms },
      {
        ...STRIDE,
        hip: [9, 70],
        leftLeg: plantToes(-58, 58),
        arms: aimArm(188),
        arrows: createArrow([45, 105], [70, 150], [28, 180]),
      },
    ],
  },
  'ankle-rock': {
    poses: [
      { ...HALF_KNEELING, lean: 8, rightLeg: plantFoot(40), arms: pinLimb([33, 58, 11], 85) },
      {
        hip: [21, 43],
        lean: 14,
        rightLeg: plantFoot(40),
        leftLeg: aimLeg(-29, -89, -70),
        arms: pinLimb([54, 51, 11], 80),
        arrows: createArrow([62, 68], [84, 62]),
      },
    ],
  },
  'side-bend': {
    view: FRONT_VIEW,
    poses: [
      {
        ...STANDING_FEET_APART,
        sideBend: 38,
        rightArm: aimArm([4, -4]),
        leftArm: aimArm([4, -30], [4, -12]),
        arrows: createArrow([0, 182, 0], [0, 182, 26], [0, 168, 46]),
      },
      {
        ...STANDING_FEET_APART,
        sideBend: -38,
        leftArm: aimArm([4, 4]),
        rightArm: aimArm([4, 30], [4, 12]),
        arrows: createArrow([0, 182, 0], [0, 182, -26], [0, 168, -46]),
      },
    ],
  },
  'cat-cow': {
    poses: [
      {
        ...ALL_FOURS,
        lean: 40,
        curl: 76,
        nod: 30,
        arms: plantHand(47),
        arrows: createArrow([22, 78], [22, 92]),
      },
      {
        ...ALL_FOURS,
        lean: 107,
        curl: -57,
        nod: -25,
        arms: plantHand(47),
        arrows: createArrow([20, 84], [20, 68]),
      },
    ],
  },
  'seated-back-roll': {
    poses: [
      { ...SEATED, hip: [0, 11], lean: -42, curl: 75, nod: 25 },
      { ...SEATED, lean: 2, curl: -8, arrows: createArrow([-24, 45], [-24, 78]) },
    ],
  },
  'pelvic-tilt': {
    // The arch is exaggerated so that the gap under the back shows, with the arrow in it.
    poses: [
      {
        ...SUPINE,
        hip: [0, 11],
        lean: -42,
        curl: -96,
        nod: 66,
        arms: HANDS_ON_CHEST,
        arrows: createArrow([-20, -12], [-20, 5]),
      },
      {
        ...SUPINE,
        lean: -96,
        curl: 12,
        nod: -6,
        arms: HANDS_ON_CHEST,
        arrows: createArrow([-16, 43], [-16, 26]),
      },
    ],
  },
  'belly-breathing': {
    poses: [
      {
        ...SUPINE,
        arms: pinLimb([-22, 23, 13], [100, -40], [20, 70]),
        arrows: [...createArrow([-24, 34], [-24, 50]), ...createArrow([-12, 52], [-12, 36])],
      },
    ],
  },
};
