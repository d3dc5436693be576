// Display text for each code with which the engine refuses a command.
import { getWeekdayName } from '@tercet/engine';

import { formatDate, formatWeekdayDate } from './format.js';

const DEFAULT_MESSAGE = 'That didn’t work, so nothing was changed. Please try again.';

function createMoveMessage(reason) {
  return ({ nearestDate }) =>
    nearestDate
      ? `${reason} The nearest day that works is ${formatWeekdayDate(nearestDate)}.`
      : reason;
}

// A message is text, or a function of the error's details.
const MESSAGES = {
  invalidInput: 'One of those values isn’t valid. Check them and try again.',
  raceDateOutOfRange: ({ minDate, maxDate }) =>
    `Choose a race date from ${formatDate(minDate)} to ${formatDate(maxDate)}.`,
  dateImplausible: ({ today }) =>
    `Your phone says it’s ${formatDate(today)}, which doesn’t fit your plan and logs. Correct its date, or delete any workouts logged on a wrong one.`,
  planAlreadyStarted: 'Your plan has already started.',
  editsNotUndoable: 'Edits can only be undone on the day you make them.',

  sessionNotFound: 'That session is no longer in your plan.',
  sessionFinished: 'That session is already done.',
  sessionSkipped: 'That session is skipped. Undo the skip first.',

  logInFuture: 'You can’t log a workout that’s still in the future.',
  logBeforePlan: ({ minDate }) =>
    `Choose a date from ${formatDate(minDate)}, when your plan began.`,
  impossibleSpeed: 'That distance isn’t possible in that time. Check both.',
  invalidTestResult: 'That test result doesn’t look right. Check it and try again.',
  logTooFar: 'Choose a date within seven days of the session’s planned day.',
  logNotLinkable: 'That workout can’t complete this session.',
  logNotFound: 'That log has been deleted.',
  logFieldLocked: 'This workout’s date and sport can’t be changed.',

  moveToPast: createMoveMessage('That day has already passed.'),
  moveToRestDay: createMoveMessage('That’s your rest day.'),
  moveToRaceDay: createMoveMessage('That’s race day.'),
  moveToTimeOff: createMoveMessage('You have time off that day.'),
  moveOutsidePlan: createMoveMessage('That day is outside your plan.'),
  moveTooFar: createMoveMessage('A session can move up to seven days from its planned day.'),
  dayFull: createMoveMessage('That day already has two sessions that can’t be swapped.'),
  undoToPast: ({ date }) =>
    `${formatWeekdayDate(date)} has passed, so a session can’t go back to it. Swap its day or skip it instead.`,
  undoToFullDay: ({ date }) =>
    `${formatWeekdayDate(date)} already has two other sessions. Move or skip one of them first.`,
  undoToDayOff: ({ date }) =>
    `${formatWeekdayDate(date)} is no longer a training day, so a session can’t go back to it.`,
  dayLimitInPast: 'That day has already passed.',

  sportInjured: ({ sport }) => `You have a ${sport} niggle, so that session shouldn’t get harder.`,
  sessionEased: 'That session was eased to help you recover, so it shouldn’t get harder.',
  recoveryWeek: 'This is a recovery week. Keeping it easy is what makes you fitter.',
  taperWeek: 'You’re tapering for your race, so sessions shouldn’t get harder now.',
  cannotHarden: 'That session has no easy minutes that can become hard ones.',
  weekTooHard: 'This week already has as much hard training as is safe.',
  exerciseSwapUnavailable: 'That exercise no longer fits this session. Choose another.',
  openWaterUnavailable: 'That session can’t be swum in open water.',

  noMatchingSession: ({ sport = 'session', isLong, date }) =>
    `You have no ${isLong ? 'long ' : ''}${sport} to do ${date ? `on ${getWeekdayName(date)}` : 'in the next two weeks'}.`,
  nothingToChange: 'Your plan is already like that, so there’s nothing to change.',
  alreadyWithinMinutes: ({ maxMinutes }) =>
    `That fits in ${maxMinutes} minutes as it is, and I can’t make a session longer.`,
  minutesOutOfRange: ({ min, max }) =>
    `I can fit training into ${min} to ${max} minutes. With less time than that, skip it.`,
  cannotEaseFurther:
    'That’s as easy as I can make it. You can skip it, or tell me how many minutes you have.',
  cannotShortenFurther: 'To make that any shorter, tell me how many minutes you have, or skip it.',
  cannotHardenFurther: 'That has been made harder once, which is as much as is safe.',
  nothingToSwitch: 'There are no sessions to switch between those days.',
  proposalSuperseded:
    'A later change has replaced this one, so nothing was undone. Open the session to change it.',
  proposalExpired: 'That proposal expired at midnight. Ask again for a new one.',

  periodEndsBeforeStart: 'The last day can’t be before the first day.',
  periodTooLong: ({ maxDayCount }) => `Choose at most ${maxDayCount} days.`,
  adjustmentNotFound: 'That change has already been undone.',
  injuryInFuture: 'Choose today or an earlier day.',
  injuryResolvedBeforeStart: 'It can’t be resolved before it started.',
  injuryNotFound: 'That niggle has been removed.',
  activityNotFound: 'That workout is no longer on this phone.',
  replanNotOffered: 'Your plan already matches your recent training.',
  replanNotUndoable: 'A rebuilt plan can only be undone on the same day.',
  proposalNotFound: 'That suggestion is no longer available. Ask the coach again.',
  unsupportedRequest: 'The coach can’t make that change.',
};

/** Returns the display text for an error that a command has thrown. */
export function getCommandErrorMessage(error) {
  const message = MESSAGES[error.code] ?? DEFAULT_MESSAGE;
  return typeof message === 'function' ? message(error.details) : message;
}
