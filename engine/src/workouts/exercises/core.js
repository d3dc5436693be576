// Trunk exercises that need only a floor.

export const CORE_EXERCISES = [
  {
    id: 'plank',
    name: 'Front plank',
    loadedSports: ['swim'],
    cue: 'Squeeze your glutes and keep a line from ears to heels.',
    harder: {
      name: 'Long-lever plank',
      cue: 'Walk your elbows ahead of your shoulders; do not sag.',
    },
  },
  {
    id: 'side-plank',
    name: 'Side plank',
    loadedSports: ['swim'],
    isPerSide: true,
    cue: 'Elbow under shoulder, hips high.',
    harder: {
      name: 'Side plank with leg lift',
      cue: 'Raise the top leg without letting your hips drop.',
    },
  },
  {
    id: 'dead-bug',
    name: 'Dead bug',
    loadedSports: [],
    isPerSide: true,
    repetitionSec: 2.5,
    cue: 'On your back, lower one leg at a time with your lower back flat.',
    harder: {
      name: 'Straight-leg dead bug',
      cue: 'Keep the moving leg straight and stop just above the floor.',
    },
  },
  {
    id: 'bird-dog',
    name: 'Bird dog',
    loadedSports: ['swim'],
    isPerSide: true,
    repetitionSec: 2.5,
    cue: 'On all fours, reach an arm and the opposite leg, hips level.',
    harder: {
      name: 'Bird dog with elbow to knee',
      cue: 'Touch elbow to knee under your body between reaches.',
    },
  },
  {
    id: 'hollow-hold',
    name: 'Tucked hollow hold',
    loadedSports: [],
    cue: 'On your back, lift your shoulders and bent knees, ribs down.',
    harder: {
      name: 'Hollow hold',
      cue: 'Straighten your legs only as far as your back stays flat.',
    },
  },
  {
    id: 'flutter-kick',
    name: 'Flutter kicks',
    loadedSports: ['run'],
    cue: 'On your back, kick small and quick from the hips.',
    harder: {
      name: 'Flutter kicks, shoulders lifted',
      cue: 'Lift your shoulder blades and keep your lower back down.',
    },
  },
  {
    id: 'back-extension',
    name: 'Floor back extension',
    loadedSports: [],
    cue: 'Lie face down, arms by your sides, and lift your chest a little.',
    harder: {
      name: 'Back extension with leg lift',
      cue: 'Lift chest and thighs together, eyes on the floor.',
    },
  },
  {
    id: 'curl-up',
    name: 'Curl-up',
    loadedSports: [],
    cue: 'With one knee bent, lift your head and shoulders as one piece.',
    harder: { name: 'Curl-up with a pause', cue: 'Hold the top for a full breath out.' },
  },
  {
    id: 'reverse-crunch',
    name: 'Reverse crunch',
    loadedSports: [],
    cue: 'Curl your hips off the floor without swinging your legs.',
    harder: {
      name: 'Long-leg reverse crunch',
      cue: 'Keep your legs nearly straight and lower them with control.',
    },
  },
  {
    id: 'seated-twist',
    name: 'Seated twist',
    loadedSports: [],
    isPerSide: true,
    repetitionSec: 2,
    cue: 'Lean back a little and turn your ribs, not only your arms.',
    harder: {
      name: 'Seated twist, feet lifted',
      cue: 'Balance with your feet off the floor and your back long.',
    },
  },
];
