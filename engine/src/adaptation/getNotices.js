import { listUpcomingDrafts } from './deriveDrafts.js';
import { listLinkOffers } from './linkOffers.js';
import { findReplanNotice } from './replanOffer.js';
import { listThresholdNotices } from './thresholdNotices.js';
import { findUnloggedNotice } from './unloggedSessions.js';

function findNextGoalOffer({ race }, context) {
  const hasRacePassed = race.distance !== 'fitness' && race.date < context.today;
  return hasRacePassed ? { id: `nextGoalOffered:${race.date}`, type: 'nextGoalOffered' } : null;
}

function createMovedTestNotice({ sport, testDueDate: fromDate, date: toDate }) {
  return { id: `testMoved:${sport}:${toDate}`, type: 'testMoved', sport, fromDate, toDate };
}

/** Returns what Today announces or asks. An `id` is stable, so a dismissal can be remembered. */
export function getNotices(state, context) {
  // On its new date, the test's own reason says that it has moved.
  const movedTests = listUpcomingDrafts(state, context).filter(
    ({ testDueDate, date }) => testDueDate && date > context.today,
  );
  return [
    findUnloggedNotice(state, context),
    ...listLinkOffers(state, context),
    ...listThresholdNotices(state, context),
    ...movedTests.map(createMovedTestNotice),
    findReplanNotice(state, context),
    findNextGoalOffer(state, context),
  ].filter(Boolean);
}
