// A key session repeats one template through a block, with more hard minutes each week.
import maxBy from 'lodash/maxBy.js';

import { clampNumber } from '../../clampNumber.js';
import { DURATION_STEP_MIN } from '../../rules/durations.js';
import { MAX_LEVEL } from '../../workouts/builders/mainBlock.js';
import { getTemplate, listTemplates } from '../../workouts/catalog.js';
import { calculateKeyHardMin } from '../../workouts/hardMinutes.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { KEY_PURPOSES } from './planSummary.js';
import { listRecentSessions } from './recentSessions.js';
import { getOriginalTemplate } from './slot.js';

const MAX_FIRST_LEVEL = 4;
const VOLUME_PER_LEVEL_MIN = 150;

/** Returns the earlier session of the block that slot continues, or undefined. */
export function findPreviousKeySession(slot, { block }) {
  const latest = block.keySessions[slot.sport];
  return latest?.purpose === slot.purpose ? latest.session : undefined;
}

/**
 * Returns templateId, or another of its purpose when the sport's last key session has templateId.
 */
export function avoidLastKeyTemplate(templateId, durationMin, { sessions }) {
  const { sport, purpose, goal } = getTemplate(templateId);
  const lastSession = listRecentSessions(sessions[sport]).findLast((session) =>
    KEY_PURPOSES.includes(getOriginalTemplate(session).purpose),
  );
  if (lastSession?.templateId !== templateId) return templateId;
  const templates = listTemplates(sport, purpose).filter(
    (template) =>
      template.id !== templateId &&
      template.goal === goal &&
      template.audience !== 'beginner' &&
      template.minDurationMin <= durationMin,
  );
  return maxBy(templates, 'minDurationMin')?.id ?? templateId;
}

/** Returns the level of a block's first key session: higher in a bigger week, with room to rise. */
export function getFirstKeyLevel(session, { phase, target }) {
  const volumeLevel = Math.floor(target.volumeMin / VOLUME_PER_LEVEL_MIN);
  const maxHardMin = calculateKeyHardMin(session, MAX_LEVEL);
  let level = clampNumber(phase === 'base' ? volumeLevel - 1 : volumeLevel, 1, MAX_FIRST_LEVEL);
  while (level > 1 && calculateKeyHardMin(session, level) === maxHardMin) level -= 1;
  return level;
}

/** Returns the durationMin that the key session after previousSession needs to be harder. */
export function getNextKeyDurationMin(previousSession) {
  const { durationMin } = previousSession;
  const canRise =
    calculateKeyHardMin(previousSession, MAX_LEVEL) > getWorkout(previousSession).hardMin;
  return canRise ? durationMin : durationMin + DURATION_STEP_MIN;
}

/**
 * Returns the lowest level above previousSession's at which session has more hard minutes, or else
 * the next level. A template with few, long repetitions gains one only every few levels.
 */
export function getNextKeyLevel(session, previousSession) {
  const { hardMin } = getWorkout(previousSession);
  const nextLevel = Math.min(previousSession.level + 1, MAX_LEVEL);
  for (let level = nextLevel; level <= MAX_LEVEL; level += 1) {
    if (calculateKeyHardMin(session, level) > hardMin) return level;
  }
  return nextLevel;
}
