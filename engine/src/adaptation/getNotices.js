import { deriveDrafts } from './deriveDrafts.js';
import { listLinkOffers } from './linkOffers.js';
import { findReplanNotice } from './replanOffer.js';
import { listThresholdNotices } from './thresholdNotices.js';
import { findUnloggedNotice, getUpcomingRange } from './unloggedSessions.js';

function findNextGoalOffer({ race }, context) {
  const hasRacePassed = race.distance !== 'fitness' && race.date < context.today;
  return hasRacePassed ? { id: `nextGoalOffered:${race.date}`, type: 'nextGoalOffered' } : null;
}

function createMovedTestNotice({ sport, testDueDate: fromDate, date: toDate }) {
  return { id: `testMoved:${sport}:${toDate}`, type: 'testMoved', sport, fromDate, toDate };
}

/** Returns what Today announces or asks. An `id` is stable, so a dismissal can be remembered. */
export function getNotices(state, context) {
  const upcomingDrafts = deriveDrafts(state, getUpcomingRange(context), context).drafts;
  return [
    findUnloggedNotice(state, upcomingDrafts, context),
    ...listLinkOffers(state, context),
    ...listThresholdNotices(state, context),
    ...upcomingDrafts.filter((draft) => draft.testDueDate).map(createMovedTestNotice),
    findReplanNotice(state, context),
    findNextGoalOffer(state, context),
  ].filter(Boolean);
}
