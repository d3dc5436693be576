import { expect, test } from '@playwright/test';
import { DARK_PALETTE, LIGHT_PALETTE } from '@tercet/mobile/src/theme/palettes.js';

import { createAccount } from './support/account.js';
import { getTodayCard, openTab, pressButton, signIn, tapControl } from './support/app.js';
import { openRunDay } from './support/runDay.js';

const PROFILE_ROW_NAMES = [
  /^Race/,
  /^Hours/,
  /^Schedule/,
  /^Equipment/,
  /^Limiter/,
  /^Units/,
  /zones/i,
  /test result/i,
  /^Health/,
  /^Strava/,
  /^Privacy/,
];

function formatAsRgb(hexColor) {
  return `rgb(${hexColor
    .match(/\w\w/g)
    .map((hexByte) => parseInt(hexByte, 16))
    .join(', ')})`;
}

/** Checks the screen once `landmark`, a locator that only this screen has, is visible. */
async function expectDarkScreen(page, landmark) {
  await expect(landmark).toBeVisible();
  const backgroundColors = await page
    .locator('#root *:not([aria-hidden="true"] *)')
    .evaluateAll((elements) =>
      elements.map((element) => getComputedStyle(element).backgroundColor),
    );
  expect(backgroundColors).toContain(formatAsRgb(DARK_PALETTE.background));
  expect(backgroundColors).not.toContain(formatAsRgb(LIGHT_PALETTE.background));
  expect(backgroundColors).not.toContain(formatAsRgb(LIGHT_PALETTE.surface));
}

/** Presses each of buttonNames in turn, and checks the screen that shows it. */
async function expectDarkPath(page, buttonNames) {
  for (const name of buttonNames) {
    await expectDarkScreen(page, page.getByRole('button', { name, exact: true }));
    await pressButton(page, name);
  }
}

async function expectDarkTodayScreens(page) {
  await tapControl(getTodayCard(page, 'Run'));
  await expectDarkPath(page, [
    'Mark done',
    'Save',
    'Share',
    'Back',
    'Close',
    'Injury and time off',
  ]);
  for (const formName of ['Add a niggle', 'Add time off', 'Add a trip']) {
    await expectDarkPath(page, [formName]);
    await expectDarkScreen(page, page.getByRole('heading', { name: formName }));
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Back');
}

async function expectDarkTabsAndProfileScreens(page) {
  for (const tabName of ['Today', 'Plan', 'Coach', 'Profile']) {
    await openTab(page, tabName);
    await expectDarkScreen(page, page.getByRole('heading', { name: tabName, exact: true }));
  }
  for (const rowName of PROFILE_ROW_NAMES) await expectDarkPath(page, [rowName, 'Back']);
}

async function expectDarkSignInAndOnboarding(page) {
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expectDarkScreen(page, page.getByLabel('Email address'));
  await signIn(page, await createAccount());
  for (const stepNumber of [1, 2, 3, 4, 5, 6]) {
    if (stepNumber > 1) await pressButton(page, 'Next');
    await expectDarkScreen(page, page.getByText(`Step ${stepNumber} of 6`));
  }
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
  await expectDarkScreen(page, page.getByRole('img', { name: 'Tercet' }));
}

test('acceptance 11: in dark mode every screen is dark, the launch screen included', async ({
  page,
}) => {
  test.slow();
  await openRunDay(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(getTodayCard(page, 'Run')).toHaveCSS(
    'background-color',
    formatAsRgb(DARK_PALETTE.surface),
  );

  await expectDarkTodayScreens(page);
  await expectDarkTabsAndProfileScreens(page);
  await expectDarkSignInAndOnboarding(page);
  await expectDarkLaunchScreen(page);
});
