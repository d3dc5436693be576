import { createTestState, START_DATE } from '@tercet/engine/test/support/fixtures.js';
import { render, screen } from '@testing-library/react-native';

import App from '../App.js';
import { storeSignedInAccount } from './support/storedAccount.js';
import { stubApi } from './support/stubApi.js';
import { createTestServices } from './support/testServices.js';

test('App starts its store and shows Today for a stored account', async () => {
  jest.useFakeTimers({ now: new Date(`${START_DATE}T09:00`) });
  stubApi();
  const services = createTestServices();
  await storeSignedInAccount(services, { training: createTestState() });

  render(<App services={services} />);

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
