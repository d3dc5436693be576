import { expect, test } from '@playwright/test';
import { DARK_PALETTE, LIGHT_PALETTE } from '@tercet/mobile/src/theme/palettes.js';

import { createAccount } from './support/account.js';
import { getTodayCard, openTab, pressButton, signIn } from './support/app.js';
import { openRunDay } from './support/runDay.js';

const PROFILE_ROW_NAMES = [
  /^Race/,
  /^Schedule/,
  /^Equipment/,
  /^Limiter/,
  /zones/i,
  /test result/i,
  /outage/i,
  /^Injury/,
  /^Health/,
  /^Strava/,
];

function formatAsRgb(hexColor) {
  return `rgb(${hexColor
    .match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16))
    .join(', ')})`;
}

async function expectDarkScreen(page) {
  const backgroundColors = await page
    .locator('#root *:not([aria-hidden="true"] *)')
    .evaluateAll((elements) =>
      elements.map((element) => getComputedStyle(element).backgroundColor),
    );
  expect(backgroundColors).toContain(formatAsRgb(DARK_PALETTE.background));
  expect(backgroundColors).not.toContain(formatAsRgb(LIGHT_PALETTE.background));
  expect(backgroundColors).not.toContain(formatAsRgb(LIGHT_PALETTE.surface));
}

async function expectDarkSessionScreens(page) {
  await getTodayCard(page, 'Run').click();
  for (const buttonName of ['Mark done', 'Save', 'Share', 'Back', 'Close']) {
    await expectDarkScreen(page);
    await pressButton(page, buttonName);
  }
}

async function expectDarkTabsAndProfileScreens(page) {
  for (const tabName of ['Today', 'Plan', 'Coach', 'Profile']) {
    await openTab(page, tabName);
    await expectDarkScreen(page);
  }
  for (const rowName of PROFILE_ROW_NAMES) {
    await pressButton(page, rowName);
    await expectDarkScreen(page);
    await pressButton(page, 'Back');
  }
}

async function expectDarkSignInAndOnboarding(page) {
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await expectDarkScreen(page);
  await signIn(page, await createAccount());
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  await expectDarkScreen(page);
}

async function expectDarkLaunchScreen(page) {
  // Storage never answers, so the app stays on its launch screen.
  await page.addInitScript(() => {
    Object.defineProperty(globalThis, 'tercetServices', {
      set(services) {
        services.storage = new Proxy({}, { get: () => () => new Promise(() => {}) });
      },
    });
  });
  await page.reload();
  await expect(page.getByRole('img', { name: 'Tercet' })).toBeVisible();
  await expectDarkScreen(page);
}

test('acceptance 11: in dark mode every screen is dark, the launch screen included', async ({
  page,
}) => {
  await openRunDay(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(getTodayCard(page, 'Run')).toHaveCSS(
    'background-color',
    formatAsRgb(DARK_PALETTE.surface),
  );

  await expectDarkSessionScreens(page);
  await expectDarkTabsAndProfileScreens(page);
  await expectDarkSignInAndOnboarding(page);
  await expectDarkLaunchScreen(page);
});
