import { importActivities } from '@tercet/engine';

import { mergePlan } from './mergePlan.js';
import { mergeRecords } from './mergeRecords.js';
import { applyLocalChange, isPlanPending } from './replica.js';

/** Merges each page as it arrives, so an interrupted pull resumes. Resolves the last page. */
async function pullRecords({ api, replicaStore }) {
  for (;;) {
    const page = await api.listChanges(replicaStore.getState().cursor);
    replicaStore.setState((replica) => ({ ...mergeRecords(replica, page), cursor: page.cursor }));
    if (!page.hasMore) return page;
  }
}

async function pullPlan({ api, replicaStore, getContext }, { profile, planVersion }) {
  if (planVersion === 0) {
    const serverProfileUpdatedAt = profile?.updatedAt ?? null;
    replicaStore.setState({ serverPlanVersion: 0, serverProfileUpdatedAt });
    return;
  }
  const replica = replicaStore.getState();
  const isPlanKnown = planVersion === replica.serverPlanVersion;
  if (isPlanKnown && profile.updatedAt === replica.serverProfileUpdatedAt) return;

  const hasServerPlan = isPlanKnown && !isPlanPending(replica);
  const { race, plan } = hasServerPlan ? replica.training : await api.getPlan();
  replicaStore.setState((latestReplica) =>
    mergePlan(latestReplica, { profile, race, plan }, getContext()),
  );
}

// Another phone may have imported from Strava a workout that this one read from its health store.
function mergeDuplicateActivities(replica, context) {
  if (!replica.training.plan) return replica;
  return applyLocalChange(replica, importActivities(replica.training, [], context));
}

/** Merges everything that changed on the server into the replica. */
export async function pullChanges(dependencies) {
  const { replicaStore, getContext } = dependencies;
  const lastPage = await pullRecords(dependencies);
  await pullPlan(dependencies, lastPage);
  replicaStore.setState((replica) => ({
    ...mergeDuplicateActivities(replica, getContext()),
    needsRestore: false,
  }));
}
