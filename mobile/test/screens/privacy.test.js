import { addInjury, addUnplannedLog, logSession } from '@tercet/engine';
import { DATE, RUN_SESSION_ID, RUN_STATE } from '@tercet/engine/test/activities/builders.js';
import { createTestContext, getTestSession } from '@tercet/engine/test/support/fixtures.js';
import { act, screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { openTab, pressControl, renderApp } from '../support/renderApp.js';

const context = createTestContext(DATE);
const RUN_INPUT = { sessionId: RUN_SESSION_ID, actualDurationMin: 52, distanceM: 9000, feel: 2 };

function createLaunchUrlServices(url) {
  const subscribeToUrls = (listener) => {
    listener(url);
    return jest.fn();
  };
  return { subscribeToUrls };
}

async function exportRows(training) {
  const { services } = await renderApp({ training, today: DATE });
  await openTab('Profile');
  await pressControl(/Export my training/);
  return parse(services.shareCsv.mock.lastCall[1], { header: true }).data;
}

describe('Privacy', () => {
  test('opens from the sign-in screen', async () => {
    await renderApp({ isSignedIn: false });
    await pressControl('Privacy');
    expect(screen.getByRole('heading', { name: 'For how long' })).toBeOnTheScreen();
  });

  test("shows the operator's name and contact, from Profile", async () => {
    await renderApp({ training: RUN_STATE });
    await openTab('Profile');
    await pressControl(/Privacy/);
    expect(screen.getByText(/Example Ltd.*privacy@example\.com/)).toBeOnTheScreen();
  });

  test('opens when its link launches the app before sign-in', async () => {
    await renderApp({ isSignedIn: false, services: createLaunchUrlServices('tercet://privacy') });
    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });

  test('opens when its link arrives in the running app', async () => {
    const { services } = await renderApp({ training: RUN_STATE });
    await act(async () => {
      for (const [listener] of services.subscribeToUrls.mock.calls) listener('tercet://privacy');
    });
    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });

  test('stays closed for another link', async () => {
    await renderApp({ isSignedIn: false, services: createLaunchUrlServices('tercet://other') });
    expect(screen.queryByRole('heading', { name: 'Privacy' })).toBeNull();
  });
});

describe('Export my training', () => {
  test("writes a session's planned and actual values", async () => {
    expect(await exportRows(logSession(RUN_STATE, RUN_INPUT, context))).toMatchObject([
      {
        Date: DATE,
        Sport: 'Run',
        Session: getTestSession(RUN_STATE, RUN_SESSION_ID).title,
        'Planned duration (min)': '45',
        'Duration (min)': '52',
        'Distance (m)': '9000',
        'Average power (W)': '',
        Feel: 'Easy',
      },
    ]);
  });

  test('writes an unplanned log', async () => {
    const input = { date: DATE, sport: 'bike', actualDurationMin: 30 };
    expect(await exportRows(addUnplannedLog(RUN_STATE, input, context))).toMatchObject([
      { Sport: 'Bike', Session: 'Unplanned', 'Duration (min)': '30' },
    ]);
  });

  test.each([
    ['Calf, "tight"\nagain', 'Calf, "tight"\nagain (mild, swim)'],
    ['=1+1', "'=1+1 (mild, swim)"],
    ['=1+1\nsore', "'=1+1\nsore (mild, swim)"],
  ])('writes the note %j as the text %j', async (note, expectedText) => {
    const injuredState = addInjury(RUN_STATE, { sport: 'swim', severity: 'mild', note }, context);
    const [row] = await exportRows(logSession(injuredState, RUN_INPUT, context));
    expect(row.Niggles).toBe(expectedText);
  });

  test('shows an error when shareCsv rejects', async () => {
    const shareCsv = jest.fn().mockRejectedValue(new Error('ENOSPC'));
    await renderApp({ training: RUN_STATE, services: { shareCsv, reportError: jest.fn() } });
    await openTab('Profile');
    await pressControl(/Export my training/);
    expect(screen.getByText(/file couldn’t be shared/)).toBeOnTheScreen();
  });
});
