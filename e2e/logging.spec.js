import { expect, test } from '@playwright/test';

import { getTodayCard, openTab, pressButton, tapControl } from './support/app.js';
import { openRunDay } from './support/runDay.js';

async function logTodayRun(page, durationMin) {
  await tapControl(getTodayCard(page, 'Run'));
  await pressButton(page, 'Mark done');
  await page.getByLabel('Duration (min)').fill(String(durationMin));
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
}

test('acceptance 10: the share card shows the 52 minutes logged, not the 45 planned', async ({
  page,
}) => {
  await openRunDay(page);
  await logTodayRun(page, 52);
  await pressButton(page, 'Share');

  await expect(page.getByTestId('shareCard')).toContainText('52 min');
  await expect(page.getByTestId('shareCard')).not.toContainText('45');
});

test('acceptance 12: a log made offline survives a restart and syncs when online', async ({
  page,
}) => {
  const account = await openRunDay(page);
  // A phone holds its own code, so only the API is cut off and the page can still reload.
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await logTodayRun(page, 47);

  await page.reload();
  await expect(getTodayCard(page, 'Run')).toContainText('Done');
  await openTab(page, 'Profile');
  await expect(page.getByText('1 change waiting')).toBeVisible();
  expect((await account.fetchTraining()).logs).toEqual([]);

  await page.unrouteAll();
  await expect(page.getByText('No changes waiting')).toBeVisible({ timeout: 60_000 });
  expect((await account.fetchTraining()).logs).toMatchObject([{ actualDurationMin: 47 }]);
});

test('a swipe down dismisses the Session sheet', async ({ page }) => {
  await openRunDay(page);
  await tapControl(getTodayCard(page, 'Run'));

  await page.getByRole('dialog').getByRole('heading').first().hover();
  await page.mouse.down();
  await page.mouse.move(200, page.viewportSize().height - 1, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});
