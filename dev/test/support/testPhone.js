// The app's real store on in-memory storage, for tests and benchmarks in Node.
import { createAppStore } from '@tercet/mobile/src/store/createAppStore.js';
import noop from 'lodash/noop.js';

import { startDevServer } from '../../server/startDevServer.js';
import { TEST_CODE } from '../../server/testLogin.js';
import { createNodeServices } from './nodeServices.js';

/** Starts the real API, with no mail and with the sign-in code that a test phone enters. */
export function startTestApi(options) {
  return startDevServer({ fixedCode: TEST_CODE, mailer: { sendMail: noop }, ...options });
}

/** Returns a phone with empty storage, on which the app has not been launched. */
export function createTestPhone(apiUrl, serviceOverrides) {
  const services = createNodeServices({ apiUrl, ...serviceOverrides });
  let store = createAppStore(services);

  return {
    services,
    get state() {
      return store.getState();
    },
    get actions() {
      return this.state.actions;
    },
    get training() {
      return this.state.training;
    },

    /** Creates a new store on the same storage, as an app restart does. */
    async launch() {
      await this.actions.stop();
      store = createAppStore(services);
      await this.actions.start();
    },

    async signIn(email) {
      await this.actions.requestCode(email);
      await this.actions.verifyCode(email, TEST_CODE);
    },
  };
}
