// What a card, a row or a sheet header shows of a session, a removed session or an unplanned log:
// `{ id, date, sport, title, badge?, metricsText?, remainingSteps?, reasons, routeParams? }`.
import { formatDistance, formatDuration } from '@tercet/engine';

import { SPORT_LABELS } from './labels.js';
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

function formatActualMetrics(log) {
  return joinMetrics(listLogMetrics(log).map((metric) => metric.text));
}

function formatPlannedMetrics({ durationMin, zone, distanceM, sport }) {
  const distanceText = distanceM && formatDistance(distanceM, sport);
  return joinMetrics([formatDuration(durationMin), `Zone ${zone}`, distanceText]);
}

export function summarizeSession(session) {
  const { id, date, sport, title, status, reasons, log } = session;
  return {
    id,
    date,
    sport,
    title,
    badge: STATUS_BADGES[getDisplayStatus(session)],
    metricsText: log ? formatActualMetrics(log) : formatPlannedMetrics(session),
    remainingSteps: log || status === 'skipped' ? undefined : session.steps,
    reasons: status === 'skipped' ? [] : reasons,
    routeParams: { sessionId: id },
  };
}

export function summarizeUnplannedLog(log) {
  const { id, date, sport } = log;
  return {
    id,
    date,
    sport,
    title: `Unplanned ${SPORT_LABELS[sport].toLowerCase()}`,
    badge: STATUS_BADGES.done,
    metricsText: formatActualMetrics(log),
    reasons: [],
    routeParams: { logId: id },
  };
}

export function listSummaries({ sessions, unplannedLogs, removedSessions = [] }) {
  return [
    ...sessions.map(summarizeSession),
    ...unplannedLogs.map(summarizeUnplannedLog),
    ...removedSessions.map((session) => ({ ...session, badge: STATUS_BADGES.removed })),
  ];
}
