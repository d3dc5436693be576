import { expect, test } from '@playwright/test';
import { getTestWeeks } from '@tercet/engine/test/support/fixtures.js';
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

import { fetchSessionSports } from './support/account.js';
import {
  completeOnboarding,
  openTab,
  pressButton,
  readWeekSessions,
  tapControl,
} from './support/app.js';

function sumEasySeconds(steps) {
  return sumBy(steps, (step) => {
    if (step.steps) return step.repeatCount * sumEasySeconds(step.steps);
    return step.targetZone <= 2 ? step.durationSec : 0;
  });
}

test('acceptance 1: an Olympic race 16 weeks away gives weeks 1 to 16 with a one-week taper', async ({
  page,
}) => {
  await completeOnboarding(page);
  await openTab(page, 'Plan');

  const taperWeekIndexes = [];
  for (const weekIndex of range(1, 17)) {
    const weekButton = page.getByRole('button', { name: `Week ${weekIndex} of 16` });
    await weekButton.scrollIntoViewIfNeeded();
    if ((await weekButton.textContent()).includes('Taper')) taperWeekIndexes.push(weekIndex);
  }
  expect(taperWeekIndexes).toEqual([16]);
});

test('acceptance 2: the rest day is empty and the long day has the longest session', async ({
  page,
}) => {
  await completeOnboarding(page);

  const sessions = await readWeekSessions(page, 3);
  expect(sessions.filter(({ dateText }) => dateText.startsWith('Fri'))).toEqual([]);
  expect(maxBy(sessions, 'durationMin')).toMatchObject({
    dateText: 'Sun 21 Mar',
    title: expect.stringMatching(/ride/i),
  });
});

test('acceptance 3: with the pool off, every swim shows as dryland', async ({ page }) => {
  const account = await completeOnboarding(page);
  expect(await fetchSessionSports(account)).toContain('swim');

  await openTab(page, 'Profile');
  await pressButton(page, /^Equipment/);
  await tapControl(page.getByRole('switch', { name: 'Pool' }));
  await pressButton(page, 'Save');
  await pressButton(page, 'Update plan');

  const sessions = await readWeekSessions(page, 2);
  expect(sessions.filter(({ title }) => /dryland/i.test(title))).toHaveLength(2);
  await expect.poll(() => fetchSessionSports(account)).not.toContain('swim');
});

test('acceptance 4: at least 80% of each week is in zones 1 and 2', async ({ page }) => {
  const account = await completeOnboarding(page);

  const easyShares = getTestWeeks(await account.fetchTraining()).map(
    ({ sessions }) =>
      sumBy(sessions, ({ steps }) => sumEasySeconds(steps)) / (60 * sumBy(sessions, 'durationMin')),
  );
  expect(easyShares).toHaveLength(16);
  expect(Math.min(...easyShares)).toBeGreaterThanOrEqual(0.8);
});
