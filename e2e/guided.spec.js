import { expect, test } from '@playwright/test';
import { listGuidedSteps } from '@tercet/engine';
import { createTestState, listTestSessions } from '@tercet/engine/test/support/fixtures.js';
import sumBy from 'lodash/sumBy.js';

import { getTodayCard, openWithPlan, pressButton, tapControl } from './support/app.js';
import { TEST_INSTANT } from './support/testInstant.js';

const REPETITIONS_SEC = 45;

function getStepSec({ durationSec }) {
  return durationSec ?? REPETITIONS_SEC;
}

test('a guided dryland session ends in a log with its real minutes', async ({ page }) => {
  const training = createTestState({ profile: { equipment: { pool: false } } });
  const session = listTestSessions(training).find(({ sport }) => sport === 'dryland');
  const steps = listGuidedSteps(session);
  const account = await openWithPlan(page, training);
  await tapControl(getTodayCard(page, 'Dryland'));
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeInViewport();
  await page.clock.pauseAt(Date.parse(TEST_INSTANT) + 10 * 60_000);

  await pressButton(page, 'Start');
  for (const step of steps) {
    const amountText = step.durationSec ? `${step.durationSec} seconds left` : 'repetitions';
    await expect(page.getByRole('timer', { name: amountText })).toBeVisible();
    await page.clock.fastForward(getStepSec(step) * 1000);
    if (!step.durationSec) await pressButton(page, 'Done');
  }
  await page.clock.resume();
  await pressButton(page, 'Mark done');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await account.fetchTraining()).logs)
    .toMatchObject([
      { sessionId: session.id, actualDurationMin: Math.round(sumBy(steps, getStepSec) / 60) },
    ]);
});
