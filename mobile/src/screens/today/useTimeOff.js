import { listInterruptions } from '@tercet/engine';

import { useTrainingQuery } from '../../store/hooks.js';

/** Returns the time off of listInterruptions that includes date, illness first, or undefined. */
export function useTimeOff(date) {
  const { current, past } = useTrainingQuery(listInterruptions);
  const periods = [...current, ...past].filter(
    ({ type, startDate, endDate }) => type === 'timeOff' && startDate <= date && date <= endDate,
  );
  return periods.find(({ cause }) => cause === 'illness') ?? periods[0];
}
