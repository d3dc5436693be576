// Bodyweight exercises for the thighs.
import { LOW_PAUSE } from './variations.js';

const SQUAT = { movementPattern: 'squat' };
const LUNGE = { movementPattern: 'lunge', isPerSide: true };
const WALL_SIT = {
  ...SQUAT,
  equipment: ['wall'],
  isHold: true,
  setup: 'Lean your back on a wall, with your feet hip-width apart and a step away from it.',
  cue: 'Keep your back flat on the wall and your hands off your legs.',
};
const STEP_UP = { ...LUNGE, equipment: ['stair'], repetitionSec: 2.5 };

export const SQUAT_AND_LUNGE_EXERCISES = [
  {
    ...SQUAT,
    id: 'sit-to-stand',
    name: 'Sit to stand',
    equipment: ['chair'],
    setup: 'Sit on the front of a chair, feet flat and hip-width apart, arms straight ahead.',
    movement: 'Lean forwards and stand up, then sit down slowly.',
    cue: 'Push through your whole foot; do not drop on to the seat.',
  },
  {
    ...SQUAT,
    id: 'squat',
    name: 'Bodyweight squat',
    setup: 'Stand with your feet shoulder-width apart and your toes turned slightly out.',
    movement:
      'Reach your arms ahead and sit back and down until your thighs are nearly level. Stand up.',
    pause: LOW_PAUSE,
    cue: 'Your knees follow your toes, and your heels stay down.',
  },
  {
    ...SQUAT,
    id: 'chair-squat',
    name: 'Staggered chair squat',
    equipment: ['chair'],
    isPerSide: true,
    setup: 'Stand with a chair just behind you. Put one foot a step ahead, resting on its heel.',
    movement: 'Sit back until you touch the seat, then stand up using the back leg.',
    cue: 'The front foot is only there for balance.',
  },
  {
    ...SQUAT,
    id: 'single-leg-chair-squat',
    name: 'Single-leg chair squat',
    equipment: ['chair'],
    isPerSide: true,
    setup:
      'Stand on one leg with a chair just behind you, your other leg and both arms held ahead.',
    movement: 'Sit back slowly on to the seat, then stand up on the same leg.',
    cue: 'Do not let your knee fall inwards.',
  },
  {
    ...WALL_SIT,
    id: 'high-wall-sit',
    name: 'High wall sit',
    movement: 'Slide down about halfway to sitting, and hold.',
  },
  {
    ...WALL_SIT,
    id: 'wall-sit',
    name: 'Wall sit',
    movement: 'Slide down until your thighs are nearly level, knees above your ankles, and hold.',
  },
  {
    ...WALL_SIT,
    id: 'tiptoe-wall-sit',
    name: 'Wall sit with heels lifted',
    movement: 'Slide down until your thighs are level, lift both heels, and hold.',
  },
  {
    ...LUNGE,
    id: 'supported-split-squat',
    name: 'Supported split squat',
    equipment: ['wall'],
    setup: 'Face a wall in a long stride, back heel lifted, with your hands on the wall.',
    movement: 'Bend both knees to lower yourself halfway to the floor, then push back up.',
    cue: 'Go straight down, not forwards.',
  },
  {
    ...LUNGE,
    id: 'split-squat',
    name: 'Split squat',
    setup: 'Stand in a long stride, back heel lifted and hands on your hips.',
    movement:
      'Lower the back knee almost to the floor, then push back up. Your feet stay in place.',
    cue: 'Go straight down, not forwards.',
  },
  {
    ...LUNGE,
    id: 'raised-split-squat',
    name: 'Split squat, back foot on a chair',
    equipment: ['chair'],
    setup:
      'Stand a long step in front of a chair and rest the top of one foot on the seat behind you.',
    movement: 'Bend the front knee until that thigh is nearly level, then push back up.',
    cue: 'Keep most of your weight on the front leg.',
  },
  {
    ...LUNGE,
    id: 'reverse-lunge',
    name: 'Reverse lunge',
    setup: 'Stand tall with your feet hip-width apart and your hands on your hips.',
    movement: 'Take a long step back and lower that knee almost to the floor. Step up to standing.',
    cue: 'Push through the front heel.',
  },
  {
    ...LUNGE,
    id: 'lunge-knee-drive',
    name: 'Reverse lunge to knee drive',
    setup: 'Take a long step back and lower that knee almost to the floor.',
    movement:
      'Stand up on the front leg and swing the back knee up to hip height. Step straight back into the lunge.',
    cue: 'Balance for a moment at the top.',
  },
  {
    ...STEP_UP,
    id: 'supported-step-up',
    name: 'Supported step-up',
    equipment: ['stair', 'wall'],
    setup: 'Put one whole foot on the bottom stair, and a hand on the wall or banister.',
    movement: 'Step up until that leg is straight, then lower the other foot back to the floor.',
    cue: 'Use your hand as much as you need.',
  },
  {
    ...STEP_UP,
    id: 'stair-step-up',
    name: 'Stair step-up',
    setup: 'Face the bottom stair and put one whole foot on it.',
    movement: 'Step up until that leg is straight, then lower the other foot back to the floor.',
    cue: 'Let the top leg do the work, and land quietly.',
  },
  {
    ...STEP_UP,
    id: 'step-up-knee-drive',
    name: 'Step-up with knee drive',
    setup: 'Face the bottom stair and put one whole foot on it.',
    movement: 'Step up and swing the other knee to hip height, then lower that foot to the floor.',
    cue: 'Do not push off with the lower foot.',
  },
];
