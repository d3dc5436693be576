// Display text for the results of the engine's listChangeWarnings.
import { formatDuration, getWeekdayName } from '@tercet/engine';

function describeNearRace({ session, dayCount }) {
  const dayText = dayCount === 1 ? 'the day' : `${dayCount} days`;
  return `${session.title} lasts ${formatDuration(session.durationMin)}, and would be ${dayText} before your race. You would start tired.`;
}

function describeHardNeighbor({ session, otherSession }) {
  const dayText =
    session.date === otherSession.date
      ? 'on the same day as'
      : `the day ${session.date < otherSession.date ? 'before' : 'after'}`;
  return `${session.title} would be ${dayText} ${otherSession.title}, with no easy day between them.`;
}

const DESCRIBERS_BY_TYPE = {
  nearRace: describeNearRace,
  besideHardDay: describeHardNeighbor,
  sameSport: ({ session, otherSession }) =>
    `${getWeekdayName(session.date)} already has a session of this sport: ${otherSession.title}.`,
  besideLongSession: ({ session, otherSession }) =>
    `${session.title} and ${otherSession.title} on one day is a lot for your legs.`,
  overDayMinutes: ({ date, totalMin, maxMinutes }) =>
    `${getWeekdayName(date)} would take ${formatDuration(totalMin)}, and your calendar allows ${maxMinutes > 0 ? formatDuration(maxMinutes) : 'none'}.`,
  sessionReduced: ({ previousSession, session, reason }) =>
    previousSession.title === session.title
      ? `${session.title} would change. ${reason.text}.`
      : `${previousSession.title} would become ${session.title}. ${reason.text}.`,
  sessionRemoved: ({ session }) =>
    `${session.title} wouldn’t take place. ${session.reasons[0].text}.`,
};

export function getChangeWarningMessage(warning) {
  return DESCRIBERS_BY_TYPE[warning.type](warning);
}
