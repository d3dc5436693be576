import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { shareView } from '../../src/services/shareView.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const viewRef = { current: {} };

beforeEach(() => {
  shareAsync.mockReset();
  captureRef.mockReset().mockResolvedValue('/tmp/card.png');
});

test('shareView captures the view as a PNG file', async () => {
  await shareView(viewRef);
  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'tmpfile' });
});

test.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'shareView shares the capture %s as a file URL',
  async (capturePath) => {
    captureRef.mockResolvedValue(capturePath);
    await shareView(viewRef);
    expect(shareAsync).toHaveBeenCalledWith('file:///tmp/card.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
);

test('shareView rejects without opening the share sheet when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('Capture failed'));
  await expect(shareView(viewRef)).rejects.toThrow('Capture failed');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shareView rejects when the share sheet fails', async () => {
  shareAsync.mockRejectedValue(new Error('Sharing failed'));
  await expect(shareView(viewRef)).rejects.toThrow('Sharing failed');
});
