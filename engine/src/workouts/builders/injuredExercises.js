// Replaces the exercises that load an injured sport.
import { getExercise } from '../exerciseCatalog.js';
import { INJURY_REPLACEMENTS, MOBILITY_REPLACEMENTS } from '../templates/exerciseBlocks.js';

export function loadsInjuredSport({ exerciseId }, injuredSports) {
  return getExercise(exerciseId).loadedSports.some((sport) => injuredSports.includes(sport));
}

/**
 * Returns the mobility, main and core entries of blocks. Each entry that loads an injured sport
 * is swapped for the next unused replacement, or is dropped when none is left.
 */
export function replaceInjuredExercises({ mobility = [], main, core = [] }, injuredSports) {
  const usedIds = [...mobility, ...main, ...core].map((entry) => entry.exerciseId);
  const isSafe = (entry) => !loadsInjuredSport(entry, injuredSports);
  const isAvailable = (entry) => isSafe(entry) && !usedIds.includes(entry.exerciseId);
  const replaceEntries = (entries, queue) =>
    entries.map((entry) => (isSafe(entry) ? entry : queue.shift())).filter(Boolean);

  const exerciseQueue = INJURY_REPLACEMENTS.filter(isAvailable);
  return {
    mobility: replaceEntries(mobility, MOBILITY_REPLACEMENTS.filter(isAvailable)),
    main: replaceEntries(main, exerciseQueue),
    core: replaceEntries(core, exerciseQueue),
  };
}
