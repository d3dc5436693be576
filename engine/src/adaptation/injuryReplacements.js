// Gives the minutes of a moderately injured sport to a sport with no injury, on the same day.
import { MAX_DURATIONS_MIN } from '../rules/durations.js';
import { getDayEquipment } from '../schedule/dayAvailability.js';
import { getPlannedSport } from '../schedule/lookup.js';
import { isRideOrRun, isSameSport } from '../schedule/placementConflict.js';
import { getTemplate } from '../workouts/catalog.js';
import { createEasyDryland, createEasyPrescription, splitBrick } from '../workouts/replacements.js';
import { getSubstitution } from '../workouts/substitution.js';
import { getWorkout } from '../workouts/workoutCache.js';
import {
  addReason,
  describeDurationChange,
  getFullDurationMin,
  removeDraft,
  setPrescription,
  updatePrescription,
} from './drafts.js';
import { findUnbrokenLimit } from './progression/unbrokenLimits.js';
import { createFinishedDraft, listFinishedLogs } from './stages/logs.js';

const SESSION_NOUNS = { bike: 'ride', swim: 'swim', dryland: 'dryland session' };

export function describeInjuries(sports) {
  return `your ${sports.join(' and ')} ${sports.length > 1 ? 'niggles' : 'niggle'}`;
}

function describeShortfall(plannedMin, durationMin) {
  const shortfallMin = plannedMin - durationMin;
  return shortfallMin > 0 ? `, ${shortfallMin} min short of the planned ${plannedMin}` : '';
}

/** Sets draft's prescription, with a reason that names the injured sports and any lost minutes. */
export function changeSession(draft, prescription, { change, sports, isLong = false }) {
  const shortfall = describeShortfall(draft.prescription.durationMin, prescription.durationMin);
  const text = `${change} because of ${describeInjuries(sports)}${shortfall}`;
  return addReason({ ...setPrescription(draft, prescription), isLong }, 'injury', text);
}

/** Returns `{ sport, maxDurationMin }` for the ride, and then the swim or dryland, that can replace. */
function listReplacementSports(severities, equipment) {
  const ride = getSubstitution('bike', equipment);
  const swim = getSubstitution('swim', equipment);
  const maxSwimMin = Math.min(swim.maxDurationMin, MAX_DURATIONS_MIN.swim);
  return [
    ...(!severities.bike && ride.sport === 'bike' ? [ride] : []),
    ...(severities.swim ? [] : [{ sport: swim.sport, maxDurationMin: maxSwimMin }]),
  ];
}

/** A beginner gets the easy version of weekSwim, and no step longer than those completed. */
function fitSwimToAbility(prescription, weekSwim, day) {
  const template = weekSwim && getTemplate(weekSwim.templateId);
  const isForBeginner = template?.audience === 'beginner' && template.equipment.includes('pool');
  const swim = isForBeginner
    ? { ...prescription, templateId: template.easyTemplateId }
    : prescription;
  const options = { isGrowthPaused: true, isUnplanned: true };
  return { ...swim, ...findUnbrokenLimit(day.getHistory('swim', day), swim, day, options)?.fields };
}

/** A replacement swim takes its pace from the week's own swims. */
function createReplacement({ sport, maxDurationMin }, replacedMin, day) {
  const { date } = day;
  const { index, sessions } = day.baselineWeek;
  const durationMin = Math.min(replacedMin, maxDurationMin);
  if (sport === 'dryland') {
    const earlierCount = sessions.filter((other) => isRideOrRun(other) && other.date < date).length;
    const excludedTemplateIds = sessions.map(({ templateId }) => templateId);
    return createEasyDryland(durationMin, {
      rotationIndex: index + earlierCount,
      excludedTemplateIds,
    });
  }
  const weekSwim = sessions.find(({ id }) => getPlannedSport(id) === 'swim');
  const prescription = createEasyPrescription(sport, durationMin, weekSwim);
  return sport === 'swim' ? fitSwimToAbility(prescription, weekSwim, day) : prescription;
}

/** Returns the part of replacedMin that the day's session of option.sport can take, or has taken. */
function getAddedMin({ sameSportDraft, maxDurationMin }, replacedMin) {
  if (sameSportDraft.status === 'done') {
    return sameSportDraft.reasons.some(({ code }) => code === 'lengthened') ? replacedMin : 0;
  }
  return Math.min(replacedMin, maxDurationMin - sameSportDraft.prescription.durationMin);
}

/** Prefers a new ride, then a new swim of equal minutes, then a longer ride, then whatever fits. */
function selectOption(options, replacedMin) {
  const isPreferred = ({ sport, maxDurationMin, sameSportDraft }) =>
    !sameSportDraft && (sport === 'bike' || (sport === 'swim' && maxDurationMin >= replacedMin));
  return (
    options.find(isPreferred) ??
    options.find((option) => !option.sameSportDraft || getAddedMin(option, replacedMin) > 0)
  );
}

/** Adds addedMin easy minutes to draft: fullDurationMin keeps its main set. */
function lengthenDraft(draft, addedMin, cause) {
  const { prescription } = draft;
  const durationMin = prescription.durationMin + addedMin;
  const legFields = draft.sport === 'brick' && {
    brickRunMin: splitBrick(prescription).run.durationMin,
  };
  const text = describeDurationChange(prescription.durationMin, durationMin, { cause });
  const fields = { durationMin, fullDurationMin: getFullDurationMin(prescription), ...legFields };
  return addReason(updatePrescription(draft, fields), 'lengthened', text);
}

/**
 * Returns dayDrafts with draft, which loses replacedMin of its injured `sports`, replaced or removed.
 * A day never gets a second session of one sport: the first one is lengthened instead.
 */
export function replaceDraft(dayDrafts, { draft, sports, replacedMin }, severities, day) {
  const otherDrafts = [...dayDrafts, ...listFinishedLogs(day).map(createFinishedDraft)].filter(
    (other) => other !== draft && other.status !== 'removed',
  );
  // draft.equipment reflects outages, and the day's reflects poolWeekdays.
  const pool = draft.equipment.pool && getDayEquipment(day.plan, day.date).pool;
  const options = listReplacementSports(severities, { ...draft.equipment, pool }).map((option) => ({
    ...option,
    sameSportDraft: otherDrafts.find((other) => isSameSport(option, other)),
  }));
  const option = selectOption(options, replacedMin);
  const injuryText = describeInjuries(sports);
  const { title } = getWorkout(draft.prescription);
  const changes = new Map();

  if (!option) {
    const text = `Rest because of ${injuryText}: no other sport can replace it`;
    changes.set(draft, removeDraft(draft, 'injury', text));
  } else if (option.sameSportDraft) {
    const addedMin = getAddedMin(option, replacedMin);
    const shortfall = describeShortfall(draft.prescription.durationMin, addedMin);
    const text = `Added to the day’s ${SESSION_NOUNS[option.sport]} because of ${injuryText}${shortfall}`;
    const cause = `the extra minutes replace ${title} because of ${injuryText}`;
    changes.set(draft, removeDraft(draft, 'injury', text));
    changes.set(option.sameSportDraft, lengthenDraft(option.sameSportDraft, addedMin, cause));
  } else {
    const prescription = createReplacement(option, replacedMin, day);
    changes.set(draft, changeSession(draft, prescription, { change: `Replaces ${title}`, sports }));
  }
  return dayDrafts.map((other) => changes.get(other) ?? other);
}
