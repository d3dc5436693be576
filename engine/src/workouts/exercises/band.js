// Swim-specific pulls with a resistance band.
import { listResistanceVariations } from './variations.js';

const ANCHORED = { equipment: ['band', 'waistAnchor'] };
const ANCHORED_RESISTANCES = {
  light: { ...ANCHORED, nameSuffix: ', less tension', text: 'until it is only just taut' },
  normal: { ...ANCHORED, text: 'until it is taut, then half a step more' },
  heavy: {
    ...ANCHORED,
    nameSuffix: ', more tension',
    text: 'until it is taut, then a full step more',
  },
};

const HELD = { equipment: ['band'] };
const HELD_RESISTANCES = {
  light: { ...HELD, nameSuffix: ', less tension', text: 'a little slack' },
  normal: { ...HELD, text: 'just taut' },
  heavy: { ...HELD, nameSuffix: ', more tension', text: 'folded double and just taut' },
};

const HINGED_SETUP = 'Bend at the hips, back flat and arms straight ahead.';

const describeAnchoring = (tensionText) =>
  `Anchor the band’s middle at waist height and tug to test it. With an end in each hand, walk back ${tensionText}.`;

const listAnchoredExercises = (tensionText) => [
  {
    id: 'band-double-pull',
    name: 'Double-arm band pull',
    movementPattern: 'stroke',
    repetitionSec: 2,
    setup: `${describeAnchoring(tensionText)} ${HINGED_SETUP}`,
    movement:
      'Point both forearms at the floor, then press your hands back to your thighs. Return slowly.',
    cue: 'Your elbows stay higher than your hands.',
  },
  {
    id: 'band-freestyle-pull',
    name: 'Alternating freestyle band pull',
    movementPattern: 'stroke',
    isAlternating: true,
    repetitionSec: 1.5,
    setup: `${describeAnchoring(tensionText)} ${HINGED_SETUP}`,
    movement:
      'Pull one hand under your body to your thigh. As it returns, pull with the other. Each arm counts as one.',
    cue: 'Keep your head still and your elbows high.',
  },
  {
    id: 'band-catch',
    name: 'High-elbow band catch',
    movementPattern: 'stroke',
    repetitionSec: 3,
    setup: `${describeAnchoring(tensionText)} ${HINGED_SETUP}`,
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
    setup: `${describeAnchoring(tensionText)} ${HINGED_SETUP}`,
    movement:
      'Point one forearm at the floor, then press that hand back to your thigh. Return slowly. The other arm stays ahead.',
    cue: 'Your hand travels straight back, under your shoulder.',
  },
  {
    id: 'band-finish',
    name: 'Band triceps finish',
    movementPattern: 'stroke',
    repetitionSec: 1.5,
    setup: `${describeAnchoring(tensionText)} Bend at the hips, back flat, elbows at your ribs and forearms hanging.`,
    movement: 'Straighten your arms behind you, past your hips. Bend your elbows to return.',
    cue: 'Your elbows stay pinned to your ribs.',
  },
  {
    id: 'band-row',
    name: 'Band row',
    movementPattern: 'pull',
    repetitionSec: 2,
    setup: `${describeAnchoring(tensionText)} Stand tall, arms straight.`,
    movement:
      'Draw your elbows back until your hands reach your ribs. Straighten your arms slowly.',
    cue: 'Keep your shoulders away from your ears.',
  },
  {
    id: 'band-sprint-pull',
    name: 'Fast alternating band pull',
    movementPattern: 'fastStroke',
    pictureId: 'band-freestyle-pull',
    isAlternating: true,
    repetitionSec: 0.75,
    setup: `${describeAnchoring(tensionText)} ${HINGED_SETUP}`,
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
    setup: `${describeAnchoring(tensionText)} ${HINGED_SETUP}`,
    movement: 'Drive both hands back to your thighs as fast as you can. Return under control.',
    cue: 'Speed up all the way to your thighs.',
  },
];

const listHeldExercises = (tensionText) => [
  {
    id: 'band-pull-apart',
    name: 'Band pull-apart',
    movementPattern: 'pull',
    repetitionSec: 2.5,
    setup: `Stand with your arms straight ahead, shoulder-width apart. Hold the band between your hands, ${tensionText}.`,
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
    setup: `Stand with your elbows at your sides and forearms pointing ahead. Hold the band between your hands, ${tensionText}.`,
    movement:
      'Keep one hand still and swing the other forearm outwards like a gate. Return slowly.',
    cue: 'The elbow stays against your ribs.',
  },
];

export const BAND_EXERCISES = [
  ...listResistanceVariations(listAnchoredExercises, ANCHORED_RESISTANCES),
  ...listResistanceVariations(listHeldExercises, HELD_RESISTANCES),
];
