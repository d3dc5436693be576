// Builders and steps shared by the tests of Today, Plan, the Session sheet, the log form and sharing.
import { importActivities, logSession } from '@tercet/engine';
import { createTestContext, listTestSessions } from '@tercet/engine/test/support/fixtures.js';
import { fireEvent, screen } from '@testing-library/react-native';
import find from 'lodash/find.js';

import { flushUpdates, renderApp } from './renderApp.js';

/** Returns the first session that matches predicate: a function, or an object of field values. */
export function findSession(training, predicate) {
  return find(listTestSessions(training), predicate);
}

/** Returns training with session logged as planned, except for fields. */
export function logTestSession(training, session, fields) {
  const input = { sessionId: session.id, actualDurationMin: session.durationMin, ...fields };
  return logSession(training, input, createTestContext(session.date, '08:30'));
}

/** Returns training with an imported activity that matches session, except for fields. */
export function importTestActivity(training, session, fields) {
  const activity = {
    source: 'health',
    sourceId: '1001',
    sport: session.sport,
    start: `${session.date}T06:00:00.000Z`,
    localDate: session.date,
    durationSec: session.durationMin * 60,
    ...fields,
  };
  return importActivities(training, [activity], createTestContext(session.date));
}

/** Renders the app on the date of session and opens its sheet from Today. */
export async function renderSessionSheet(training, session, appOptions) {
  const app = await renderApp({ training, today: session.date, ...appOptions });
  fireEvent.press(screen.getAllByText(session.title)[0]);
  await flushUpdates();
  return app;
}
