// Display text for the engine's enumerations.

export const SPORT_LABELS = {
  swim: 'Swim',
  bike: 'Bike',
  run: 'Run',
  strength: 'Strength',
  dryland: 'Dryland',
  brick: 'Brick',
};

/** One workout of each sport, as it is named within a sentence. */
export const WORKOUT_NOUNS = {
  swim: 'swim',
  bike: 'ride',
  run: 'run',
  strength: 'strength workout',
  dryland: 'dryland workout',
  brick: 'brick',
};

export const GOAL_LABELS = {
  sprint: 'Sprint',
  olympic: 'Olympic',
  half: '70.3',
  full: 'Full',
  fitness: 'Fitness',
  custom: 'Custom',
};

export const UNIT_LABELS = { km: 'Kilometres', mi: 'Miles', m: 'Metres', yd: 'Yards' };

export const THRESHOLD_LABELS = {
  cssSecPer100m: 'Swim CSS',
  ftpW: 'Cycling FTP',
  runThresholdSecPerKm: 'Run threshold pace',
  thresholdHr: 'Threshold heart rate',
};

export const FEEL_LABELS = { 1: 'Very easy', 2: 'Easy', 3: 'Moderate', 4: 'Hard', 5: 'Very hard' };

/** The label and palette key of each phase. */
export const PHASE_BADGES = {
  base: { label: 'Base', color: 'swim' },
  build: { label: 'Build', color: 'warning' },
  peak: { label: 'Peak', color: 'brand' },
  taper: { label: 'Taper', color: 'strength' },
  recovery: { label: 'Recovery', color: 'success' },
};

/** Returns the options of a ChoiceField for values, labelled from labels. */
export function createOptions(values, labels) {
  return values.map((value) => ({ value, label: labels[value] }));
}
