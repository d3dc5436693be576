import { expect, test } from '@playwright/test';
import { START_DATE } from '@tercet/engine/test/support/fixtures.js';

import { getTodayCard, openTab, pressButton, readWeekSessions } from './support/app.js';
import { openRunDay } from './support/runDay.js';

const RUN_ACTIVITY = {
  sport: 'run',
  start: `${START_DATE}T07:00:00.000Z`,
  localDate: START_DATE,
  durationSec: 48 * 60,
};

async function connectSource(page, rowName, buttonName) {
  await openTab(page, 'Profile');
  await pressButton(page, rowName);
  await pressButton(page, buttonName);
  await expect(page.getByRole('button', { name: 'Check now' })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
}

/** Adds a workout to the health store, and returns to the app as from the background. */
async function addHealthWorkout(page, activity) {
  await page.evaluate((workout) => {
    globalThis.tercetServices.healthSource.addWorkout(workout);
    document.dispatchEvent(new Event('visibilitychange'));
  }, activity);
}

test('acceptance 7: a 48-minute health workout completes the 45-minute run with no tap', async ({
  page,
}) => {
  await openRunDay(page);
  await connectSource(page, /^Health/, 'Connect');
  await expect(getTodayCard(page, 'Run')).not.toContainText('Done');

  await addHealthWorkout(page, RUN_ACTIVITY);
  await expect(getTodayCard(page, 'Run')).toContainText(/Done.*48 min/);
});

test('acceptance 8: an activity from both Strava and Health is logged once', async ({
  page,
  request,
}) => {
  await openRunDay(page);
  await request.post(`${process.env.E2E_API_URL}/dev/strava/activities`, { data: RUN_ACTIVITY });
  await connectSource(page, /^Strava/, 'Connect with Strava');
  await expect(getTodayCard(page, 'Run')).toContainText('Done');

  await connectSource(page, /^Health/, 'Connect');
  await addHealthWorkout(page, {
    ...RUN_ACTIVITY,
    start: `${START_DATE}T07:01:00.000Z`,
    distanceM: 8000,
  });
  await expect(getTodayCard(page, 'Run')).toContainText('8 km');

  const sessions = await readWeekSessions(page, 1);
  expect(sessions.filter(({ status }) => status === 'Done')).toHaveLength(1);
});
