// What the athlete does in the sync simulation. Each edit is `(phone, { value, phoneIndex })`, where
// value is a random integer that selects its target and input.
import { addDays } from '@tercet/engine';
import { listTestSessions } from '@tercet/engine/test/support/fixtures.js';

function selectItem(items, value) {
  return items[value % items.length];
}

function selectRecordId(records, value) {
  return selectItem(records, value)?.id;
}

function selectSessionId({ training, actions }, value, dayOffset) {
  const fromDate = addDays(actions.getContext().today, dayOffset);
  return selectRecordId(
    listTestSessions(training, { fromDate, toDate: addDays(fromDate, 2) }),
    value,
  );
}

// A day has one workout for each sport, so both phones and both sources import the same ones.
function createActivity({ actions }, value) {
  const localDate = actions.getContext().today;
  const sport = selectItem(['swim', 'bike', 'run'], value);
  const source = selectItem(['strava', 'health'], value);
  const start = `${localDate}T06:00:00.000Z`;
  return { source, sourceId: `${localDate}-${sport}`, sport, start, localDate, durationSec: 2400 };
}

/** Each phone has fields of its own, so its last edit of each must survive. */
function createOwnProfileEdit(value, phoneIndex) {
  const editsByPhone = [
    [{ ftpW: 150 + (value % 100) }, { equipment: { pool: value % 3 === 0 } }],
    [{ thresholdHr: 140 + (value % 50) }, { sessionsPerWeek: 4 + (value % 9) }],
  ];
  return selectItem(editsByPhone[phoneIndex], value);
}

/** An edit returns the profile fields that the final state must hold, if there are any. */
export const EDITS = {
  logSession: (phone, { value }) =>
    phone.actions.logSession({
      sessionId: selectSessionId(phone, value, -2),
      actualDurationMin: 20 + (value % 60),
      rough: value % 7 === 0,
    }),
  addUnplannedLog: ({ actions }, { value }) =>
    actions.addUnplannedLog({
      date: actions.getContext().today,
      sport: 'run',
      actualDurationMin: 10 + (value % 60),
    }),
  updateLog: ({ actions, training }, { value }) =>
    actions.updateLog({ logId: selectRecordId(training.logs, value), feel: 1 + (value % 5) }),
  deleteLog: ({ actions, training }, { value }) =>
    actions.deleteLog({ logId: selectRecordId(training.logs, value) }),
  skipSession: (phone, { value }) =>
    phone.actions.skipSession({ sessionId: selectSessionId(phone, value, 0) }),
  undoAdjustment: ({ actions, training }, { value }) =>
    actions.undoAdjustment({ adjustmentId: selectRecordId(training.adjustments, value) }),
  addInjury: ({ actions }, { value }) =>
    actions.addInjury({ sport: 'run', severity: 'mild', note: `Note ${value}` }),
  resolveInjury: ({ actions, training }, { value }) =>
    actions.resolveInjury({ injuryId: selectRecordId(training.injuries, value) }),
  importActivity: (phone, { value }) =>
    phone.actions.importActivities([createActivity(phone, value)]),
  createProposal: ({ actions }) => actions.createProposal({ requestText: 'make today easier' }),
  applyProposal: ({ actions, training }) =>
    actions.applyProposal({ proposalId: training.proposals.at(-1)?.id }),
  restartPlan: ({ actions }, { value }) =>
    actions.restartPlan({ currentWeeklyHours: 3 + (value % 6) }),
  updateRace: ({ actions }, { value }) =>
    actions.updateRace({
      distance: selectItem(['sprint', 'olympic', 'fitness'], value),
      date: addDays(actions.getContext().today, 7 + (value % 40)),
    }),
  updateSharedProfileField: ({ actions }, { value }) =>
    actions.updateProfile({ [selectItem(['restDay', 'longDay'], value)]: value % 7 }),
  updateOwnProfileField: ({ actions }, { value, phoneIndex }) => {
    const input = createOwnProfileEdit(value, phoneIndex);
    actions.updateProfile(input);
    return input;
  },
};
