// Warm-up movements. They do not progress, so they have no harder variation.

export const MOBILITY_EXERCISES = [
  {
    id: 'arm-circles',
    name: 'Arm circles',
    loadedSports: ['swim'],
    cue: 'Start small, grow the circles, and reverse halfway.',
  },
  {
    id: 'wall-slide',
    name: 'Wall slide',
    loadedSports: ['swim'],
    cue: 'Slide your forearms up a wall without shrugging.',
  },
  {
    id: 'open-book',
    name: 'Open book',
    loadedSports: ['swim'],
    isPerSide: true,
    cue: 'Lie on your side, knees bent, and sweep the top arm open.',
  },
  {
    id: 'thread-the-needle',
    name: 'Thread the needle',
    loadedSports: ['swim'],
    isPerSide: true,
    cue: 'On all fours, reach one arm under your chest, then to the ceiling.',
  },
  {
    id: 'shoulder-blade-push-up',
    name: 'Shoulder-blade push-up',
    loadedSports: ['swim'],
    cue: 'On all fours with straight arms, squeeze and spread your shoulder blades.',
  },
  {
    id: 'cat-cow',
    name: 'Cat-cow',
    loadedSports: [],
    cue: 'On all fours, round and arch your back with your breath.',
  },
  {
    id: 'leg-swing',
    name: 'Leg swings',
    loadedSports: ['run'],
    isPerSide: true,
    cue: 'Hold a wall and swing a loose leg forwards and back.',
  },
  {
    id: 'hip-circle',
    name: 'Hip circles',
    loadedSports: ['bike', 'run'],
    isPerSide: true,
    cue: 'Lift one knee and draw a slow, wide circle with it.',
  },
  {
    id: 'ankle-rock',
    name: 'Ankle rocks',
    loadedSports: ['run'],
    isPerSide: true,
    cue: 'Half kneeling, ease your knee over your toes with the heel down.',
  },
  {
    id: 'lunge-and-reach',
    name: 'Lunge and reach',
    loadedSports: ['swim', 'bike', 'run'],
    isPerSide: true,
    cue: 'Step long, sink your hips and reach overhead.',
  },
  {
    id: 'pelvic-tilt',
    name: 'Pelvic tilts',
    loadedSports: [],
    cue: 'Lie on your back and gently flatten, then release, your lower back.',
  },
  {
    id: 'knee-roll',
    name: 'Knee rolls',
    loadedSports: [],
    cue: 'Lie on your back and let your bent knees sway from side to side.',
  },
  {
    id: 'trunk-turn',
    name: 'Seated trunk turns',
    loadedSports: [],
    cue: 'Sit tall with crossed arms and turn slowly each way.',
  },
  {
    id: 'belly-breathing',
    name: 'Belly breathing',
    loadedSports: [],
    cue: 'Breathe into your lower ribs, and take twice as long to breathe out.',
  },
];
