import { createTestState, START_DATE } from '@tercet/engine/test/support/fixtures.js';

import { openWithPlan } from './app.js';

/** Opens Today on a day whose only session is a 45-minute run. Resolves the account. */
export function openRunDay(page) {
  const training = structuredClone(createTestState());
  const [firstWeek] = training.plan.weeks;
  const longRun = firstWeek.sessions.find(({ sport, isLong }) => sport === 'run' && isLong);
  firstWeek.sessions = [
    { ...longRun, id: `${START_DATE}:run`, date: START_DATE, durationMin: 45, isLong: false },
    ...firstWeek.sessions.filter(({ date }) => date !== START_DATE),
  ];
  return openWithPlan(page, training);
}
