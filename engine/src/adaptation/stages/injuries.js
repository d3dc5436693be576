// Part of the progression stage: reduces, replaces or removes one day's sessions of an injured sport.
import sumBy from 'lodash/sumBy.js';

import { INJURY_SEVERITIES } from '../../schemas/fields.js';
import { splitBrick } from '../../workouts/replacements.js';
import { easeDraftBySport, mapRemainingDrafts, removeDraft } from '../drafts.js';
import { changeSession, describeInjuries, replaceDraft } from '../injuryReplacements.js';

const MILD_INJURY_FACTOR = 0.7;
const BRICK_SPORTS = ['bike', 'run'];

/** Returns the sport whose injuries affect sessions of `sport`. */
function getInjurySport(sport) {
  return sport === 'dryland' ? 'swim' : sport;
}

/** Returns the worst severity of each injured sport. */
function getSeverities(injuries) {
  const severities = {};
  for (const severity of INJURY_SEVERITIES) {
    for (const injury of injuries) {
      if (injury.severity === severity) severities[injury.sport] = severity;
    }
  }
  return severities;
}

function preventsTraining(severity) {
  return severity === 'moderate' || severity === 'severe';
}

/** Returns a brick without its leg that an injury prevents. Any other draft is returned as it is. */
function dropInjuredLeg(draft, severities) {
  const sports = BRICK_SPORTS.filter((sport) => preventsTraining(severities[sport]));
  if (draft.sport !== 'brick' || sports.length !== 1) return draft;
  const legs = splitBrick(draft.prescription);
  if (sports[0] === 'bike') return changeSession(draft, legs.run, { change: 'Run only', sports });

  const isRunReplaced = severities.run === 'moderate' && !severities.bike;
  const { durationMin } = isRunReplaced ? draft.prescription : legs.bike;
  const ride = { ...legs.bike, durationMin };
  return changeSession(draft, ride, { change: 'Ride only', sports, isLong: draft.isLong });
}

/** Returns `{ sport, durationMin }` of a session, or of both legs of a brick. */
function listParts({ sport, prescription }) {
  const legs =
    sport === 'brick' ? splitBrick(prescription) : { [getInjurySport(sport)]: prescription };
  return Object.entries(legs).map(([legSport, { durationMin }]) => ({
    sport: legSport,
    durationMin,
  }));
}

/** Returns dayDrafts with draft replaced or removed when injuries prevent all of it. */
function avoidInjuredSession(dayDrafts, draft, severities, day) {
  const parts = listParts(draft);
  const sports = parts.map((part) => part.sport);
  const isPrevented = sports.every((sport) => preventsTraining(severities[sport]));
  if (draft.status === 'removed' || !isPrevented) return dayDrafts;

  const moderateParts = parts.filter((part) => severities[part.sport] === 'moderate');
  if (moderateParts.length > 0) {
    const replacedMin = sumBy(moderateParts, 'durationMin');
    return replaceDraft(dayDrafts, { draft, sports, replacedMin }, severities, day);
  }
  const text = `Removed because of ${describeInjuries(sports)}: please see a clinician`;
  return dayDrafts.map((other) => (other === draft ? removeDraft(draft, 'injury', text) : other));
}

function easeMildInjuries(draft, severities) {
  return easeDraftBySport(draft, (sessionSport) => {
    const sport = getInjurySport(sessionSport);
    if (severities[sport] !== 'mild') return undefined;
    const cause = describeInjuries([sport]);
    return { code: 'injury', cause, factor: MILD_INJURY_FACTOR, isEasyOnly: true };
  });
}

/** Applies `day.injuries` to the unlogged drafts of day. */
export function applyInjuries(dayDrafts, day) {
  const severities = getSeverities(day.injuries);
  const drafts = mapRemainingDrafts(dayDrafts, (draft) => dropInjuredLeg(draft, severities));
  const safeDrafts = drafts.reduce(
    (changedDrafts, draft) => avoidInjuredSession(changedDrafts, draft, severities, day),
    drafts,
  );
  return mapRemainingDrafts(safeDrafts, (draft) => easeMildInjuries(draft, severities));
}
