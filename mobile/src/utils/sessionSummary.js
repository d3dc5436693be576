// What a card, a row or a sheet header shows of a session, a removed session or an unplanned log:
// `{ id, date, sport, title, badge?, figuresText?, remainingSteps?, reasons, routeParams? }`.
import { formatDistance, formatDuration } from '@tercet/engine';

import { SPORT_LABELS } from './labels.js';
import { listLogFigures } from './logFigures.js';

const MAX_FIGURE_COUNT = 3;

// `color` is a palette key. A planned session has no badge.
const STATUS_BADGES = {
  done: { label: 'Done', color: 'success' },
  eased: { label: 'Eased', color: 'warning' },
  skipped: { label: 'Skipped', color: 'secondaryText' },
  removed: { label: 'Removed', color: 'secondaryText' },
};

function joinFigures(texts) {
  return texts.filter(Boolean).slice(0, MAX_FIGURE_COUNT).join(' · ');
}

function formatActualFigures(log) {
  return joinFigures(listLogFigures(log).map((figure) => figure.text));
}

function formatPlannedFigures({ durationMin, zone, distanceM, sport }) {
  const distanceText = distanceM && formatDistance(distanceM, sport);
  return joinFigures([formatDuration(durationMin), `Zone ${zone}`, distanceText]);
}

export function summarizeSession(session) {
  const { id, date, sport, title, status, reasons, log } = session;
  return {
    id,
    date,
    sport,
    title,
    badge: STATUS_BADGES[status],
    figuresText: log ? formatActualFigures(log) : formatPlannedFigures(session),
    remainingSteps: log || status === 'skipped' ? undefined : session.steps,
    // The badge already shows a skip.
    reasons: reasons.filter(({ code }) => code !== 'skip'),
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
    figuresText: formatActualFigures(log),
    reasons: [],
    routeParams: { logId: id },
  };
}

export function listSummaries({ sessions, unplannedLogs, removedSessions }) {
  return [
    ...sessions.map(summarizeSession),
    ...unplannedLogs.map(summarizeUnplannedLog),
    ...removedSessions.map((session) => ({ ...session, badge: STATUS_BADGES.removed })),
  ];
}
