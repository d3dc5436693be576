import { ALL_FOURS, LEFT_HAND_ON_HIP, PRONE, SIDE_LYING } from './basePoses.js';
import { aimArm, aimLeg, alignBody, createArrow, plantToes, RAISED_VIEW } from './notation.js';

const FOREARM_ON_FLOOR = aimArm(0, 89);
const FOREARM_AHEAD = aimArm(36, 89);
const TUCKED_TOES = plantToes(-98, 82);
const ON_FOREARMS = { ...PRONE, curl: -50, nod: 30, arms: FOREARM_ON_FLOOR, legs: TUCKED_TOES };
const SIDE_PLANK = {
  hip: [0, 37],
  lean: -74.3,
  roll: 90,
  rightArm: aimArm(0, [-90, 50]),
  leftArm: LEFT_HAND_ON_HIP,
  rightLeg: aimLeg(74.5, 74.5, [80, 70]),
  leftLeg: aimLeg(68, 68, [80, 70]),
};
const ON_ONE_FOREARM = {
  ...SIDE_LYING,
  lean: -66,
  sideBend: -30,
  headTilt: 0,
  rightArm: SIDE_PLANK.rightArm,
};
const PLANK_ARROW = createArrow([0, 42], [0, 60]);
const HIP_LIFT_ARROW = createArrow([8, 58], [8, 78]);
const LEG_ARROW = createArrow([-66, 10], [-92, 12], [-100, 32]);
const LEG_REACH = { ...ALL_FOURS, rightLeg: aimLeg(-92, -92, -15) };
const BIRD_DOG = { ...LEG_REACH, leftArm: aimArm(93) };

export const PLANK_PICTURES = {
  'kneeling-plank': {
    poses: [
      { ...ON_FOREARMS, legs: PRONE.legs },
      {
        hip: [0, 18.3],
        lean: 73,
        arms: FOREARM_ON_FLOOR,
        legs: aimLeg(-73, -118, -85),
        arrows: PLANK_ARROW,
      },
    ],
  },
  plank: {
    poses: [
      ON_FOREARMS,
      { ...alignBody(TUCKED_TOES, 83), arms: FOREARM_ON_FLOOR, arrows: PLANK_ARROW },
    ],
  },
  'long-lever-plank': {
    poses: [
      { ...ON_FOREARMS, curl: -36, arms: FOREARM_AHEAD },
      { ...alignBody(TUCKED_TOES, 85.3), arms: FOREARM_AHEAD, arrows: PLANK_ARROW },
    ],
  },
  'kneeling-side-plank': {
    view: { yaw: 8, pitch: 24 },
    poses: [
      {
        ...ON_ONE_FOREARM,
        rightLeg: aimLeg(86, [90, -88], [90, -20]),
        leftLeg: aimLeg(76, [70, -86], [90, -20]),
      },
      {
        ...SIDE_PLANK,
        hip: [0, 30.6],
        lean: -67.5,
        rightLeg: aimLeg(67, [90, -88], [90, -20]),
        leftLeg: aimLeg(58, [60, -86], [90, -20]),
        arrows: HIP_LIFT_ARROW,
      },
    ],
  },
  'side-plank': {
    view: RAISED_VIEW,
    poses: [ON_ONE_FOREARM, { ...SIDE_PLANK, arrows: HIP_LIFT_ARROW }],
  },
  'side-plank-leg-lift': {
    view: RAISED_VIEW,
    poses: [
      ON_ONE_FOREARM,
      {
        ...SIDE_PLANK,
        leftLeg: aimLeg(93, 93, [93, 70]),
        arrows: [...HIP_LIFT_ARROW, ...createArrow([100, 16], [106, 30], [103, 46])],
      },
    ],
  },
  'kneeling-leg-reach': {
    poses: [ALL_FOURS, { ...LEG_REACH, arrows: LEG_ARROW }],
  },
  'bird-dog': {
    poses: [
      ALL_FOURS,
      { ...BIRD_DOG, arrows: [...LEG_ARROW, ...createArrow([80, 10], [106, 18], [110, 46])] },
    ],
  },
  'bird-dog-crunch': {
    poses: [
      BIRD_DOG,
      {
        ...ALL_FOURS,
        lean: 56,
        curl: 45,
        nod: 15,
        rightLeg: aimLeg(48, -95, -70),
        leftArm: aimArm(-25, 100),
        arrows: [
          ...createArrow([-80, 45], [-60, 28], [-38, 28]),
          ...createArrow([112, 52], [104, 34], [84, 32]),
        ],
      },
    ],
  },
};
