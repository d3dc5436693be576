import { shareAsync } from 'expo-sharing';

import { shareCsv } from '../../src/services/shareCsv.js';

const mockTextsByUri = {};

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, fileName) => {
    const uri = `${directory}/${fileName}`;
    return { uri, write: (text) => Object.assign(mockTextsByUri, { [uri]: text }) };
  }),
}));

test('shareCsv shares a text/csv file that holds csvText', async () => {
  await shareCsv('training.csv', 'Date,Sport');

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([mockTextsByUri[uri], mimeType]).toEqual(['Date,Sport', 'text/csv']);
});
