// Display text for the results of the engine's getPlanWarnings.
import { formatDistance, formatDuration, formatNonStopSwim } from '@tercet/engine';
import groupBy from 'lodash/groupBy.js';

import { preventLineBreaks } from './format.js';
import { WORKOUT_NOUNS } from './labels.js';

const UNTRAINED_LEG_MESSAGES = {
  swim: 'With no water to swim in, your swim leg is untrained. Dryland builds strength, but can’t make you safe in the water.',
  bike: 'With nothing to ride, your bike leg is untrained. Leg circuits build strength, but can’t replace riding.',
};

// By cause: the sentences before and after the legs' longest sessions.
const TOO_SHORT_TEXTS = {
  time: [
    'The time is too short to build up to this distance safely.',
    'Consider a later or shorter race.',
  ],
  calendar: [
    'Your days are too short for the long sessions of this race.',
    'Allow more minutes on a day or two, starting with your long day, or consider a shorter race.',
  ],
  poolDays: [
    'Your days at the pool are too short for the swim of this race.',
    'Allow more minutes on a day when you can swim, or consider a shorter race.',
  ],
  maxWeeklyHours: [
    'Your weekly maximum leaves too little time for the long sessions of this race.',
    'Raise it, or consider a shorter race.',
  ],
  noPool: [
    'With no pool, your swims are dryland.',
    'Swap dryland for open water, as soon as it’s warm enough, to build up to the race.',
  ],
  distance: [
    'This race is longer than Tercet’s longest sessions prepare you for.',
    'Get a coach’s advice, or consider a shorter race.',
  ],
};

const STARTING_HOURS_REASONS = {
  minimum:
    'A plan needs two hours a week, and at least 15 minutes a session. The first weeks are easy.',
  maxWeeklyHours: 'That is the weekly maximum you set.',
  goal: 'This goal doesn’t call for more.',
  calendar: 'The minutes you have each day don’t hold more.',
  ability: 'Each sport starts from what you can do now, and builds from there.',
  sessionCount: 'More would make each session too long. Add sessions to keep your hours.',
};

function formatMinutes(durationMin) {
  return preventLineBreaks(formatDuration(durationMin));
}

function describeLeg({ sport, longestMin, requiredMin, longestM, requiredM }, units) {
  if (requiredM) {
    const longestText = preventLineBreaks(formatNonStopSwim(longestM, units));
    const requiredText = preventLineBreaks(formatDistance(requiredM, sport, units));
    return `Your longest swim without stopping will be ${longestText}, and the race is ${requiredText}.`;
  }
  const requiredText = `the race calls for ${formatMinutes(requiredMin)}`;
  if (longestMin === 0) return `The plan has no ${WORKOUT_NOUNS[sport]}, and ${requiredText}.`;
  return `Your longest ${WORKOUT_NOUNS[sport]} will be ${formatMinutes(longestMin)}, and ${requiredText}.`;
}

function describeShortLegs(warnings, units) {
  const [problemText, adviceText] = TOO_SHORT_TEXTS[warnings[0].cause];
  return [problemText, ...warnings.map((warning) => describeLeg(warning, units)), adviceText].join(
    ' ',
  );
}

const MESSAGE_FORMATTERS = {
  untrainedLeg: ({ sport }) => UNTRAINED_LEG_MESSAGES[sport],
  tooShort: (warning, units) => describeShortLegs([warning], units),
  sessionsDoNotFit: ({ sessionCount, sessionsPerWeek }) =>
    `Your week has room for ${sessionCount} of your ${sessionsPerWeek} sessions, so the plan keeps the most important. Allow more time to fit them all.`,
  swimsWithoutPool: ({ drylandCount }) =>
    `Your pool days have no room for ${drylandCount} of your weekly swims, so you’ll do dryland instead. Add a pool day, or more minutes on one, to swim more.`,
  startingHoursDiffer: ({ statedMin, plannedMin, cause }) =>
    `Your plan starts at ${formatMinutes(plannedMin)} a week, not ${formatMinutes(statedMin)}. ${STARTING_HOURS_REASONS[cause]}`,
};

function getPlanWarningMessage(warning, units) {
  return MESSAGE_FORMATTERS[warning.type](warning, units);
}

/** Returns a message for each of warnings. tooShort warnings with one cause share a message. */
export function listPlanWarningMessages(warnings, units) {
  const groups = groupBy(warnings, ({ type, cause, sport }) => `${type}:${cause ?? sport}`);
  return Object.values(groups).map((group) =>
    group.length > 1 ? describeShortLegs(group, units) : getPlanWarningMessage(group[0], units),
  );
}
