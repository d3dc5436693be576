import { createChair, createWall, SEAT_HEIGHT } from '../equipment.js';
import { ALL_FOURS, PRONE, STANDING_FEET_APART } from './basePoses.js';
import {
  aimArm,
  alignBody,
  BOTTLES,
  createArrow,
  createArrowPair,
  FRONT_VIEW,
  OVERHEAD_VIEW,
  pinLimb,
  plantFoot,
  plantHand,
  plantToes,
} from './notation.js';

const PUSH_UP_FEET = plantToes(-98, 78);
const HANDS_ON_WALL = pinLimb([76.5, 138], 180);
const PIKE_FEET = plantToes(-58, 50);
const ELBOWS_OUT = [-90, 50];
const HOVERING = { ...PRONE, curl: -8 };

export const UPPER_BODY_PICTURES = {
  'wall-push-up': {
    fixtures: [createWall(80)],
    poses: [
      { ...alignBody(plantFoot(0), 9.2), arms: HANDS_ON_WALL },
      {
        ...alignBody(plantFoot(0), 22),
        arms: HANDS_ON_WALL,
        arrows: createArrow([2, 142], [30, 136]),
      },
    ],
  },
  'push-up': {
    fixtures: [createWall(78, 110), createChair(36, 78)],
    poses: [
      { ...alignBody(plantToes(-98, 60), 52.3), arms: plantHand(40, SEAT_HEIGHT) },
      {
        ...alignBody(plantToes(-98, 68), 64),
        arms: plantHand(40, SEAT_HEIGHT),
        arrows: createArrow([2, 106], [12, 84]),
      },
    ],
  },
  'floor-push-up': {
    poses: [
      { ...alignBody(PUSH_UP_FEET, 72), arms: plantHand(39) },
      {
        ...alignBody(PUSH_UP_FEET, 86),
        arms: plantHand(39),
        arrows: createArrow([44, 64], [44, 42]),
      },
    ],
  },
  'bottle-press': {
    view: FRONT_VIEW,
    grip: BOTTLES,
    poses: [
      { ...STANDING_FEET_APART, arms: aimArm([20, 32], [175, 5]) },
      {
        ...STANDING_FEET_APART,
        arms: aimArm([180, 5]),
        arrows: createArrowPair([0, 150, 46], [0, 190, 46]),
      },
    ],
  },
  'pike-push-up': {
    poses: [
      { ...ALL_FOURS, arms: plantHand(44) },
      {
        ...ALL_FOURS,
        lean: 114,
        arms: { ...plantHand(44), bend: ELBOWS_OUT },
        arrows: createArrow([70, 62], [76, 38]),
      },
    ],
  },
  'full-pike-push-up': {
    poses: [
      { hip: [-6, 88.2], lean: 140, legs: PIKE_FEET, arms: plantHand(55) },
      {
        hip: [15, 75],
        lean: 140,
        legs: plantToes(-58, 64),
        arms: { ...plantHand(55), bend: ELBOWS_OUT },
        arrows: createArrow([72, 62], [84, 36]),
      },
    ],
  },
  'standing-pulldown': {
    view: FRONT_VIEW,
    poses: [
      { ...STANDING_FEET_APART, arms: aimArm([180, 28]) },
      {
        ...STANDING_FEET_APART,
        arms: aimArm([0, 28], [180, 30]),
        arrows: createArrowPair([0, 185, 60], [0, 150, 72], [0, 118, 52]),
      },
    ],
  },
  'prone-pulldown': {
    view: OVERHEAD_VIEW,
    poses: [
      { ...HOVERING, arms: aimArm([90, 14]) },
      {
        ...HOVERING,
        arms: aimArm([-90, 35], [90, 25]),
        arrows: createArrowPair([112, 14, 42], [76, 14, 52]),
      },
    ],
  },
  'standing-angel': {
    view: FRONT_VIEW,
    poses: [
      { ...STANDING_FEET_APART, arms: aimArm([0, 14]) },
      {
        ...STANDING_FEET_APART,
        arms: aimArm([180, 10]),
        arrows: createArrowPair([0, 90, 48], [0, 142, 95], [0, 194, 46]),
      },
    ],
  },
  'snow-angel': {
    view: OVERHEAD_VIEW,
    poses: [
      { ...HOVERING, arms: aimArm([-90, 14]) },
      {
        ...HOVERING,
        arms: aimArm([90, 14]),
        arrows: createArrowPair([0, 14, 38], [48, 14, 72], [98, 14, 44]),
      },
    ],
  },
};
