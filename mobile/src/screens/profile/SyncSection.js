import countBy from 'lodash/countBy.js';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { useActions, useAppStore, useToday } from '../../store/hooks.js';
import { formatCount, formatRecentTime } from '../../utils/format.js';
import { getRequestErrorMessage, selectSyncErrorCode } from '../../utils/requestErrorMessages.js';
import IconRow from '../../components/IconRow.js';

const RECORD_NOUNS = {
  plan: 'plan change',
  profile: 'profile change',
  logs: 'log',
  activities: 'Strava workout',
  injuries: 'niggle',
  adjustments: 'plan change',
  proposals: 'coach request',
};

function describeLastSync(lastSyncedAt, today) {
  return lastSyncedAt ? `Last synced ${formatRecentTime(lastSyncedAt, today)}` : 'Not synced yet';
}

function describeRefusals(refusedRecords) {
  const countsByNoun = countBy(refusedRecords, (record) => RECORD_NOUNS[record.collectionName]);
  const countTexts = Object.entries(countsByNoun).map(([noun, count]) => formatCount(count, noun));
  return `The server didn’t accept ${countTexts.join(', ')}`;
}

/** The time of the last sync, the count of pending changes and any sync error. */
const SyncSection = () => {
  const { syncNow, updateSettings } = useActions();
  const today = useToday();
  const errorCode = useAppStore(selectSyncErrorCode);
  const sync = useAppStore((state) => state.sync);
  const hasDiscardedEdit = useAppStore((state) => state.settings.hasDiscardedEdit);
  const hasPendingChanges = sync.pendingCount > 0;
  return (
    <Section title="Sync">
      <ListCard>
        <IconRow
          accessible
          icon={hasPendingChanges ? 'cloud-upload-outline' : 'cloud-done-outline'}
          title={describeLastSync(sync.lastSyncedAt, today)}
          detail={`${hasPendingChanges ? formatCount(sync.pendingCount, 'change') : 'No changes'} waiting`}
        />
      </ListCard>
      {errorCode && (
        <Banner
          title="Your training is still on this phone"
          message={getRequestErrorMessage({ code: errorCode })}
        />
      )}
      {sync.refusedRecords.length > 0 && (
        <Banner
          tone="warning"
          title={describeRefusals(sync.refusedRecords)}
          message="That stays on this phone only, and everything else still syncs. Updating Tercet may fix it."
        />
      )}
      {hasDiscardedEdit && (
        <Banner
          tone="warning"
          title="A change made here was replaced"
          message="It couldn’t be combined with the plan from your other phone. Check your race and schedule above."
          actions={[
            { label: 'Dismiss', onPress: () => updateSettings({ hasDiscardedEdit: false }) },
          ]}
        />
      )}
      <Button
        variant="secondary"
        icon="sync-outline"
        label="Sync now"
        isBusy={sync.isSyncing}
        disabled={errorCode === 'unauthorized'}
        onPress={syncNow}
      />
    </Section>
  );
};

export default SyncSection;
