// Opens and submits the steps of onboarding and the edit screens of Profile.
import { createTestState } from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from './renderApp.js';

const MAX_STEP_COUNT = 6;

/** The Wednesday of week 3. createTestState's race is on Sunday 20 June, at the end of week 16. */
export const EDIT_DATE = '2027-03-17';

export async function advanceToStep(title) {
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex += 1) {
    if (screen.queryByText(title)) return;
    await pressControl('Next');
  }
  throw new Error(`No step has the title ${title}`);
}

export async function renderStep(title) {
  const app = await renderApp();
  await advanceToStep(title);
  return app;
}

export async function buildPlan() {
  await advanceToStep('Your plan');
  await pressControl('Build plan');
}

export async function openProfileRow(
  rowName,
  { training = createTestState(), today = EDIT_DATE } = {},
) {
  const { store } = await renderApp({ training, today });
  await openTab('Profile');
  await pressControl(rowName);
  return { getTraining: () => store.getState().training, actions: store.getState().actions };
}

export async function saveReplan() {
  await pressControl('Save');
  await pressControl('Update plan');
}
