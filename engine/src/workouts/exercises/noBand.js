// Swim-specific exercises for an athlete with no band.
import { createVariation, listResistanceVariations } from './variations.js';

const BOTTLE_RESISTANCES = {
  light: { nameSuffix: ', lighter', text: 'a half-full half-litre bottle', equipment: ['bottles'] },
  normal: { text: 'a full half-litre bottle', equipment: ['bottles'] },
  heavy: { nameSuffix: ', heavier', text: 'a full one-litre bottle', equipment: ['largeBottles'] },
};

const PRESS_RESISTANCES = {
  light: { nameSuffix: ', gentle', text: 'gently' },
  normal: { text: 'with about half your strength' },
  heavy: { nameSuffix: ', strong', text: 'until your knees feel lighter' },
};

const describeHinge = (bottleText) =>
  `Hold ${bottleText} in each hand. Bend at the hips with soft knees and a flat back`;

const listBottleExercises = (bottleText) => [
  {
    id: 'bottle-double-pull',
    name: 'Double-arm bottle sweep',
    movementPattern: 'stroke',
    repetitionSec: 2.5,
    setup: `${describeHinge(bottleText)}, arms hanging down.`,
    movement: 'Sweep both straight arms back and up, just past your hips. Lower them slowly.',
    cue: 'Only your arms move; your back stays flat.',
  },
  {
    id: 'bottle-freestyle',
    name: 'Bottle freestyle',
    movementPattern: 'stroke',
    isAlternating: true,
    repetitionSec: 2,
    setup: `${describeHinge(bottleText)}, one arm reaching ahead and the other back by your hip.`,
    movement:
      'Sweep the front hand down and back to your hip as the other swings under you to the front. Each arm counts as one.',
    cue: 'Keep your head still and your back flat.',
  },
  {
    id: 'bottle-single-pull',
    name: 'Single-arm bottle stroke',
    movementPattern: 'stroke',
    isPerSide: true,
    repetitionSec: 2,
    setup: `Bend at the hips with a flat back and one hand on your thigh. Hold ${bottleText} straight ahead in the other.`,
    movement:
      'Point that forearm at the floor, then press the bottle back past your hip. Return the same way.',
    cue: 'Your elbow stays higher than your hand.',
  },
  {
    id: 'bottle-kickback',
    name: 'Bottle triceps finish',
    movementPattern: 'stroke',
    repetitionSec: 2,
    setup: `${describeHinge(bottleText)}, elbows at your ribs and forearms hanging down.`,
    movement: 'Straighten your arms behind you, past your hips. Bend your elbows to return.',
    cue: 'Only your forearms move.',
  },
  {
    id: 'bottle-row',
    name: 'Bent-over bottle row',
    movementPattern: 'pull',
    repetitionSec: 2,
    setup: `${describeHinge(bottleText)}, arms hanging down.`,
    movement: 'Draw your elbows up until the bottles reach your ribs. Lower them slowly.',
    cue: 'Squeeze your shoulder blades together at the top.',
  },
  {
    id: 'bottle-reverse-fly',
    name: 'Bent-over bottle fly',
    movementPattern: 'pull',
    repetitionSec: 2.5,
    setup: `${describeHinge(bottleText)}, arms hanging down.`,
    movement:
      'Raise both arms out to the sides, like wings, to shoulder height. Lower them slowly.',
    cue: 'Keep your elbows slightly bent, and look at the floor.',
  },
  {
    id: 'bottle-external-rotation',
    name: 'Side-lying bottle rotation',
    movementPattern: 'pull',
    isPerSide: true,
    repetitionSec: 2,
    setup: `Lie on your side with ${bottleText} in your top hand, that elbow bent on your ribs and the forearm across your belly.`,
    movement: 'Turn the forearm up until it points at the ceiling. Lower it slowly.',
    cue: 'The elbow stays on your ribs.',
  },
  {
    id: 'bottle-power-pull',
    name: 'Explosive bottle sweep',
    movementPattern: 'fastStroke',
    pictureId: 'bottle-double-pull',
    repetitionSec: 1.5,
    setup: `${describeHinge(bottleText)}, arms hanging down.`,
    movement: 'Drive both straight arms back past your hips, fast. Lower them under control.',
    cue: 'Stop the bottles yourself; do not let them fly.',
  },
];

const listChairExercises = (effortText) => [
  {
    id: 'chair-catch',
    name: 'High-elbow chair press',
    movementPattern: 'stroke',
    equipment: ['chair'],
    repetitionSec: 3,
    setup:
      'Kneel an arm’s length from a chair. Lean forwards and put your palms on the seat, elbows bent and lifted.',
    movement: `Press straight down ${effortText}. Hold for two seconds, then relax.`,
    cue: 'Your elbows stay higher than your hands.',
  },
];

const AIR_FREESTYLE = {
  id: 'air-freestyle',
  name: 'Air freestyle sprint',
  movementPattern: 'fastStroke',
  isAlternating: true,
  repetitionSec: 0.75,
  setup:
    'With empty hands, bend forwards from the hips, one arm reaching ahead and the other back by your hip.',
  movement:
    'Sweep the front hand down and back as the other swings under you to the front, quickly. Each arm counts as one.',
  cue: 'Quick arms, still head.',
};

export const NO_BAND_EXERCISES = [
  ...listResistanceVariations(listBottleExercises, BOTTLE_RESISTANCES),
  ...listResistanceVariations(listChairExercises, PRESS_RESISTANCES),
  createVariation(AIR_FREESTYLE, 'Relaxed', {
    repetitionSec: 1,
    movement: `${AIR_FREESTYLE.movement} Take about one stroke a second.`,
  }),
  AIR_FREESTYLE,
  createVariation(AIR_FREESTYLE, 'Flat-out', {
    repetitionSec: 0.5,
    movement: `${AIR_FREESTYLE.movement} Take about two strokes a second.`,
  }),
];
