import { getReadiness } from '@tercet/engine';
import { createTestState, getTestWeeks } from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../support/renderApp.js';

jest.mock('@tercet/engine', () => {
  const engine = jest.requireActual('@tercet/engine');
  return { ...engine, getReadiness: jest.fn(engine.getReadiness) };
});

const training = createTestState();
const [session] = getTestWeeks(training)[0].sessions;

async function logWhilePlanIsHidden() {
  const { store } = await renderApp({ training });
  await openTab('Plan');
  await openTab('Today');
  expect(getReadiness).toHaveBeenCalled();
  getReadiness.mockClear();
  await act(async () => store.getState().actions.logSession({ sessionId: session.id }));
}

test('a command runs no query of a hidden tab', async () => {
  await logWhilePlanIsHidden();
  expect(getReadiness).not.toHaveBeenCalled();
});

test('a tab shows the commands that ran while it was hidden', async () => {
  await logWhilePlanIsHidden();
  await openTab('Plan');
  const name = new RegExp(`^Load: ${Math.round(session.load)} completed`);
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});
