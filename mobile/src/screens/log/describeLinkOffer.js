import { formatDuration, getWeekdayName } from '@tercet/engine';

const WORKOUT_NOUNS = { swim: 'swim', bike: 'ride', run: 'run' };

/** Returns a text such as "Monday’s 48 min swim". */
export function describeUnplannedLog({ date, sport, actualDurationMin }) {
  const durationText = actualDurationMin && formatDuration(actualDurationMin);
  const words = [`${getWeekdayName(date)}’s`, durationText, WORKOUT_NOUNS[sport] ?? 'workout'];
  return words.filter(Boolean).join(' ');
}

/** Returns the result of describeNotice for a `linkOffered` notice. */
export function describeLinkOffer({ logId, sessionId, log, session }) {
  return {
    title: `Was this ${getWeekdayName(session.date)}’s session?`,
    message: `${describeUnplannedLog(log)} can count as “${session.title}”, instead of as extra training.`,
    dismissLabel: 'No, it was extra',
    offer: {
      label: 'Yes, count it',
      commandName: 'linkLog',
      input: { logId, sessionId },
      confirmation: `“${session.title}” is done.`,
    },
  };
}
