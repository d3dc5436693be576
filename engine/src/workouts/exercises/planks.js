// Core exercises that put weight on the arms.

const SIDE_PLANK = { isHold: true, isPerSide: true };
const SIDE_PLANK_SETUP =
  'Lie on your side, propped on your forearm with the elbow under your shoulder';
const ALL_FOURS_SETUP = 'Kneel on all fours, hands under your shoulders and knees under your hips.';

export const PLANK_EXERCISES = [
  {
    id: 'kneeling-plank',
    name: 'Kneeling plank',
    isHold: true,
    setup: 'Lie face down, propped on your forearms with your elbows under your shoulders.',
    movement: 'Leave your knees down, lift your hips into a line from ears to knees, and hold.',
    cue: 'Tighten your stomach and keep breathing.',
  },
  {
    id: 'plank',
    name: 'Front plank',
    isHold: true,
    setup: 'Lie face down on your forearms, elbows under your shoulders and toes tucked under.',
    movement: 'Lift your knees and hips into a straight line from ears to heels, and hold.',
    cue: 'Squeeze your bottom so that your hips do not sag.',
  },
  {
    id: 'long-lever-plank',
    name: 'Long plank',
    isHold: true,
    setup: 'Lie face down on your forearms, elbows a hand’s length ahead of your shoulders.',
    movement: 'Tuck your toes under, lift into a straight line from ears to heels, and hold.',
    cue: 'Come down as soon as your lower back sags.',
  },
  {
    ...SIDE_PLANK,
    id: 'kneeling-side-plank',
    name: 'Kneeling side plank',
    setup: `${SIDE_PLANK_SETUP}, knees bent and feet behind you.`,
    movement: 'Lift your hips into a straight line from head to knees, and hold.',
    cue: 'Push the floor away with your forearm.',
  },
  {
    ...SIDE_PLANK,
    id: 'side-plank',
    name: 'Side plank',
    setup: `${SIDE_PLANK_SETUP}, legs straight and one foot on the other.`,
    movement: 'Lift your hips into a straight line from head to feet, and hold.',
    cue: 'Keep your hips high and pushed forwards.',
  },
  {
    ...SIDE_PLANK,
    id: 'side-plank-leg-lift',
    name: 'Side plank with leg lift',
    setup: `${SIDE_PLANK_SETUP}, legs straight and one foot on the other.`,
    movement: 'Lift your hips into a straight line, raise the top leg until it is level, and hold.',
    cue: 'Do not let your hips drop as the leg rises.',
  },
  {
    id: 'kneeling-leg-reach',
    name: 'All-fours leg reach',
    isPerSide: true,
    repetitionSec: 2.5,
    setup: ALL_FOURS_SETUP,
    movement: 'Stretch one leg straight behind you, level with your back. Put the knee down again.',
    cue: 'Keep your hips level.',
  },
  {
    id: 'bird-dog',
    name: 'Bird dog',
    isPerSide: true,
    repetitionSec: 2.5,
    setup: ALL_FOURS_SETUP,
    movement:
      'Reach one arm ahead and the opposite leg behind, level with your back. Put them down again.',
    cue: 'Keep your hips level.',
  },
  {
    id: 'bird-dog-crunch',
    name: 'Bird dog with elbow to knee',
    isPerSide: true,
    repetitionSec: 2.5,
    setup: `${ALL_FOURS_SETUP} Reach one arm ahead and the opposite leg behind.`,
    movement:
      'Bring that elbow and knee together under your body, then reach out again without touching down.',
    cue: 'Move slowly enough not to wobble.',
  },
];
