// Bodyweight exercises for the glutes, hamstrings and calves.
import { TOP_PAUSE } from './variations.js';

const HINGE = { movementPattern: 'hinge', loadedSports: ['bike', 'run'] };
const CALF = { movementPattern: 'calf', loadedSports: ['run'], repetitionSec: 2.5 };
const SINGLE_CALF = { ...CALF, equipment: ['wall'], isPerSide: true, repetitionSec: 2 };
const HIP_STABILITY = {
  movementPattern: 'hipStability',
  loadedSports: ['run'],
  isPerSide: true,
  repetitionSec: 2,
};
const BRIDGE_SETUP = 'Lie on your back, knees bent, feet flat and arms by your sides.';
const CLAMSHELL_SETUP =
  'Lie on your side with your head on your arm, knees bent and feet together.';

export const HIP_AND_CALF_EXERCISES = [
  {
    ...HINGE,
    id: 'low-glute-bridge',
    name: 'Low glute bridge',
    setup: BRIDGE_SETUP,
    movement: 'Lift your hips a hand’s width off the floor, then lower them slowly.',
    cue: 'Squeeze your bottom before you lift.',
  },
  {
    ...HINGE,
    id: 'glute-bridge',
    name: 'Glute bridge',
    setup: BRIDGE_SETUP,
    movement:
      'Lift your hips into a straight line from shoulders to knees, then lower them slowly.',
    cue: 'Push through your heels and squeeze your bottom.',
  },
  {
    ...HINGE,
    id: 'single-leg-bridge',
    name: 'Single-leg glute bridge',
    isPerSide: true,
    setup: `${BRIDGE_SETUP} Straighten one leg in the air, thighs side by side.`,
    movement: 'Push through the foot on the floor to lift your hips, then lower them slowly.',
    cue: 'Keep your hips level.',
  },
  {
    ...HINGE,
    id: 'hip-hinge',
    name: 'Hip hinge',
    setup: 'Stand with your feet hip-width apart, knees soft and hands on your hips.',
    movement: 'Push your hips back and tip your chest towards the floor, then stand tall.',
    cue: 'Your back stays long and flat.',
  },
  {
    ...HINGE,
    id: 'single-leg-hinge',
    name: 'Single-leg hip hinge',
    isPerSide: true,
    setup: 'Stand on one leg with that knee soft and your arms hanging.',
    movement:
      'Tip your chest forwards as the free leg rises behind you, until both are nearly level. Stand tall.',
    cue: 'Your back stays flat and your hips face the floor.',
  },
  {
    ...HINGE,
    id: 'hinge-knee-drive',
    name: 'Single-leg hinge to knee drive',
    isPerSide: true,
    setup: 'Stand on one leg with the other knee lifted to hip height.',
    movement:
      'Tip your chest forwards and reach the lifted leg behind you. Come back up to a high knee without touching down.',
    cue: 'Your back stays flat and your hips face the floor.',
  },
  {
    ...HINGE,
    id: 'hamstring-walkout',
    name: 'Hamstring walkout',
    repetitionSec: 5,
    setup: `${BRIDGE_SETUP} Lift your hips.`,
    movement: 'Walk your heels away in four small steps, then walk them back. That counts as one.',
    pause: 'Wait two seconds at the far end before you walk back.',
    cue: 'Your hips stay off the floor.',
  },
  {
    ...CALF,
    id: 'chair-calf-raise',
    name: 'Seated heel raise',
    equipment: ['chair'],
    setup: 'Sit on a chair with your feet flat, and lean your hands on your knees.',
    movement: 'Lift both heels as high as you can, then lower them slowly.',
    cue: 'Press through your big toes.',
  },
  {
    ...CALF,
    id: 'calf-raise',
    name: 'Calf raise',
    equipment: ['wall'],
    setup: 'Stand facing a wall with your legs straight and your fingertips on it for balance.',
    movement: 'Rise on to the balls of both feet, then lower your heels slowly.',
    cue: 'Rise over your big toes.',
  },
  {
    ...SINGLE_CALF,
    id: 'single-leg-calf-raise',
    name: 'Single-leg calf raise',
    setup: 'Stand on one straight leg facing a wall, with your fingertips on it for balance.',
    movement: 'Rise on to the ball of that foot, then lower the heel slowly.',
    cue: 'Go as high on the last one as on the first.',
  },
  {
    ...CALF,
    id: 'bent-knee-calf-raise',
    name: 'Bent-knee calf raise',
    equipment: ['wall'],
    setup: 'Stand facing a wall with your fingertips on it, and bend both knees a little.',
    movement: 'Lift both heels as high as you can, then lower them slowly.',
    cue: 'Your knees stay bent throughout.',
  },
  {
    ...SINGLE_CALF,
    id: 'single-leg-bent-knee-calf-raise',
    name: 'Single-leg bent-knee calf raise',
    setup:
      'Stand on one leg facing a wall with your fingertips on it, and bend that knee a little.',
    movement: 'Lift the heel as high as you can, then lower it slowly.',
    cue: 'Your knee stays bent throughout.',
  },
  {
    ...HIP_STABILITY,
    id: 'standing-leg-raise',
    name: 'Standing side leg raise',
    equipment: ['wall'],
    setup: 'Stand side-on to a wall with one hand on it.',
    movement: 'Lift the outer leg straight out to the side, then lower it slowly.',
    cue: 'Stay upright, with your toes pointing forwards.',
  },
  {
    ...HIP_STABILITY,
    id: 'side-leg-raise',
    name: 'Side-lying leg raise',
    setup: 'Lie on your side with your head on your arm and your legs straight, one on the other.',
    movement: 'Lift the top leg about halfway to upright, then lower it slowly.',
    pause: TOP_PAUSE,
    cue: 'Lead with the heel and keep the leg slightly behind you.',
  },
  {
    ...HIP_STABILITY,
    id: 'small-clamshell',
    name: 'Small clamshell',
    setup: CLAMSHELL_SETUP,
    movement: 'Keeping your feet together, lift the top knee a hand’s width. Lower it slowly.',
    cue: 'Do not let your hips roll back.',
  },
  {
    ...HIP_STABILITY,
    id: 'clamshell',
    name: 'Clamshell',
    setup: CLAMSHELL_SETUP,
    movement: 'Keeping your feet together, lift the top knee as far as it goes. Lower it slowly.',
    pause: TOP_PAUSE,
    cue: 'Do not let your hips roll back.',
  },
];
