// With no extension, Metro bundles only the platform's own adapter and its library.
import { healthAdapter } from './healthAdapter';

/**
 * Returns read-only access to the phone's health store. No function rejects.
 *
 * `requestRead` shows the system's prompt and `getAccess` does not. Both resolve 'granted', 'denied',
 * 'unavailable' or 'unknown'. `listWorkouts(since, onError)` resolves inputs of importActivities; after
 * an error, it calls onError and resolves an empty list.
 */
export function createHealthSource() {
  const getAccess = () => healthAdapter.getAccess().catch(() => 'unknown');
  return {
    name: healthAdapter.name,
    settingsHint: healthAdapter.settingsHint,
    maxLookbackDayCount: healthAdapter.maxLookbackDayCount,
    getAccess,
    requestRead: () => healthAdapter.requestRead().then(getAccess, getAccess),
    listWorkouts: (since, onError) =>
      healthAdapter.listWorkouts(since).catch((error) => {
        onError?.(error);
        return [];
      }),
    openSettings: () => healthAdapter.openSettings().catch(() => {}),
  };
}
