// What a card, a row or a sheet header shows of a session, a removed session or an unplanned log:
// `{ id, date, sport, title, badge?, metricsText?, remainingSteps?, reasons, routeParams? }`.
import { ACTIVITY_SPORTS, formatDistance, formatDuration, isRaceDate } from '@tercet/engine';
import sortBy from 'lodash/sortBy.js';

import { WORKOUT_NOUNS } from './labels.js';
import { listLogMetrics } from './logMetrics.js';

const MAX_METRIC_COUNT = 3;

// `color` is a palette key. A planned session has no badge.
export const STATUS_BADGES = {
  done: { label: 'Done', color: 'success' },
  eased: { label: 'Eased', color: 'warning' },
  skipped: { label: 'Skipped', color: 'secondaryText' },
  missed: { label: 'Not logged', color: 'danger' },
  removed: { label: 'Removed', color: 'secondaryText' },
};

/** Returns the status of a session, or 'missed' for an unfinished one before today. */
export function getDisplayStatus({ status, isMissed }) {
  return isMissed ? 'missed' : status;
}

function joinMetrics(texts) {
  return texts.filter(Boolean).slice(0, MAX_METRIC_COUNT).join(' · ');
}

export function formatActualMetrics(log, units) {
  return joinMetrics(listLogMetrics(log, units).map((metric) => metric.text));
}

function formatPlannedMetrics({ durationMin, zone, distanceM, sport, poolUnit }) {
  const distanceText = distanceM && formatDistance(distanceM, sport, { poolUnit });
  return joinMetrics([formatDuration(durationMin), `Zone ${zone}`, distanceText]);
}

export function summarizeSession(session, units) {
  const { id, date, sport, title, status, reasons, log } = session;
  const isDrylandSwum = sport === 'dryland' && log?.actualSport === 'swim';
  return {
    id,
    date,
    sport: isDrylandSwum ? 'swim' : sport,
    title: isDrylandSwum ? 'Swim instead of dryland' : title,
    badge: STATUS_BADGES[getDisplayStatus(session)],
    metricsText: log ? formatActualMetrics(log, units) : formatPlannedMetrics(session),
    remainingSteps: log || status === 'skipped' ? undefined : session.steps,
    reasons: status === 'skipped' ? [] : reasons,
    routeParams: { sessionId: id },
  };
}

export function summarizeUnplannedLog(log, plan, units) {
  const { id, date, sport } = log;
  return {
    id,
    date,
    sport,
    title: `${isRaceDate(plan, date) ? 'Race-day' : 'Unplanned'} ${WORKOUT_NOUNS[sport]}`,
    badge: STATUS_BADGES.done,
    metricsText: formatActualMetrics(log, units),
    reasons: [],
    routeParams: { logId: id },
  };
}

export function listSummaries({ sessions, unplannedLogs, removedSessions = [] }, plan, units) {
  const sortedLogs = sortBy(unplannedLogs, ({ sport }) => ACTIVITY_SPORTS.indexOf(sport));
  return [
    ...sessions.map((session) => summarizeSession(session, units)),
    ...sortedLogs.map((log) => summarizeUnplannedLog(log, plan, units)),
    ...removedSessions.map((session) => ({ ...session, badge: STATUS_BADGES.removed })),
  ];
}
