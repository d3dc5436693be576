import { ALL_FOURS, LEFT_HAND_ON_HIP } from './basePoses.js';
import { aimArm, aimLeg, alignBody, createArrow, plantToes, RAISED_VIEW } from './notation.js';

const FOREARM_ON_FLOOR = aimArm(0, 89);
const SIDE_PLANK = {
  hip: [0, 37],
  lean: -74.3,
  roll: 90,
  rightArm: aimArm(0, [-90, 50]),
  leftArm: LEFT_HAND_ON_HIP,
  rightLeg: aimLeg(74.5, 74.5, [80, 70]),
  leftLeg: aimLeg(68, 68, [80, 70]),
};
const HIP_LIFT_ARROW = createArrow([8, 58], [8, 78]);
const LEG_ARROW = createArrow([-66, 10], [-92, 12], [-100, 32]);
const LEG_REACH = { ...ALL_FOURS, rightLeg: aimLeg(-92, -92, -15) };
const BIRD_DOG = { ...LEG_REACH, leftArm: aimArm(93) };

export const PLANK_PICTURES = {
  'kneeling-plank': {
    poses: [{ hip: [0, 18.3], lean: 73, arms: FOREARM_ON_FLOOR, legs: aimLeg(-73, -118, -85) }],
  },
  plank: { poses: [{ ...alignBody(plantToes(-98, 82), 83), arms: FOREARM_ON_FLOOR }] },
  'long-lever-plank': { poses: [{ ...alignBody(plantToes(-98, 82), 85.3), arms: aimArm(36, 89) }] },
  'kneeling-side-plank': {
    view: { yaw: 15, pitch: 30 },
    poses: [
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
  'side-plank': { view: RAISED_VIEW, poses: [{ ...SIDE_PLANK, arrows: HIP_LIFT_ARROW }] },
  'side-plank-leg-lift': {
    view: RAISED_VIEW,
    poses: [
      {
        ...SIDE_PLANK,
        leftLeg: aimLeg(93, 93, [93, 70]),
        arrows: createArrow([100, 16], [106, 30], [103, 46]),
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
