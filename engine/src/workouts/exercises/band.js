// Swim-specific pulls with a resistance band.
import { addResistanceVariations } from './variations.js';

const ANCHOR_SETUP =
  'Loop the middle of the band round a post or firm railing at waist height, and tug it to check that it holds.';
const HINGED_SETUP = `${ANCHOR_SETUP} Face it with an end in each hand, and bend forwards from the hips with a flat back and your arms straight ahead.`;

const ANCHORED_RESISTANCES = {
  light: { nameSuffix: ', less tension', sentence: 'Stand where the band is only just taut.' },
  normal: { sentence: 'Stand half a step back from where the band becomes taut.' },
  heavy: {
    nameSuffix: ', more tension',
    sentence: 'Stand a full step back from where the band becomes taut.',
  },
};

const HELD_RESISTANCES = {
  light: { nameSuffix: ', less tension', sentence: 'Leave the band a little slack.' },
  normal: { sentence: 'Shorten the band until it is just taut.' },
  heavy: { nameSuffix: ', more tension', sentence: 'Use the band folded double, just taut.' },
};

const ANCHORED_EXERCISES = [
  {
    id: 'band-double-pull',
    name: 'Double-arm band pull',
    movementPattern: 'stroke',
    repetitionSec: 2,
    setup: HINGED_SETUP,
    movement:
      'Tip both forearms down, then press your hands back to your thighs. Let them return slowly.',
    cue: 'Your elbows stay higher than your hands.',
  },
  {
    id: 'band-freestyle-pull',
    name: 'Alternating freestyle band pull',
    movementPattern: 'stroke',
    repetitionSec: 1.5,
    setup: HINGED_SETUP,
    movement:
      'Pull one hand under your body to your thigh. As it returns, pull with the other. Each arm counts as one.',
    cue: 'Keep your head still and your elbows high.',
  },
  {
    id: 'band-catch',
    name: 'High-elbow band catch',
    movementPattern: 'stroke',
    repetitionSec: 3,
    setup: HINGED_SETUP,
    movement:
      'Bend only your elbows, until your fingers point at the floor. Straighten them again.',
    cue: 'Your upper arms stay beside your ears.',
  },
  {
    id: 'band-single-pull',
    name: 'Single-arm band pull',
    movementPattern: 'stroke',
    isPerSide: true,
    repetitionSec: 2,
    setup: `${ANCHOR_SETUP} Face it with both ends in one hand, and bend forwards with that arm straight ahead and the other hand on your thigh.`,
    movement: 'Tip your forearm down and press the hand back to your thigh. Let it return slowly.',
    cue: 'Your hand travels straight back, under your shoulder.',
  },
  {
    id: 'band-finish',
    name: 'Band triceps finish',
    movementPattern: 'stroke',
    repetitionSec: 1.5,
    setup: `${ANCHOR_SETUP} Face it with an end in each hand, and bend forwards with your elbows at your ribs and your forearms hanging down.`,
    movement: 'Straighten your arms behind you, past your hips. Bend your elbows to return.',
    cue: 'Your elbows stay pinned to your ribs.',
  },
  {
    id: 'band-row',
    name: 'Band row',
    movementPattern: 'pull',
    repetitionSec: 2,
    setup: `${ANCHOR_SETUP} Stand tall facing it, with an end in each hand and your arms straight.`,
    movement:
      'Draw your elbows back until your hands reach your ribs. Straighten your arms slowly.',
    cue: 'Keep your shoulders away from your ears.',
  },
  {
    id: 'band-sprint-pull',
    name: 'Fast alternating band pull',
    movementPattern: 'fastStroke',
    pictureId: 'band-freestyle-pull',
    repetitionSec: 0.75,
    setup: HINGED_SETUP,
    movement:
      'Pull one hand to your thigh as the other returns, as quickly as you can stay tidy. Each arm counts as one.',
    cue: 'Quick arms, still head.',
  },
  {
    id: 'band-power-pull',
    name: 'Explosive double-arm band pull',
    movementPattern: 'fastStroke',
    pictureId: 'band-double-pull',
    repetitionSec: 1.5,
    setup: HINGED_SETUP,
    movement: 'Drive both hands back to your thighs as fast as you can. Return under control.',
    cue: 'Speed up all the way to your thighs.',
  },
];

const HELD_EXERCISES = [
  {
    id: 'band-pull-apart',
    name: 'Band pull-apart',
    movementPattern: 'pull',
    repetitionSec: 2.5,
    setup:
      'Stand holding the band in front of your chest, arms straight and hands shoulder-width apart.',
    movement:
      'Open your straight arms out to the sides until the band meets your chest. Return slowly.',
    cue: 'Squeeze your shoulder blades together.',
  },
  {
    id: 'band-external-rotation',
    name: 'Band outward rotation',
    movementPattern: 'pull',
    isPerSide: true,
    repetitionSec: 2,
    setup:
      'Stand holding the band between your hands in front of your waist, elbows bent and at your sides.',
    movement:
      'Keep one hand still and swing the other forearm outwards like a gate. Return slowly.',
    cue: 'The elbow stays against your ribs.',
  },
];

export const BAND_EXERCISES = [
  ...ANCHORED_EXERCISES.flatMap((entry) =>
    addResistanceVariations({ ...entry, equipment: ['band', 'waistAnchor'] }, ANCHORED_RESISTANCES),
  ),
  ...HELD_EXERCISES.flatMap((entry) =>
    addResistanceVariations({ ...entry, equipment: ['band'] }, HELD_RESISTANCES),
  ),
];
