// The display text and actions of each notice. Its `offer` is a command to run or a route to open.
import { formatThreshold } from '@tercet/engine';

import { formatCount, formatWeekdayDate } from '../../utils/format.js';
import { THRESHOLD_LABELS } from '../../utils/labels.js';
import { describeLinkOffer } from '../log/describeLinkOffer.js';

const REPLAN_CAUSE_TEXTS = {
  underPlan: 'You’ve done much less than planned for two weeks.',
  overPlan: 'You’ve done much more than planned for two weeks.',
  tooHard: 'For two weeks, half your sessions have felt very hard or rough.',
  timeOff: 'You’ve had more than two weeks off.',
};

function describeThresholdChange({ field, from, to }, { units }) {
  const previousText = from ? `, was ${formatThreshold(field, from, units)}` : '';
  return {
    tone: 'success',
    title: `${THRESHOLD_LABELS[field]} updated`,
    message: `Now ${formatThreshold(field, to, units)}${previousText}. Your targets follow it from here.`,
    dismissLabel: 'Got it',
  };
}

function describeThresholdSuggestion({ field, from, to }, { units }) {
  const currentText = from ? ` Yours is set to ${formatThreshold(field, from, units)}.` : '';
  return {
    title: `${THRESHOLD_LABELS[field]}: time to update?`,
    message: `A recent workout points to ${formatThreshold(field, to, units)}.${currentText}`,
    dismissLabel: 'Not now',
    offer: {
      label: `Use ${formatThreshold(field, to, units)}`,
      commandName: 'updateProfile',
      input: { [field]: to },
      confirmation: `Your targets now follow ${formatThreshold(field, to, units)}.`,
    },
  };
}

function describeTestSuggestion({ sport }) {
  return {
    title: `Time for a ${sport} test`,
    message: 'Your ratings have moved your targets as far as they can. A test sets them exactly.',
    dismissLabel: 'Not now',
    offer: { label: 'Enter a result', routeName: 'TestResult', params: { sport } },
  };
}

function describeMissingResult({ sport, sessionId }) {
  return {
    title: `How did your ${sport} test go?`,
    message: 'It’s logged without a result. Add one, and your targets will follow it.',
    dismissLabel: 'I don’t have one',
    offer: { label: 'Add result', routeName: 'Log', params: { sessionId } },
  };
}

function describeMovedTest({ sport, fromDate, toDate }) {
  return {
    title: `Your ${sport} test has moved`,
    message: `It was on ${formatWeekdayDate(fromDate)}, and is now on ${formatWeekdayDate(toDate)}.`,
    dismissLabel: 'Got it',
  };
}

function describeVolume({ weeklyHours, sessionsPerWeek }) {
  const sessionsText = sessionsPerWeek ? ` and ${sessionsPerWeek} sessions` : '';
  return `about ${formatCount(weeklyHours, 'hour')}${sessionsText} a week`;
}

function describeReplanOffer(notice) {
  return {
    title: 'Rebuild from where you are?',
    message: `${REPLAN_CAUSE_TEXTS[notice.cause]} Your plan can restart today at ${describeVolume(notice)}.`,
    dismissLabel: 'Keep my plan',
    offer: { label: 'Replan', commandName: 'acceptReplan', input: {} },
  };
}

function describeAcceptedReplan(notice) {
  return {
    tone: 'success',
    title: 'Your plan is rebuilt',
    message: `It restarts today at ${describeVolume(notice)}.`,
    dismissLabel: 'Got it',
    offer: { label: 'Undo', commandName: 'undoReplan', input: {} },
  };
}

function describeNextGoalOffer() {
  return {
    title: 'What’s next?',
    message: 'After recovery, your plan keeps you fit until you choose another race.',
    dismissLabel: 'Not now',
    offer: { label: 'Choose next goal', routeName: 'EditProfile', params: { section: 'race' } },
  };
}

const DESCRIBERS_BY_TYPE = {
  linkOffered: describeLinkOffer,
  thresholdChanged: describeThresholdChange,
  thresholdSuggested: describeThresholdSuggestion,
  testSuggested: describeTestSuggestion,
  testResultMissing: describeMissingResult,
  testMoved: describeMovedTest,
  replanOffered: describeReplanOffer,
  replanAccepted: describeAcceptedReplan,
  nextGoalOffered: describeNextGoalOffer,
};

/** Returns `{ tone?, title, message, dismissLabel, offer? }` for a notice of getNotices. */
export function describeNotice(notice, { today, units }) {
  return DESCRIBERS_BY_TYPE[notice.type](notice, { today, units });
}
