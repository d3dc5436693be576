// With no extension, Metro bundles only the platform's own adapter and its library.
import { healthAdapter } from './healthAdapter';

/**
 * Returns read-only access to the phone's health store. No function rejects.
 *
 * `requestRead` shows the system's prompt and `getAccess` does not. Both resolve 'granted', 'denied',
 * 'unavailable' or 'unknown'. `listWorkouts(since)` resolves inputs of importActivities.
 */
export function createHealthSource() {
  const getAccess = () => healthAdapter.getAccess().catch(() => 'unknown');
  return {
    name: healthAdapter.name,
    settingsHint: healthAdapter.settingsHint,
    getAccess,
    requestRead: () => healthAdapter.requestRead().then(getAccess, getAccess),
    listWorkouts: (since) => healthAdapter.listWorkouts(since).catch(() => []),
    openSettings: () => healthAdapter.openSettings().catch(() => {}),
  };
}
