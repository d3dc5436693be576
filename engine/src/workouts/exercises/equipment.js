// What exercises use, in the order in which it is listed for the athlete. `requires` is the field
// of `profile.equipment` that provides it; the others are assumed to be in any home.

export const EXERCISE_EQUIPMENT = {
  band: { text: 'a light resistance band', requires: 'band' },
  waistAnchor: {
    text: 'a firm anchor for it at waist height (a post, railing or door anchor)',
    requires: 'band',
  },
  dumbbells: { text: 'dumbbells', requires: 'gym' },
  bench: { text: 'a bench', requires: 'gym' },
  box: { text: 'a knee-high box', requires: 'gym' },
  cableMachine: { text: 'a cable machine', requires: 'gym' },
  legPress: { text: 'a leg-press machine', requires: 'gym' },
  bottles: { text: 'two half-litre water bottles' },
  largeBottles: { text: 'two one-litre water bottles' },
  chair: { text: 'a sturdy chair that cannot slide' },
  stair: { text: 'a stair or firm step' },
  wall: { text: 'a wall' },
};
