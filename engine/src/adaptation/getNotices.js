import { listLinkOffers } from './linkOffers.js';
import { findReplanNotice } from './replanOffer.js';
import { listThresholdNotices } from './thresholdNotices.js';

function findNextGoalOffer({ race }, context) {
  const hasRacePassed = race.distance !== 'fitness' && race.date < context.today;
  return hasRacePassed ? { id: `nextGoalOffered:${race.date}`, type: 'nextGoalOffered' } : null;
}

/** Returns what Today announces or asks. An `id` is stable, so a dismissal can be remembered. */
export function getNotices(state, context) {
  const offers = [findReplanNotice(state, context), findNextGoalOffer(state, context)];
  return [
    ...listLinkOffers(state, context),
    ...listThresholdNotices(state, context),
    ...offers.filter(Boolean),
  ];
}
