import { createTestState } from '@tercet/engine/test/support/fixtures.js';
import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '../support/renderApp.js';

const mockRenderToday = jest.fn();

jest.mock('../../src/screens/today/TodayScreen.js', () => {
  const TodayScreen = () => mockRenderToday();
  return TodayScreen;
});

const RENDER_ERROR = new TypeError('TodayScreen failed');

function renderWithFailingTab() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockRenderToday.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  return renderApp({ training: createTestState() });
}

test('a render error shows the recovery screen', async () => {
  await renderWithFailingTab();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a render error goes to reportError', async () => {
  const { services } = await renderWithFailingTab();

  expect(services.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('a render error in one tab leaves the other tabs usable', async () => {
  await renderWithFailingTab();

  await openTab('Profile');

  expect(screen.getByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
});

test('Try again renders the screen again', async () => {
  await renderWithFailingTab();
  mockRenderToday.mockImplementation(() => null);

  await pressControl('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});
