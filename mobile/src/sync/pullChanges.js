import { alignTripDates, importActivities } from '@tercet/engine';

import { mergePlan } from './mergePlan.js';
import { mergeRecords } from './mergeRecords.js';
import { applyLocalChange, isPlanPending, settlePlanUpload } from './replica.js';

/** Asks the server whether it has stored a profile or plan upload whose reply was lost. */
async function checkPlanUpload({ api, replicaStore }) {
  const { planUpload } = replicaStore.getState();
  if (!planUpload) return;
  const isStored = await api.hasRevision(planUpload.revisionId);
  replicaStore.setState((replica) => settlePlanUpload(replica, { isStored }));
}

/** Merges each page as it arrives, so an interrupted pull resumes. Resolves the last page. */
async function pullRecords({ api, replicaStore }) {
  for (;;) {
    const page = await api.listChanges(replicaStore.getState());
    const { cursor, revisionId } = page;
    replicaStore.setState((replica) => ({ ...mergeRecords(replica, page), cursor, revisionId }));
    if (!page.hasMore) return page;
  }
}

/** Tells whether serverPlan would replace a plan, or the onboarding, that began on this phone. */
function isOtherOnboarding({ training, serverPlanVersion, needsRestore }, serverPlan) {
  if (serverPlanVersion > 0) return false;
  return training.plan ? training.plan.id !== serverPlan.plan.id : !needsRestore;
}

/** Resolves `{ race, plan, revisionId }` of the server, or null when there is nothing to merge. */
async function fetchPlanToMerge(api, replica, page) {
  if (page.planRevisionId !== replica.serverPlanRevisionId) return api.getPlan();
  // Another phone's write may be a log of a session that only the server's plan has.
  if (isPlanPending(replica)) {
    return page.revisionId === replica.mergedRevisionId ? null : api.getPlan();
  }
  if (page.profile.updatedAt === replica.serverProfileUpdatedAt) return null;
  const { race, plan } = replica.training;
  return { race, plan, revisionId: page.planRevisionId };
}

/** Repairs the activity links and trip dates that merging two phones' records made inconsistent. */
function reconcileRecords(replica, context) {
  if (!replica.training.plan) return replica;
  return applyLocalChange(replica, alignTripDates(importActivities(replica.training, [], context)));
}

/** Merges everything that changed on the server into the replica, or sets its `offeredPlan`. */
export async function pullChanges(dependencies) {
  const { api, replicaStore, getContext } = dependencies;
  await checkPlanUpload(dependencies);
  const page = await pullRecords(dependencies);
  const reply = page.planRevisionId && (await fetchPlanToMerge(api, replicaStore.getState(), page));
  if (reply) {
    // A plan that was saved after the page does not belong with the page's profile.
    if (reply.revisionId !== page.planRevisionId) return pullChanges(dependencies);
    const serverPlan = { ...reply, profile: page.profile };
    if (isOtherOnboarding(replicaStore.getState(), serverPlan)) {
      return replicaStore.setState({ offeredPlan: serverPlan, needsRestore: false });
    }
    replicaStore.setState((replica) => mergePlan(replica, serverPlan, getContext()));
  }
  replicaStore.setState((replica) => ({
    ...reconcileRecords(replica, getContext()),
    mergedRevisionId: page.revisionId,
    offeredPlan: null,
    needsRestore: false,
  }));
}
