// Strength exercises with weights or machines.
import { createVariation, LOW_PAUSE, TOP_PAUSE } from './variations.js';

const LEGS = { loadedSports: ['bike', 'run'] };
const ARMS = { loadedSports: ['swim'] };
const PULL_PAUSE = 'Count to two at the end of the pull before you return.';

const LIFTS = [
  {
    ...LEGS,
    id: 'goblet-squat',
    name: 'Goblet squat',
    movementPattern: 'squat',
    equipment: ['dumbbells'],
    repetitionSec: 4,
    setup: 'Stand with your feet shoulder-width apart, holding one dumbbell upright at your chest.',
    movement: 'Sit down between your heels until your thighs are level, then stand up.',
    pause: LOW_PAUSE,
    cue: 'Keep your chest up and your heels down.',
  },
  {
    ...LEGS,
    id: 'leg-press',
    name: 'Leg press',
    movementPattern: 'squat',
    equipment: ['legPress'],
    repetitionSec: 4,
    setup: 'Sit in the leg press with your feet shoulder-width apart in the middle of the plate.',
    movement: 'Bend your knees to a right angle, then press until your legs are nearly straight.',
    pause: LOW_PAUSE,
    cue: 'Keep your lower back on the pad and your knees unlocked.',
  },
  {
    ...LEGS,
    id: 'romanian-deadlift',
    name: 'Dumbbell Romanian deadlift',
    movementPattern: 'hinge',
    equipment: ['dumbbells'],
    repetitionSec: 4,
    setup: 'Stand with soft knees and a dumbbell in each hand, in front of your thighs.',
    movement:
      'Push your hips back and slide the weights to just below your knees, then stand tall.',
    pause: LOW_PAUSE,
    cue: 'Your back stays flat and the weights stay close.',
  },
  {
    ...LEGS,
    id: 'hip-thrust',
    name: 'Hip thrust',
    movementPattern: 'hinge',
    equipment: ['dumbbells', 'bench'],
    setup:
      'Sit on the floor with your shoulder blades against a bench, knees bent and a dumbbell across your hips.',
    movement: 'Lift your hips until your body is level from shoulders to knees, then lower them.',
    pause: TOP_PAUSE,
    cue: 'Tuck your chin and do not arch your back.',
  },
  {
    ...LEGS,
    id: 'dumbbell-lunge',
    name: 'Dumbbell reverse lunge',
    movementPattern: 'lunge',
    equipment: ['dumbbells'],
    isPerSide: true,
    setup: 'Stand tall with a dumbbell in each hand, arms by your sides.',
    movement: 'Take a long step back and lower that knee almost to the floor. Step up to standing.',
    cue: 'Keep your front heel planted.',
  },
  {
    ...LEGS,
    id: 'box-step-up',
    name: 'Dumbbell step-up',
    movementPattern: 'lunge',
    equipment: ['dumbbells', 'box'],
    isPerSide: true,
    setup: 'Hold a dumbbell in each hand and put one whole foot on a knee-high box.',
    movement: 'Step up until that leg is straight, then lower the other foot back to the floor.',
    cue: 'Let the top leg do the work.',
  },
  {
    ...ARMS,
    id: 'bench-press',
    name: 'Dumbbell bench press',
    movementPattern: 'push',
    equipment: ['dumbbells', 'bench'],
    setup: 'Lie on a bench, feet on the floor, with a dumbbell in each hand above your shoulders.',
    movement: 'Lower the weights to the sides of your chest, then press them up.',
    pause: LOW_PAUSE,
    cue: 'Keep your shoulder blades squeezed against the bench.',
  },
  {
    ...ARMS,
    id: 'overhead-press',
    name: 'Seated dumbbell press',
    movementPattern: 'push',
    equipment: ['dumbbells', 'bench'],
    setup: 'Sit tall on a bench with a dumbbell in each hand, beside your shoulders.',
    movement: 'Press the weights overhead until your arms are straight, then lower them slowly.',
    pause: LOW_PAUSE,
    cue: 'Keep your ribs down and press slightly in front of you.',
  },
  {
    ...ARMS,
    id: 'lat-pulldown',
    name: 'Lat pulldown',
    movementPattern: 'pull',
    equipment: ['cableMachine'],
    setup:
      'Sit with your thighs under the pads and hold the bar a little wider than your shoulders.',
    movement: 'Pull the bar down to the top of your chest, then let it rise slowly.',
    pause: PULL_PAUSE,
    cue: 'Pull your elbows to your ribs without leaning back.',
  },
  {
    ...ARMS,
    id: 'cable-row',
    name: 'Seated cable row',
    movementPattern: 'pull',
    equipment: ['cableMachine'],
    setup: 'Sit at the low pulley with your feet braced, holding the handle with straight arms.',
    movement: 'Pull the handle to your lower ribs, then straighten your arms slowly.',
    pause: PULL_PAUSE,
    cue: 'Sit tall and finish with your shoulder blades together.',
  },
  {
    ...ARMS,
    id: 'straight-arm-pulldown',
    name: 'Straight-arm pulldown',
    movementPattern: 'pull',
    equipment: ['cableMachine'],
    setup:
      'Face a high pulley, lean forwards a little and hold the bar at head height, arms straight.',
    movement: 'Sweep the bar down to your thighs with straight arms, then let it rise slowly.',
    pause: PULL_PAUSE,
    cue: 'Your trunk stays still.',
  },
  {
    id: 'weighted-calf-raise',
    name: 'Weighted calf raise',
    movementPattern: 'calf',
    loadedSports: ['run'],
    equipment: ['dumbbells'],
    setup: 'Stand with your legs straight and a dumbbell in each hand.',
    movement: 'Rise on to the balls of both feet, then lower your heels slowly.',
    pause: TOP_PAUSE,
    cue: 'Rise over your big toes.',
  },
  {
    id: 'seated-calf-raise',
    name: 'Seated calf raise',
    movementPattern: 'calf',
    loadedSports: ['run'],
    equipment: ['dumbbells', 'bench'],
    setup: 'Sit on a bench with your feet flat, holding a dumbbell upright on each knee.',
    movement: 'Lift both heels as high as you can, then lower them slowly.',
    pause: TOP_PAUSE,
    cue: 'Press through your big toes without bouncing.',
  },
  {
    id: 'cable-abduction',
    name: 'Cable side leg raise',
    movementPattern: 'hipStability',
    loadedSports: ['run'],
    equipment: ['cableMachine'],
    isPerSide: true,
    repetitionSec: 2,
    setup: 'Stand side-on to a low pulley, holding the frame, with its cuff on your outer ankle.',
    movement: 'Lift that leg out to the side and slightly back, then lower it slowly.',
    pause: TOP_PAUSE,
    cue: 'Stand tall; do not lean away.',
  },
];

function createLightVariation(lift) {
  const setup = `${lift.setup} Use about half your usual weight.`;
  return createVariation(lift, 'Light', { setup, pause: undefined });
}

// A pause would leave too few repetitions on each side, so these progress by weight instead.
function createHeavyVariation(lift) {
  const setup = `${lift.setup} Use the next size up from your usual weight.`;
  return createVariation(lift, 'Heavy', { setup });
}

export const GYM_EXERCISES = [
  ...LIFTS,
  ...LIFTS.map(createLightVariation),
  ...LIFTS.filter((lift) => !lift.pause).map(createHeavyVariation),
].map((exercise) => ({ ...exercise, pictureId: null }));
