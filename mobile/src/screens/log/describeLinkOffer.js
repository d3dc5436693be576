import { formatDuration } from '@tercet/engine';
import upperFirst from 'lodash/upperFirst.js';

import { formatDayName } from '../../utils/format.js';
import { WORKOUT_NOUNS } from '../../utils/labels.js';

/** Returns a text such as "yesterday’s 48 min swim". */
export function describeUnplannedLog({ date, sport, actualDurationMin }, today) {
  const durationText = actualDurationMin && formatDuration(actualDurationMin);
  const words = [`${formatDayName(date, today)}’s`, durationText, WORKOUT_NOUNS[sport]];
  return words.filter(Boolean).join(' ');
}

/** Returns the result of describeNotice for a `linkOffered` notice. */
export function describeLinkOffer({ logId, sessionId, log, session }, { today }) {
  return {
    title: `Was this ${formatDayName(session.date, today)}’s session?`,
    message: `${upperFirst(describeUnplannedLog(log, today))} can count as “${session.title}”, instead of as extra training.`,
    dismissLabel: 'No, it was extra',
    offer: {
      label: 'Yes, count it',
      commandName: 'linkLog',
      input: { logId, sessionId },
      confirmation: `“${session.title}” is done.`,
    },
  };
}
