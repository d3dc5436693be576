import { listChangedFields, listNewerFields, mergePlans } from '@tercet/engine';
import map from 'lodash/map.js';
import union from 'lodash/union.js';

import { applyLocalChange, extendReplicaPlan } from './replica.js';

/** The first merge after a database restore also counts the confirmed edits that the server lost. */
function listLocalEdits({ training, editedFields, isServerBehind, serverPlanVersion }, serverPlan) {
  const hasLostEdits = isServerBehind && serverPlanVersion === 0;
  return union(editedFields, hasLostEdits ? listNewerFields(training, serverPlan) : []);
}

function mergeEditedFields(replica, { revisionId, ...serverCopy }, editedFields, context) {
  const serverReplica = {
    ...replica,
    training: { ...replica.training, ...serverCopy },
    editedFields: [],
    serverPlanRevisionId: revisionId,
    serverPlanVersion: serverCopy.plan.version,
    serverProfileUpdatedAt: serverCopy.profile.updatedAt,
    needsRestore: false,
    offeredPlan: null,
  };
  if (!replica.training.plan) return extendReplicaPlan(serverReplica, context);

  const input = {
    serverCopy,
    editedFields,
    localLogIds: map(replica.retryQueue.logs, 'id'),
    localAdjustmentIds: map(replica.retryQueue.adjustments, 'id'),
  };
  try {
    return applyLocalChange(serverReplica, mergePlans(replica.training, input, context));
  } catch (error) {
    if (error.code !== 'editsNotMergeable') throw error;
    const settings = { ...replica.settings, hasDiscardedEdit: true };
    return extendReplicaPlan({ ...serverReplica, settings }, context);
  }
}

/**
 * Returns a replica that is based on serverPlan, `{ profile, race, plan, revisionId }`, with what
 * this phone adds to it as unconfirmed changes.
 */
export function mergePlan(replica, serverPlan, context) {
  return mergeEditedFields(replica, serverPlan, listLocalEdits(replica, serverPlan), context);
}

/** Answers offeredPlan: its profile and race stay, or with isReplaced this phone's replace them. */
export function applyPlanOfferAnswer(replica, { isReplaced }, context) {
  const { training, offeredPlan } = replica;
  if (!offeredPlan) return replica;
  // A blank profile answer replaces nothing.
  const answeredFields = listChangedFields({ ...offeredPlan, profile: null }, training);
  return mergeEditedFields(replica, offeredPlan, isReplaced ? answeredFields : [], context);
}
