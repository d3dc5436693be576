// What an athlete does in the app, and what they read from it.
import { expect } from '@playwright/test';
import { TEST_CODE } from '@tercet/dev/server/testLogin.js';
import { DOUBLE_TAP_INTERVAL_MS } from '@tercet/mobile/src/utils/doubleTaps.js';

import { createAccount } from './account.js';
import { TEST_INSTANT } from './testInstant.js';

const SESSION_ROW_LABEL =
  /^(?<title>.+), (?<dateText>\w{3} \d+ \w{3}), (?:(?<status>[A-Za-z]+), )?(?:(?<hours>\d+) h ?)?(?:(?<minutes>\d+) min)?/;

/** Taps locator slowly enough that it is not the second tap of a double tap. */
export async function tapControl(locator) {
  await locator.click({ delay: DOUBLE_TAP_INTERVAL_MS });
}

export async function pressButton(page, name) {
  await tapControl(page.getByRole('button', { name, exact: true }));
}

export async function openTab(page, name) {
  await tapControl(page.getByRole('tab', { name }));
}

async function launchApp(page) {
  await page.clock.setSystemTime(TEST_INSTANT);
  await page.goto(process.env.E2E_PREVIEW_URL);
  await page.evaluate(() => globalThis.tercetServices.setCannedWorkoutsEnabled(false));
}

export async function signIn(page, { email }) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Sign-in code').fill(TEST_CODE);
}

/** Opens Today on a phone that has restored the plan of training. Resolves the account. */
export async function openWithPlan(page, training) {
  const account = await createAccount();
  await account.savePlan(training);
  await launchApp(page);
  await signIn(page, account);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  return account;
}

/**
 * Signs in and builds an Olympic plan for a race 16 weeks away, with Friday off and Sunday long.
 * Resolves the account once the server has the plan.
 */
export async function completeOnboarding(page) {
  const account = await createAccount();
  await launchApp(page);
  await signIn(page, account);
  await tapControl(page.getByRole('radio', { name: 'Olympic' }));
  await pressButton(page, 'Next');
  await page.getByLabel('Race date').fill('2027-06-21');
  await pressButton(page, 'Next');
  await tapControl(page.getByLabel('Rest day').getByRole('radio', { name: 'Friday' }));
  await tapControl(page.getByLabel('Long day').getByRole('radio', { name: 'Sunday' }));
  for (const stepNumber of [4, 5, 6]) {
    await pressButton(page, 'Next');
    await expect(page.getByText(`Step ${stepNumber} of 6`)).toBeVisible();
  }
  const planResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await pressButton(page, 'Build plan');
  await planResponse;
  return account;
}

/** Returns the card of today's session in the sport with sportLabel. */
export function getTodayCard(page, sportLabel) {
  return page.getByRole('button', { name: new RegExp(`^${sportLabel} `) }).first();
}

/** Resolves `{ title, dateText, status, durationMin }` for each session that Plan lists in a week. */
export async function readWeekSessions(page, weekIndex) {
  await openTab(page, 'Plan');
  const weekButton = page.getByRole('button', { name: `Week ${weekIndex} of` });
  await tapControl(weekButton);
  await expect(weekButton).toHaveAttribute('aria-expanded', 'true');
  const labels = await page
    .getByRole('button', { name: /, \w{3} \d+ \w{3}, / })
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  await tapControl(weekButton);
  return labels.map((label) => {
    const { hours = 0, minutes = 0, ...texts } = SESSION_ROW_LABEL.exec(label).groups;
    return { ...texts, durationMin: hours * 60 + Number(minutes) };
  });
}
