// The engine commands that become store actions, each as `(training, input, context)`.
import * as engine from '@tercet/engine';
import pick from 'lodash/pick.js';

import { applyLocalChange } from '../sync/replica.js';

const COMMAND_NAMES = [
  'updateProfile',
  'updateRace',
  'logSession',
  'addUnplannedLog',
  'updateLog',
  'deleteLog',
  'skipSession',
  'moveSession',
  'easeSession',
  'hardenSession',
  'shortenSession',
  'swimInOpenWater',
  'undoAdjustment',
  'addInjury',
  'resolveInjury',
  'deleteInjury',
  'addTimeOff',
  'addEquipmentOutage',
  'endPeriod',
  'acceptReplan',
  'importActivities',
  'unlinkActivity',
  'removeSourceActivities',
  'createProposal',
  'applyProposal',
  'cancelProposal',
  'undoProposal',
];

// Another phone's records, or its plan, can arrive during onboarding. Neither is replaced.
function createTrainingState(training, input, context) {
  if (training.plan) {
    const editedTraining = engine.updateProfile(training, input.profile, context);
    return engine.updateRace(editedTraining, input.race, context);
  }
  const { profile, race, plan } = engine.createTrainingState(input, context);
  return { ...training, profile, race, plan };
}

function extendPlan(training, input, context) {
  return training.plan ? engine.extendPlan(training, context) : training;
}

export const COMMANDS = { ...pick(engine, COMMAND_NAMES), createTrainingState, extendPlan };

export function extendReplicaPlan(replica, context) {
  return applyLocalChange(replica, extendPlan(replica.training, {}, context));
}
