/** Returns a health source with the canned workouts and those given to `addWorkout`. */
export function createFakeHealthSource({ createId, listCannedWorkouts = async () => [] }) {
  const addedWorkouts = [];
  let access = 'granted';

  async function listWorkouts(since) {
    return [...(await listCannedWorkouts()), ...addedWorkouts]
      .filter(({ start }) => Date.parse(start) >= Date.parse(since))
      .map((workout) => ({ ...workout, source: 'health' }));
  }

  return {
    name: 'Health',
    settingsHint: 'In your phone’s settings, allow Tercet to read workouts.',
    requestRead: async () => access,
    getAccess: async () => access,
    listWorkouts,

    /** Acts as an athlete who allows access there. */
    async openSettings() {
      access = 'granted';
    },

    /** Takes an input of importActivities; source and sourceId are optional. */
    addWorkout(workout) {
      addedWorkouts.push({ sourceId: createId(), ...workout });
    },

    /** A denial on iOS is 'unknown' with no workouts; on Android it is 'denied'. */
    setAccess(nextAccess) {
      access = nextAccess;
    },
  };
}
