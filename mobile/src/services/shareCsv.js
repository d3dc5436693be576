import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Writes csvText to fileName in the app's cache and opens the system share sheet with it. The file
 * stays until the system clears the cache, because the receiving app may read it later.
 */
export async function shareCsv(fileName, csvText) {
  const file = new File(Paths.cache, fileName);
  file.write(csvText);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
