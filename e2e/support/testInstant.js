import { START_DATE } from '@tercet/engine/test/support/fixtures.js';

/** The time on the app's and the server's clocks. */
export const TEST_INSTANT = `${START_DATE}T12:00:00.000Z`;
