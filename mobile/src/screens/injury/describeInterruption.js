// The texts, form and commands of an item of listInterruptions. A command is `[commandName, input]`.
import { formatDayMonth } from '@tercet/engine';
import pick from 'lodash/pick.js';

import { formatDateRange, joinWords } from '../../utils/format.js';
import { EQUIPMENT_LABELS } from '../planForm/equipmentTexts.js';
import { SEVERITY_EFFECTS, SEVERITY_LABELS } from './severities.js';

const RESOLVED_TEXT =
  'Your plan stops training around it today. If it kept you from this sport, you’ll start gently.';

const TIME_OFF_HEADINGS = {
  illness: { title: 'Illness', icon: 'thermometer-outline' },
  break: { title: 'Break', icon: 'pause-outline' },
};

const FORM_ROUTE_NAMES = {
  timeOff: 'TimeOffForm',
  equipmentOutage: 'OutageForm',
  openWaterPeriod: 'OpenWaterForm',
};

function describeInjuryStatus({ id: injuryId, severity, startDate, resolvedDate }, today) {
  if (!resolvedDate) {
    return {
      detail: `Since ${formatDayMonth(startDate)}`,
      effect: SEVERITY_EFFECTS[severity],
      action: { label: 'Resolved', command: ['resolveInjury', { injuryId }] },
    };
  }
  if (resolvedDate < today) return { detail: formatDateRange(startDate, resolvedDate, today) };
  return {
    detail: 'Resolved today',
    effect: RESOLVED_TEXT,
    action: { label: 'Undo', command: ['reopenInjury', { injuryId }] },
  };
}

function describeInjury(injury, today) {
  const { id: injuryId, sport, severity, note, startDate, resolvedDate = null } = injury;
  return {
    title: `${SEVERITY_LABELS[severity]} ${sport} niggle`,
    sport,
    note,
    ...describeInjuryStatus(injury, today),
    route: ['InjuryForm', { injuryId, sport, severity, note, startDate, resolvedDate }],
    deleteCommand: ['deleteInjury', { injuryId }],
    restoreCommand: ['restoreInjury', { injuryId }],
    deletionAdvice: resolvedDate ? null : 'If it has healed, undo this and choose Resolved.',
  };
}

function getPeriodHeading({ type, cause, missingEquipment }) {
  if (type === 'timeOff') return TIME_OFF_HEADINGS[cause];
  if (type === 'openWaterPeriod') {
    return { title: 'Open water instead of dryland', icon: 'water-outline' };
  }
  const labels = missingEquipment.map((name) => EQUIPMENT_LABELS[name].toLowerCase());
  return { title: `No ${joinWords(labels, 'or')}`, icon: 'briefcase-outline' };
}

/** Returns the arguments of navigation.navigate that open the form of period. */
export function getPeriodRoute(period) {
  const values = pick(period, ['startDate', 'endDate', 'cause', 'missingEquipment']);
  return [FORM_ROUTE_NAMES[period.type], { adjustmentId: period.id, ...values }];
}

function describePeriod(period, today) {
  const { id: adjustmentId, adjustmentIds, startDate, endDate } = period;
  const datesText = formatDateRange(startDate, endDate, today);
  const statusText = startDate > today ? 'Coming up' : 'Now';
  const canEnd = startDate < today && today <= endDate;
  return {
    ...getPeriodHeading(period),
    detail: endDate < today ? datesText : `${statusText} · ${datesText}`,
    action: canEnd ? { label: 'End now', command: ['endPeriod', { adjustmentId }] } : null,
    route: getPeriodRoute(period),
    deleteCommand: ['deletePeriod', { adjustmentId }],
    restoreCommand: ['restorePeriod', { adjustmentIds }],
  };
}

/**
 * Returns `{ title, detail, route, deleteCommand, restoreCommand }`, with `sport` or `icon`, and any of
 * `note`, `effect`, `deletionAdvice` and `action`, which is `{ label, command }`.
 */
export function describeInterruption(interruption, today) {
  return interruption.type === 'injury'
    ? describeInjury(interruption, today)
    : describePeriod(interruption, today);
}
