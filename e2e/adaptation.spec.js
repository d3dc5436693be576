import { expect, test } from '@playwright/test';

import { fetchSessionSports } from './support/account.js';
import { getTodayCard, openTab, pressButton, readWeekSessions, tapControl } from './support/app.js';
import { openRunDay } from './support/runDay.js';

async function openInjuryScreen(page) {
  await openTab(page, 'Today');
  await pressButton(page, 'Injury and time off');
}

test('acceptance 5: a rough session eases the next three days to 75%', async ({ page }) => {
  await openRunDay(page);
  const [, ...plannedSessions] = await readWeekSessions(page, 1);

  await openTab(page, 'Today');
  await tapControl(getTodayCard(page, 'Run'));
  await pressButton(page, 'Mark done');
  await tapControl(page.getByRole('switch', { name: 'Rough' }));
  await pressButton(page, 'Save');
  await pressButton(page, 'Close');

  const [, ...adaptedSessions] = await readWeekSessions(page, 1);
  expect(adaptedSessions).toMatchObject(
    plannedSessions.map(({ dateText, durationMin }) =>
      /^(Tue|Wed|Thu)/.test(dateText)
        ? { status: 'Eased', durationMin: Math.round(0.75 * durationMin) }
        : { status: undefined, durationMin },
    ),
  );
  expect(adaptedSessions[0].status).toBe('Eased');
});

test('acceptance 6: a moderate run injury replaces runs at equal minutes until it is resolved', async ({
  page,
}) => {
  const account = await openRunDay(page);
  const plannedSessions = await readWeekSessions(page, 2);

  await openInjuryScreen(page);
  await pressButton(page, 'Add a niggle');
  await tapControl(page.getByRole('radio', { name: 'Run' }));
  await tapControl(page.getByRole('radio', { name: 'Moderate' }));
  await pressButton(page, 'Save');
  await expect(page.getByText('Moderate run niggle')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getTodayCard(page, 'Bike')).toContainText('45 min');
  const replacedSessions = await readWeekSessions(page, 2);
  expect(replacedSessions).toMatchObject(
    plannedSessions.map(({ durationMin }) => ({ durationMin })),
  );
  await expect.poll(() => fetchSessionSports(account)).not.toContain('run');

  await openInjuryScreen(page);
  await pressButton(page, 'Resolved');
  await pressButton(page, 'Back');
  await expect(getTodayCard(page, 'Run')).toContainText('45 min');
  expect(await readWeekSessions(page, 2)).toEqual(plannedSessions);
});

test('acceptance 9: "make today easier" changes the plan only after Confirm', async ({ page }) => {
  await openRunDay(page);

  await openTab(page, 'Coach');
  await page.getByLabel('Message to the coach').fill('make today easier');
  await pressButton(page, 'Send');
  await expect(page.getByLabel('Duration: from 45 min to 34 min')).toBeVisible();
  await openTab(page, 'Today');
  await expect(getTodayCard(page, 'Run')).toContainText('45 min · Zone');

  await openTab(page, 'Coach');
  await pressButton(page, 'Confirm');
  await openTab(page, 'Today');
  await expect(getTodayCard(page, 'Run')).toContainText(/Eased.*34 min · Zone/);
});
