// The retired exercises that a snapshot without exerciseLevel can name. Frozen.
import { findExercise } from '../exerciseCatalog.js';

export const HARDER_ID_SUFFIX = '-harder';

const RETIRED_MOBILITY = {
  'open-book': { name: 'Open book', loadedSports: ['swim'], isPerSide: true },
  'thread-the-needle': { name: 'Thread the needle', loadedSports: ['swim'], isPerSide: true },
  'shoulder-blade-push-up': { name: 'Shoulder-blade push-up', loadedSports: ['swim'] },
  'hip-circle': { name: 'Hip circles', loadedSports: ['bike', 'run'], isPerSide: true },
  'knee-roll': { name: 'Knee rolls', loadedSports: [] },
  'trunk-turn': { name: 'Seated trunk turns', loadedSports: [] },
};

/** By the id of the exercise whose other fields the variation shares. */
const HARDER_VARIATION_NAMES = {
  plank: 'Long-lever plank',
  'side-plank': 'Side plank with leg lift',
  'dead-bug': 'Straight-leg dead bug',
  'bird-dog': 'Bird dog with elbow to knee',
  'hollow-hold': 'Hollow hold',
  'flutter-kick': 'Flutter kicks, shoulders lifted',
  'back-extension': 'Back extension with leg lift',
  'curl-up': 'Curl-up with a pause',
  'reverse-crunch': 'Long-leg reverse crunch',
  'seated-twist': 'Seated twist, feet lifted',
  'band-double-pull': 'Double-arm band pull, a step further back',
  'band-freestyle-pull': 'Freestyle band pull, a step further back',
  'band-catch': 'High-elbow band catch with a pause',
  'band-single-pull': 'Single-arm band pull on one leg',
  'band-finish': 'Band triceps finish, a step further back',
  'band-row': 'Wide band row',
  'band-pull-apart': 'Diagonal band pull-apart',
  'band-external-rotation': 'Raised band outward rotation',
  'band-sprint-pull': 'Fast band pull, a step further back',
  'band-power-pull': 'Explosive band pull, a step further back',
  squat: 'One-and-a-half squat',
  'chair-squat': 'Single-leg chair squat',
  'wall-sit': 'Wall sit with heels lifted',
  'glute-bridge': 'Marching glute bridge',
  'single-leg-hinge': 'Single-leg hinge to knee drive',
  'hamstring-walkout': 'Long hamstring walkout',
  'reverse-lunge': 'Reverse lunge to knee drive',
  'split-squat': 'Split squat, back foot on a chair',
  'stair-step-up': 'Two-stair step-up',
  'push-up': 'Push-up',
  'pike-push-up': 'Pike push-up',
  'prone-pulldown': 'Face-down towel pulldown',
  'snow-angel': 'Reverse snow angel with bottles',
  'calf-raise': 'Calf raise, lowering on one leg',
  'bent-knee-calf-raise': 'Bent-knee calf raise on a stair',
  'side-leg-raise': 'Side-lying leg circles',
  clamshell: 'Clamshell with feet lifted',
  'goblet-squat': 'Two-dumbbell front squat',
  'leg-press': 'Paused leg press',
  'romanian-deadlift': 'Barbell Romanian deadlift',
  'hip-thrust': 'Paused barbell hip thrust',
  'dumbbell-lunge': 'Bulgarian split squat',
  'box-step-up': 'Dumbbell step-up with knee drive',
  'bench-press': 'Incline dumbbell press with a pause',
  'overhead-press': 'Standing dumbbell press',
  'lat-pulldown': 'Pull-up, assisted if needed',
  'cable-row': 'Inverted row',
  'straight-arm-pulldown': 'Hinged straight-arm pulldown',
  'weighted-calf-raise': 'Weighted calf raise, lowering on one leg',
  'seated-calf-raise': 'Paused seated calf raise',
  'cable-abduction': 'Cable side leg raise, hands free',
};

/** Returns `{ name, movementPattern, loadedSports, isPerSide }`, retired or not. */
export function getLegacyExercise(exerciseId) {
  if (exerciseId.endsWith(HARDER_ID_SUFFIX)) {
    const baseId = exerciseId.slice(0, -HARDER_ID_SUFFIX.length);
    return { ...findExercise(baseId), name: HARDER_VARIATION_NAMES[baseId] };
  }
  return (
    findExercise(exerciseId) ?? { movementPattern: 'mobility', ...RETIRED_MOBILITY[exerciseId] }
  );
}
