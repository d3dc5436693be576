// The words and choices of each notice. Its `offer` is a command to run or a route to open.
import { formatThreshold } from '@tercet/engine';

import { THRESHOLD_LABELS } from '../../utils/labels.js';
import { describeLinkOffer } from '../log/describeLinkOffer.js';

function describeThresholdChange({ field, from, to }) {
  const previousText = from ? `, was ${formatThreshold(field, from)}` : '';
  return {
    tone: 'success',
    title: `${THRESHOLD_LABELS[field]} updated`,
    message: `Now ${formatThreshold(field, to)}${previousText}. Your targets follow it from here.`,
    dismissLabel: 'Got it',
  };
}

function describeThresholdSuggestion({ field, from, to }) {
  const currentText = from ? ` Yours is set to ${formatThreshold(field, from)}.` : '';
  return {
    title: `${THRESHOLD_LABELS[field]}: time to update?`,
    message: `A recent workout points to ${formatThreshold(field, to)}.${currentText}`,
    dismissLabel: 'Not now',
    offer: {
      label: `Use ${formatThreshold(field, to)}`,
      commandName: 'updateProfile',
      input: { [field]: to },
      confirmation: `Your targets now follow ${formatThreshold(field, to)}.`,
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

function describeReplanOffer({ weeklyHours }) {
  return {
    title: 'Rebuild from where you are?',
    message: `You’ve logged much less than planned lately. From next week, your plan can restart at about ${weeklyHours} hours a week. If you trained without logging, keep it as it is.`,
    dismissLabel: 'Keep my plan',
    offer: { label: 'Replan', commandName: 'acceptReplan', input: {} },
  };
}

function describeAcceptedReplan({ weeklyHours }) {
  return {
    tone: 'success',
    title: 'Your plan is rebuilt',
    message: `From next week, it restarts at about ${weeklyHours} hours a week.`,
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
  replanOffered: describeReplanOffer,
  replanAccepted: describeAcceptedReplan,
  nextGoalOffered: describeNextGoalOffer,
};

/** Returns `{ tone?, title, message, dismissLabel, offer? }` for a notice of getNotices. */
export function describeNotice(notice) {
  return DESCRIBERS_BY_TYPE[notice.type](notice);
}
