import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';

import { MAX_PAST_THRESHOLD_COUNT } from '../../schemas/profile.js';
import { THRESHOLD_FIELDS } from '../../zones/thresholdFields.js';

const KEPT_FIELDS = [...Object.values(THRESHOLD_FIELDS), 'thresholdHr', 'thresholdEntries'];

/**
 * Returns changedFields, with the profile's thresholds added to `pastThresholds` when these are
 * the first changes to them since a race.
 */
export function keepPastThresholds({ profile, plan }, changedFields, { today }) {
  const raceDate = plan.weeks.findLast(({ race, endDate }) => race && endDate < today)?.endDate;
  // A record dated from today on was made under a wrong clock.
  const records = (profile.pastThresholds ?? []).filter((record) => record.raceDate < today);
  const thresholds = pick(profile, KEPT_FIELDS);
  const isKept = !raceDate || records.at(-1)?.raceDate === raceDate;
  if (isKept || isMatch(changedFields, thresholds)) return changedFields;
  const pastThresholds = [...records, { raceDate, ...thresholds }].slice(-MAX_PAST_THRESHOLD_COUNT);
  return { ...changedFields, pastThresholds };
}
