// Core exercises that are done lying or sitting.
import { TOP_PAUSE } from './variations.js';

const BACK_SETUP = 'Lie on your back with your knees bent and feet flat';
const TABLETOP_SETUP =
  'Lie on your back, arms by your sides, with your knees above your hips and your shins level.';
const SINGLE_LEG = { isPerSide: true, repetitionSec: 2.5 };
const FLUTTER_KICK = {
  loadedSports: ['run'],
  isHold: true,
  movement: 'Kick your straight legs past each other, small and quick, until the time is up.',
  cue: 'Keep your lower back pressed to the floor.',
};
const TWIST = {
  isPerSide: true,
  repetitionSec: 2,
  movement: 'Turn your chest until your arms point to one side, then come back to the middle.',
  cue: 'Keep your back long, and turn from your ribs.',
};

export const CORE_EXERCISES = [
  {
    ...SINGLE_LEG,
    id: 'heel-slide',
    name: 'Heel slide',
    setup: `${BACK_SETUP}, arms by your sides.`,
    movement: 'Slide one heel along the floor until the leg is straight, then slide it back.',
    cue: 'Tighten your stomach so that your back does not arch.',
  },
  {
    ...SINGLE_LEG,
    id: 'dead-bug',
    name: 'Dead bug',
    setup: TABLETOP_SETUP,
    movement: 'Keeping the knee bent, lower one heel to tap the floor. Bring it back up.',
    cue: 'Keep your lower back pressed to the floor.',
  },
  {
    ...SINGLE_LEG,
    id: 'straight-leg-dead-bug',
    name: 'Straight-leg dead bug',
    setup: TABLETOP_SETUP,
    movement: 'Straighten one leg until it hovers just above the floor. Bring it back up.',
    cue: 'Stop lowering before your back arches.',
  },
  {
    id: 'tabletop-hold',
    name: 'Tabletop hold',
    isHold: true,
    setup: `${BACK_SETUP}, arms by your sides.`,
    movement:
      'Lift your knees above your hips with your shins level, and hold. Your head stays down.',
    cue: 'Keep your lower back pressed to the floor.',
  },
  {
    id: 'hollow-hold',
    name: 'Tucked hollow hold',
    isHold: true,
    setup: TABLETOP_SETUP,
    movement: 'Lift your head, shoulders and arms off the floor, reach past your hips, and hold.',
    cue: 'Keep your lower back pressed to the floor.',
  },
  {
    id: 'straight-leg-hollow-hold',
    name: 'Hollow hold',
    isHold: true,
    setup: 'Lie on your back with your legs straight and your arms by your sides.',
    movement: 'Lift your head, shoulders, arms and straight legs into a shallow dish, and hold.',
    cue: 'Raise your legs higher if your lower back lifts.',
  },
  {
    ...FLUTTER_KICK,
    id: 'high-flutter-kick',
    name: 'High flutter kicks',
    setup:
      'Lie on your back, hands under your hips, with your legs pointing almost at the ceiling.',
  },
  {
    ...FLUTTER_KICK,
    id: 'flutter-kick',
    name: 'Flutter kicks',
    setup:
      'Lie on your back, hands under your hips, and lift your straight legs until your heels are as high as a low table.',
  },
  {
    ...FLUTTER_KICK,
    id: 'lifted-flutter-kick',
    name: 'Flutter kicks, shoulders lifted',
    setup: 'Lie on your back and lift your head, shoulders, arms and heels just off the floor.',
  },
  {
    id: 'low-back-extension',
    name: 'Face-down shoulder lift',
    setup: 'Lie face down with your arms by your sides and your forehead on the floor.',
    movement: 'Lift only your forehead and shoulders just clear of the floor. Lower them slowly.',
    cue: 'Keep looking at the floor.',
  },
  {
    id: 'back-extension',
    name: 'Floor back extension',
    setup: 'Lie face down with your arms by your sides and your forehead on the floor.',
    movement: 'Lift your head and chest off the floor, leaving your feet down. Lower slowly.',
    pause: TOP_PAUSE,
    cue: 'Keep looking at the floor.',
  },
  {
    id: 'head-lift',
    name: 'Small curl-up',
    setup: `${BACK_SETUP}, hands on your thighs.`,
    movement:
      'Breathe out, lift only your head and slide your hands a little up your thighs. Lower.',
    cue: 'Tighten your stomach before your head moves.',
  },
  {
    id: 'curl-up',
    name: 'Curl-up',
    setup:
      'Lie on your back with one knee bent, the other leg straight and your hands on your chest.',
    movement: 'Lift your head and shoulder blades off the floor as one piece. Lower slowly.',
    pause: TOP_PAUSE,
    cue: 'Look at the ceiling; do not poke your chin forwards.',
  },
  {
    id: 'knee-tuck',
    name: 'Lying knee tuck',
    setup: `${BACK_SETUP}, arms by your sides.`,
    movement:
      'Lift both knees towards your chest, then lower your feet slowly. Your hips stay down.',
    cue: 'Do not let your back arch as your feet come down.',
  },
  {
    id: 'reverse-crunch',
    name: 'Reverse crunch',
    setup: TABLETOP_SETUP,
    movement: 'Curl your knees towards your chest until your hips leave the floor. Lower slowly.',
    pause: TOP_PAUSE,
    cue: 'Lift with your stomach; do not swing your legs.',
  },
  {
    ...TWIST,
    id: 'upright-twist',
    name: 'Upright seated twist',
    setup:
      'Sit tall on the floor, knees bent and feet flat, with your arms ahead and hands together.',
  },
  {
    ...TWIST,
    id: 'seated-twist',
    name: 'Seated twist',
    setup:
      'Sit on the floor, knees bent and feet flat. Lean back a little, arms ahead and hands together.',
  },
  {
    ...TWIST,
    id: 'balanced-twist',
    name: 'Seated twist, feet lifted',
    setup:
      'Sit on the floor with your knees bent. Lean back and lift your feet, arms ahead and hands together.',
  },
];
