// Bodyweight pushes and pulls.

const PUSH = { movementPattern: 'push' };
const PULL = { movementPattern: 'pull' };

export const UPPER_BODY_EXERCISES = [
  {
    ...PUSH,
    id: 'wall-push-up',
    name: 'Wall push-up',
    equipment: ['wall'],
    setup:
      'Stand a long step from a wall and lean on it, hands at shoulder height and arms straight.',
    movement: 'Bend your elbows until your nose is near the wall, then push away.',
    cue: 'Keep a straight line from head to heels.',
  },
  {
    ...PUSH,
    id: 'push-up',
    name: 'Incline push-up',
    equipment: ['chair', 'wall'],
    setup:
      'Stand a chair against a wall. Put your hands on the seat and walk your feet back until your body is straight.',
    movement: 'Bend your elbows to lower your chest to the seat, then push back up.',
    cue: 'Angle your elbows back, not out to the sides.',
  },
  {
    ...PUSH,
    id: 'floor-push-up',
    name: 'Push-up',
    repetitionSec: 4,
    setup: 'Support yourself on your hands and toes, hands under your shoulders and body straight.',
    movement: 'Bend your elbows to lower your chest almost to the floor, then push back up.',
    cue: 'Your chest and hips move together.',
  },
  {
    ...PUSH,
    id: 'bottle-press',
    name: 'Overhead bottle press',
    equipment: ['bottles'],
    setup: 'Stand tall with a full bottle in each hand, held beside your shoulders.',
    movement: 'Press the bottles overhead until your arms are straight, then lower them slowly.',
    cue: 'Do not arch your back.',
  },
  {
    ...PUSH,
    id: 'pike-push-up',
    name: 'Kneeling pike push-up',
    setup:
      'Kneel on all fours, hips above your knees and hands a little wider than your shoulders.',
    movement:
      'Bend your elbows to lower your forehead just ahead of your hands, then push back up.',
    cue: 'Your hips stay high.',
  },
  {
    ...PUSH,
    id: 'full-pike-push-up',
    name: 'Pike push-up',
    setup: 'From hands and toes, walk your feet in and lift your hips into an upside-down V.',
    movement: 'Bend your elbows to lower the top of your head near the floor, then push back up.',
    cue: 'Your hips stay high.',
  },
  {
    ...PULL,
    id: 'standing-pulldown',
    name: 'Standing pulldown',
    setup: 'Stand tall with your arms overhead in a Y, hands empty.',
    movement: 'Draw your elbows down and back to your ribs, making a W. Reach up again.',
    cue: 'Squeeze your shoulder blades together at the bottom.',
  },
  {
    ...PULL,
    id: 'prone-pulldown',
    name: 'Face-down pulldown',
    setup: 'Lie face down with your arms stretched past your head, hovering just off the floor.',
    movement: 'Draw your elbows to your ribs, making a W. Reach out again without touching down.',
    pause: 'Count to two in the W before you reach out.',
    cue: 'Keep looking at the floor.',
  },
  {
    ...PULL,
    id: 'standing-angel',
    name: 'Standing snow angel',
    repetitionSec: 4,
    setup: 'Stand tall with your arms by your sides and your palms facing forwards.',
    movement: 'Sweep your straight arms out to the sides and overhead, then back down.',
    cue: 'Keep your arms as far back as is comfortable.',
  },
  {
    ...PULL,
    id: 'snow-angel',
    name: 'Reverse snow angel',
    repetitionSec: 4,
    setup: 'Lie face down with your arms by your hips, palms down and hovering just off the floor.',
    movement:
      'Sweep your straight arms out to the sides and past your head, then back to your hips.',
    pause: 'Count to two with them past your head before you sweep back.',
    cue: 'Your hands never touch the floor.',
  },
];
