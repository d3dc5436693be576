import unionBy from 'lodash/unionBy.js';

const WORKOUTS_KEY = 'dev:healthWorkouts';

/**
 * Returns a health source with the canned workouts and those given to `addWorkout`. They are stored,
 * because the app erases a workout that a later read lacks.
 */
export function createFakeHealthSource({ storage, createId, listCannedWorkouts = async () => [] }) {
  let addedWorkoutsPromise = storage.getItem(WORKOUTS_KEY).then((json) => JSON.parse(json) ?? []);
  let access = 'granted';

  function updateAddedWorkouts(update) {
    addedWorkoutsPromise = addedWorkoutsPromise.then(update);
    return addedWorkoutsPromise.then((workouts) =>
      storage.setItem(WORKOUTS_KEY, JSON.stringify(workouts)),
    );
  }

  async function listWorkouts(since) {
    return unionBy(await addedWorkoutsPromise, await listCannedWorkouts(), 'sourceId')
      .filter(({ start }) => Date.parse(start) >= Date.parse(since))
      .map((workout) => ({ ...workout, source: 'health' }));
  }

  return {
    name: 'Health',
    settingsHint: 'In your phone’s settings, allow Tercet to read workouts.',
    requestRead: async () => access,
    getAccess: async () => access,
    listWorkouts,

    /** Simulates granting access in the system's settings. */
    async openSettings() {
      access = 'granted';
    },

    /** Takes an input of importActivities without source. It replaces one with its sourceId, if any. */
    addWorkout(fields) {
      const workout = { sourceId: createId(), ...fields };
      return updateAddedWorkouts((workouts) => unionBy([workout], workouts, 'sourceId'));
    },

    deleteWorkout(sourceId) {
      return updateAddedWorkouts((workouts) =>
        workouts.filter((workout) => workout.sourceId !== sourceId),
      );
    },

    /** A denial on iOS is 'unknown' with no workouts; on Android it is 'denied'. */
    setAccess(nextAccess) {
      access = nextAccess;
    },
  };
}
