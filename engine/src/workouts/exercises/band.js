// Swim-specific pulls with a light resistance band, anchored at about waist height.

export const BAND_EXERCISES = [
  {
    id: 'band-double-pull',
    name: 'Double-arm band pull',
    repetitionSec: 2,
    cue: 'Hinge forwards, keep your elbows high and press back to your thighs.',
    noBandAlternative:
      'Lie face down and sweep both arms from overhead to your hips, just off the floor.',
    harder: {
      name: 'Double-arm band pull, a step further back',
      cue: 'Add tension, and keep the elbows as high as before.',
    },
  },
  {
    id: 'band-freestyle-pull',
    name: 'Alternating freestyle band pull',
    repetitionSec: 1.5,
    cue: 'Hinge forwards and pull one arm at a time; each arm counts as one.',
    noBandAlternative:
      'Hinge forwards and swim freestyle in the air with a full bottle in each hand.',
    harder: {
      name: 'Freestyle band pull, a step further back',
      cue: 'Add tension and roll your hips with each pull.',
    },
  },
  {
    id: 'band-catch',
    name: 'High-elbow band catch',
    repetitionSec: 3,
    cue: 'Keep the upper arm still and tip your forearm down.',
    noBandAlternative:
      'Hinge with your palms on a table and press down for two seconds, elbows high.',
    harder: {
      name: 'High-elbow band catch with a pause',
      cue: 'Hold the vertical forearm for a second each time.',
    },
  },
  {
    id: 'band-single-pull',
    name: 'Single-arm band pull',
    isPerSide: true,
    repetitionSec: 2,
    cue: 'Watch your hand travel straight back, under your shoulder.',
    noBandAlternative: "Lean on a chair and trace one arm's stroke with a full bottle.",
    harder: {
      name: 'Single-arm band pull on one leg',
      cue: 'Stand on the opposite leg and keep your hips square.',
    },
  },
  {
    id: 'band-finish',
    name: 'Band triceps finish',
    repetitionSec: 1.5,
    cue: 'Pin your elbows to your ribs and push past your hips.',
    noBandAlternative:
      'Hinge forwards and straighten your arms behind you with a full bottle in each hand.',
    harder: {
      name: 'Band triceps finish, a step further back',
      cue: 'Add tension and still straighten the arms fully.',
    },
  },
  {
    id: 'band-row',
    name: 'Band row',
    repetitionSec: 2,
    cue: 'Draw your elbows back and keep your shoulders away from your ears.',
    noBandAlternative: 'Hinge forwards and row a loaded backpack to your ribs.',
    harder: { name: 'Wide band row', cue: 'Row with your elbows just below shoulder height.' },
  },
  {
    id: 'band-pull-apart',
    name: 'Band pull-apart',
    repetitionSec: 2.5,
    cue: 'With straight arms, stretch the band across your chest.',
    noBandAlternative: 'Lie face down with your arms in a T and lift them, thumbs up.',
    harder: {
      name: 'Diagonal band pull-apart',
      cue: 'Pull one hand high and one low, and swap each time.',
    },
  },
  {
    id: 'band-external-rotation',
    name: 'Band outward rotation',
    isPerSide: true,
    repetitionSec: 2,
    cue: 'Keep the elbow at your side and turn your forearm outwards.',
    noBandAlternative: 'Lie on your side and rotate a full bottle upwards, elbow on your ribs.',
    harder: {
      name: 'Raised band outward rotation',
      cue: 'Hold the elbow at shoulder height and rotate upwards.',
    },
  },
  {
    id: 'band-sprint-pull',
    name: 'Fast alternating band pull',
    repetitionSec: 0.75,
    cue: 'Short, quick strokes with a still head; each arm counts as one.',
    noBandAlternative: 'Hinge forwards and swim fast freestyle in the air with empty hands.',
    harder: {
      name: 'Fast band pull, a step further back',
      cue: 'Add tension without losing any stroke rate.',
    },
  },
  {
    id: 'band-power-pull',
    name: 'Explosive double-arm band pull',
    repetitionSec: 1.5,
    cue: 'Snap back to your thighs, then return under control.',
    noBandAlternative: 'Swing a rolled towel from overhead down to your thighs, fast.',
    harder: {
      name: 'Explosive band pull, a step further back',
      cue: 'Add tension and accelerate all the way through.',
    },
  },
];
