// Replaces the exercises that load an injured sport.
import { getExercise, loadsAnySport } from '../exerciseCatalog.js';
import { INJURY_REPLACEMENTS } from '../templates/exerciseBlocks.js';
import { getLoadedLimbs } from './mobilitySteps.js';

function loadsInjuredSport({ exerciseId }, injuredSports) {
  return loadsAnySport(getExercise(exerciseId), injuredSports);
}

export function hasInjuredExercise(entries, injuredSports) {
  if (!injuredSports) return false;
  return entries.some((entry) => loadsInjuredSport(entry, injuredSports));
}

/**
 * Returns template with each main or core entry that loads one of injuredSports swapped for the
 * next unused replacement, or dropped when none is left.
 */
export function replaceInjuredExercises(template, injuredSports) {
  if (!injuredSports) return template;
  const { main, core = [] } = template;
  const usedIds = [...main, ...core].map((entry) => entry.exerciseId);
  const isSafe = (entry) => !loadsInjuredSport(entry, injuredSports);
  const queue = INJURY_REPLACEMENTS.filter(
    (entry) => isSafe(entry) && !usedIds.includes(entry.exerciseId),
  );
  const replaceEntries = (entries) =>
    entries.map((entry) => (isSafe(entry) ? entry : queue.shift())).filter(Boolean);
  const safeMain = replaceEntries(main);
  return {
    ...template,
    main: safeMain,
    core: replaceEntries(core),
    loadedLimbs: getLoadedLimbs(safeMain),
  };
}
