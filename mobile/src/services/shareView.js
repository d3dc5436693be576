import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

/**
 * Captures a view as a PNG and opens the system share sheet with it. The temporary file stays until
 * the app closes, because the receiving app may read it after the sheet is dismissed.
 */
export async function shareView(viewRef) {
  const capturePath = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
  // Android returns a file URL and iOS a bare path.
  const fileUrl = capturePath.startsWith('file://') ? capturePath : `file://${capturePath}`;
  await shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png' });
}
