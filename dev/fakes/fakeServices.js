import { listCannedWorkouts, setCannedWorkoutsEnabled } from './cannedWorkouts.js';
import { createFakeAuthSession } from './fakeAuthSession.js';
import { createFakeHealthSource } from './fakeHealthSource.js';
import { createFakeNotifier } from './fakeNotifier.js';

/** Returns the services that replace the health store, notifications and Strava's consent page. */
export function createFakeServices(platformServices) {
  const dependencies = {
    ...platformServices,
    listCannedWorkouts: () => listCannedWorkouts(platformServices),
  };
  return {
    healthSource: createFakeHealthSource(dependencies),
    notifier: createFakeNotifier(dependencies),
    openAuthSession: createFakeAuthSession(dependencies),
    setCannedWorkoutsEnabled: (isEnabled) => setCannedWorkoutsEnabled(platformServices, isEnabled),
  };
}
