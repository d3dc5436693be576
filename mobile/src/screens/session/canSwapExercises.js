export function canSwapExercises({ log, status }) {
  return !log && status !== 'skipped';
}
