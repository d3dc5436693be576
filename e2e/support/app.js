// What an athlete does in the app, and what they read from it.
import { expect } from '@playwright/test';
import { TEST_CODE } from '@tercet/dev/server/testLogin.js';

import { createAccount } from './account.js';
import { TEST_INSTANT } from './testInstant.js';

const SESSION_ROW_LABEL =
  /^(?<title>.+), (?<dateText>\w{3} \d+ \w{3}), (?:(?<status>[A-Za-z]+), )?(?:(?<hours>\d+) h ?)?(?:(?<minutes>\d+) min)?/;

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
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
  await page.getByRole('radio', { name: 'Olympic' }).click();
  await pressButton(page, 'Next');
  await page.getByLabel('Race date').fill('2027-06-21');
  await pressButton(page, 'Next');
  await page.getByLabel('Rest day').getByRole('radio', { name: 'Friday' }).click();
  await page.getByLabel('Long day').getByRole('radio', { name: 'Sunday' }).click();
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
  await weekButton.click();
  await expect(weekButton).toHaveAttribute('aria-expanded', 'true');
  const labels = await page
    .getByRole('button', { name: /, \w{3} \d+ \w{3}, / })
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  await weekButton.click();
  return labels.map((label) => {
    const { hours = 0, minutes = 0, ...texts } = SESSION_ROW_LABEL.exec(label).groups;
    return { ...texts, durationMin: hours * 60 + Number(minutes) };
  });
}
