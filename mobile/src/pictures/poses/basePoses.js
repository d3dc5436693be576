import {
  aimArm,
  aimLeg,
  pinLimb,
  pinToTrunk,
  plantFoot,
  plantHand,
  plantToes,
} from './notation.js';

export const HANDS_ON_HIPS = pinToTrunk([0, -37, 19], [55, -15], [-90, 50]);
export const HANDS_ON_CHEST = pinToTrunk([14, -14, 6], [185, -35], [-20, 35]);
export const LEFT_HAND_ON_HIP = pinToTrunk([2, -37, -19], [35, 15], [-90, -70]);
export const KNEELING_LEG = aimLeg(0, -89, -70);
export const HIGH_KNEE = aimLeg(90, 0);
export const FORWARD_RUNNING_ARM = aimArm(40, 135);
export const BACKWARD_RUNNING_ARM = aimArm(-50, 35);

export const STANDING = { hip: [0, 92], arms: aimArm([-2, 8], [8, 5]), legs: plantFoot(0) };

/** For FRONT_VIEW and DIAGONAL_VIEW, where the gap between the feet shows. */
export const STANDING_FEET_APART = { ...STANDING, legs: pinLimb([0, 7, 14], [90, 18]) };

export const BENT_OVER = { hip: [-14, 89], lean: 68, arms: aimArm(0), legs: plantFoot(0) };

export const STRIDE = {
  hip: [0, 83],
  arms: HANDS_ON_HIPS,
  rightLeg: plantFoot(34),
  leftLeg: plantToes(-58, 48),
};

export const LUNGE = { ...STRIDE, hip: [-6, 55], leftLeg: plantToes(-58, 78) };

export const HALF_KNEELING = {
  hip: [0, 48.5],
  arms: HANDS_ON_HIPS,
  rightLeg: plantFoot(44),
  leftLeg: KNEELING_LEG,
};

export const ALL_FOURS = { hip: [0, 48.5], lean: 78.8, arms: plantHand(49), legs: KNEELING_LEG };

export const LYING_STRAIGHT_LEG = aimLeg(87);

export const SUPINE = { hip: [0, 11.5], lean: -90, arms: aimArm(75, 88), legs: plantFoot(50) };

export const TABLETOP = { ...SUPINE, legs: aimLeg(180, 90) };

export const PRONE = {
  hip: [0, 11.5],
  lean: 90,
  arms: aimArm(-75, -88),
  legs: aimLeg(-82, -89, -70),
};

/** On the right side and facing the camera, with the head on the lower arm. */
export const SIDE_LYING = {
  hip: [0, 17.5],
  lean: -83,
  roll: 90,
  headTilt: 30,
  rightArm: aimArm([-87, -6], [-89, -30]),
  leftArm: LEFT_HAND_ON_HIP,
  rightLeg: aimLeg(87, 89, [90, 75]),
  leftLeg: aimLeg(82, 82, [90, 75]),
};
