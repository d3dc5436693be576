// A movement is an exercise with its easier and harder variations. Its id is that exercise's, and
// is what templates and swaps name.

function defineMovement(easierId, id, harderId) {
  return { id, variationIds: [easierId, id, harderId] };
}

function defineResistedMovement(id) {
  return defineMovement(`light-${id}`, id, `heavy-${id}`);
}

function definePausedLift(id) {
  return defineMovement(`light-${id}`, id, `paused-${id}`);
}

/** The movement that replaces each band movement when there is no band. */
export const NO_BAND_MOVEMENT_IDS = {
  'band-double-pull': 'bottle-double-pull',
  'band-freestyle-pull': 'bottle-freestyle',
  'band-catch': 'chair-catch',
  'band-single-pull': 'bottle-single-pull',
  'band-finish': 'bottle-kickback',
  'band-row': 'bottle-row',
  'band-pull-apart': 'bottle-reverse-fly',
  'band-external-rotation': 'bottle-external-rotation',
  'band-sprint-pull': 'air-freestyle',
  'band-power-pull': 'bottle-power-pull',
};

export const MOVEMENTS = [
  defineMovement('sit-to-stand', 'squat', 'paused-squat'),
  defineMovement('squat', 'chair-squat', 'single-leg-chair-squat'),
  defineMovement('high-wall-sit', 'wall-sit', 'tiptoe-wall-sit'),
  defineMovement('supported-split-squat', 'split-squat', 'raised-split-squat'),
  defineMovement('supported-split-squat', 'reverse-lunge', 'lunge-knee-drive'),
  defineMovement('supported-step-up', 'stair-step-up', 'step-up-knee-drive'),
  defineMovement('low-glute-bridge', 'glute-bridge', 'single-leg-bridge'),
  defineMovement('hip-hinge', 'single-leg-hinge', 'hinge-knee-drive'),
  defineMovement('glute-bridge', 'hamstring-walkout', 'paused-hamstring-walkout'),
  defineMovement('chair-calf-raise', 'calf-raise', 'single-leg-calf-raise'),
  defineMovement('chair-calf-raise', 'bent-knee-calf-raise', 'single-leg-bent-knee-calf-raise'),
  defineMovement('standing-leg-raise', 'side-leg-raise', 'paused-side-leg-raise'),
  defineMovement('small-clamshell', 'clamshell', 'paused-clamshell'),
  defineMovement('wall-push-up', 'push-up', 'floor-push-up'),
  defineMovement('bottle-press', 'pike-push-up', 'full-pike-push-up'),
  defineMovement('standing-pulldown', 'prone-pulldown', 'paused-prone-pulldown'),
  defineMovement('standing-angel', 'snow-angel', 'paused-snow-angel'),

  defineMovement('kneeling-plank', 'plank', 'long-lever-plank'),
  defineMovement('kneeling-side-plank', 'side-plank', 'side-plank-leg-lift'),
  defineMovement('kneeling-leg-reach', 'bird-dog', 'bird-dog-crunch'),
  defineMovement('heel-slide', 'dead-bug', 'straight-leg-dead-bug'),
  defineMovement('tabletop-hold', 'hollow-hold', 'straight-leg-hollow-hold'),
  defineMovement('high-flutter-kick', 'flutter-kick', 'lifted-flutter-kick'),
  defineMovement('low-back-extension', 'back-extension', 'paused-back-extension'),
  defineMovement('head-lift', 'curl-up', 'paused-curl-up'),
  defineMovement('knee-tuck', 'reverse-crunch', 'paused-reverse-crunch'),
  defineMovement('upright-twist', 'seated-twist', 'balanced-twist'),

  ...Object.entries(NO_BAND_MOVEMENT_IDS)
    .flat()
    .filter((id) => id !== 'air-freestyle')
    .map(defineResistedMovement),
  defineMovement('relaxed-air-freestyle', 'air-freestyle', 'flat-out-air-freestyle'),

  ...['dumbbell-lunge', 'box-step-up'].map(defineResistedMovement),
  ...[
    'goblet-squat',
    'leg-press',
    'romanian-deadlift',
    'hip-thrust',
    'bench-press',
    'overhead-press',
    'lat-pulldown',
    'cable-row',
    'straight-arm-pulldown',
    'weighted-calf-raise',
    'seated-calf-raise',
    'cable-abduction',
  ].map(definePausedLift),
];
