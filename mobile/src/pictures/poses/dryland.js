import { createChair, createPost, SEAT_HEIGHT } from '../equipment.js';
import { BENT_OVER, KNEELING_LEG, SIDE_LYING, STANDING, STANDING_FEET_APART } from './basePoses.js';
import {
  aimArm,
  aimLeg,
  BAND,
  BOTTLES,
  createArrow,
  createArrowPair,
  DIAGONAL_VIEW,
  pinLimb,
  RAISED_VIEW,
} from './notation.js';

const ANCHORED_BAND = { grip: BAND, fixtures: [createPost(128)] };
const ONE_BOTTLE = { ...BOTTLES, handCount: 1 };

// The arm at three points of a swimming stroke.
const REACH = aimArm(86);
const CATCH = aimArm(80, 0);
const FINISH = aimArm(-44);
const BY_HIP = aimArm(-76);
const PAST_HIP = aimArm(-84);
const ELBOW_AT_RIBS = aimArm(-84, 0);
const HAND_ON_THIGH = pinLimb([4, 69, -10], -8);

const CATCH_ARROW = createArrow([102, 76], [96, 58], [76, 58]);
const PULL_ARROW = createArrow([66, 68], [44, 42], [16, 50]);
const SWEEP_ARROW = createArrow([-16, 42], [-38, 52], [-40, 80]);
const ONE_ARM = { ...BENT_OVER, leftArm: HAND_ON_THIGH };

// The mirror image of SIDE_LYING, since a single bottle is in the right hand.
const LEFT_SIDE_LYING = {
  hip: SIDE_LYING.hip,
  lean: 83,
  roll: 90,
  headTilt: -30,
  leftArm: aimArm([87, -6], [89, -30]),
  leftLeg: aimLeg([-87, 25], [-89, -25], [-90, 60]),
  rightLeg: aimLeg([-78, 25], [-86, -25], [-90, 60]),
};

/** Returns poses with the left arm a little behind the right, so that a side view shows both. */
const separateArms = (poses) =>
  poses.map((pose) => ({ ...pose, leftArm: aimArm(pose.arms.upper - 9, pose.arms.lower - 9) }));

const createStrokePoses = (pose, finish) => [
  { ...pose, arms: REACH },
  { ...pose, arms: CATCH, arrows: CATCH_ARROW },
  { ...pose, arms: finish, arrows: PULL_ARROW },
];

const createFreestylePoses = (finish) => [
  { ...BENT_OVER, rightArm: REACH, leftArm: finish },
  { ...BENT_OVER, rightArm: finish, leftArm: REACH, arrows: PULL_ARROW },
];

const KICKBACK_POSES = separateArms([
  { ...BENT_OVER, arms: ELBOW_AT_RIBS },
  { ...BENT_OVER, arms: PAST_HIP, arrows: createArrow([-22, 58], [-38, 64], [-42, 82]) },
]);

export const DRYLAND_PICTURES = {
  'band-double-pull': {
    ...ANCHORED_BAND,
    poses: separateArms(createStrokePoses(BENT_OVER, FINISH)),
  },
  'band-freestyle-pull': { ...ANCHORED_BAND, poses: createFreestylePoses(FINISH) },
  'band-catch': {
    ...ANCHORED_BAND,
    poses: separateArms([
      { ...BENT_OVER, arms: aimArm(92) },
      { ...BENT_OVER, arms: aimArm(92, 0), arrows: CATCH_ARROW },
    ]),
  },
  'band-single-pull': {
    ...ANCHORED_BAND,
    poses: createStrokePoses({ ...BENT_OVER, leftArm: aimArm(95) }, FINISH),
  },
  'band-finish': { grip: BAND, fixtures: [createPost(105)], poses: KICKBACK_POSES },
  'band-row': {
    grip: BAND,
    fixtures: [createPost(100)],
    poses: separateArms([
      { ...STANDING, arms: aimArm(62) },
      { ...STANDING, arms: aimArm(-42, 82), arrows: createArrow([58, 128], [24, 132]) },
    ]),
  },
  'band-pull-apart': {
    view: { yaw: 48, pitch: 20 },
    grip: BAND,
    poses: [
      { ...STANDING_FEET_APART, arms: aimArm(90) },
      {
        ...STANDING_FEET_APART,
        arms: aimArm([80, 72]),
        arrows: createArrowPair([14, 160, 44], [14, 160, 82]),
      },
    ],
  },
  'band-external-rotation': {
    view: DIAGONAL_VIEW,
    grip: BAND,
    poses: [
      { ...STANDING_FEET_APART, arms: aimArm([4, 4], [90, -6]) },
      {
        ...STANDING_FEET_APART,
        arms: aimArm([4, 4], [90, -6]),
        rightArm: aimArm([4, 4], [90, 62]),
        arrows: createArrow([34, 103, 26], [32, 98, 48], [14, 101, 60]),
      },
    ],
  },
  'bottle-double-pull': {
    grip: BOTTLES,
    poses: separateArms([BENT_OVER, { ...BENT_OVER, arms: PAST_HIP, arrows: SWEEP_ARROW }]),
  },
  'bottle-freestyle': { grip: BOTTLES, poses: createFreestylePoses(BY_HIP) },
  'bottle-single-pull': { grip: ONE_BOTTLE, poses: createStrokePoses(ONE_ARM, PAST_HIP) },
  'bottle-kickback': { grip: BOTTLES, poses: KICKBACK_POSES },
  'bottle-row': {
    grip: BOTTLES,
    poses: separateArms([
      BENT_OVER,
      { ...BENT_OVER, arms: aimArm(-108, 10), arrows: createArrow([36, 48], [34, 80]) },
    ]),
  },
  'bottle-reverse-fly': {
    view: { yaw: 72, pitch: 10 },
    grip: BOTTLES,
    poses: [
      BENT_OVER,
      {
        ...BENT_OVER,
        arms: aimArm([0, 88], [40, 74]),
        arrows: createArrowPair([32, 52, 38], [32, 58, 68], [32, 84, 76]),
      },
    ],
  },
  'bottle-external-rotation': {
    view: RAISED_VIEW,
    grip: ONE_BOTTLE,
    poses: [
      { ...LEFT_SIDE_LYING, rightArm: aimArm([-86, 14], [0, 32]) },
      {
        ...LEFT_SIDE_LYING,
        rightArm: aimArm([-88, 8], [180, 5]),
        arrows: createArrow([-2, 44], [-10, 60], [0, 74]),
      },
    ],
  },
  'chair-catch': {
    fixtures: [createChair(66, 108)],
    poses: [
      {
        hip: [0, 48.5],
        lean: 58,
        legs: KNEELING_LEG,
        arms: pinLimb([74, SEAT_HEIGHT + 3.2], 90, [140, 35]),
        arrows: createArrow([90, 78], [90, 57]),
      },
    ],
  },
  'air-freestyle': { poses: createFreestylePoses(BY_HIP) },
};
