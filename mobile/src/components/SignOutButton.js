import { isLocalOnlyRecord } from '@tercet/engine';
import compact from 'lodash/compact.js';

import { useActions, useAppStore } from '../store/hooks.js';
import { formatCount } from '../utils/format.js';
import RequestButton from './RequestButton.js';

const HEALTH_TEXT =
  'What Tercet read from your health app is on this phone only, so another phone won’t have it.';

function describeSyncedTraining({ pendingCount }) {
  if (pendingCount === 0) return 'Your plan, and what you logged in Tercet, are in your account.';
  const changesText = formatCount(pendingCount, 'unsynced change');
  return `This phone has ${changesText}, which won’t reach your account until you sign in here again.`;
}

function selectSignOutMessage({ account, training, sync }) {
  if (!training) return `You’re signed in as ${account?.email}, with no plan yet.`;
  const hasHealthWorkouts = training.activities.some(
    (activity) => !activity.deletedAt && isLocalOnlyRecord('activities', activity),
  );
  return compact([describeSyncedTraining(sync), hasHealthWorkouts && HEALTH_TEXT]).join(' ');
}

/** Signs out after a confirmation that says what is not saved yet. */
const SignOutButton = ({ variant }) => {
  const { signOut } = useActions();
  const message = useAppStore(selectSignOutMessage);
  const hasPendingChanges = useAppStore((state) => state.sync.pendingCount > 0);
  return (
    <RequestButton
      variant={variant}
      label="Sign out"
      title={hasPendingChanges ? 'Sign out before syncing?' : 'Sign out?'}
      message={message}
      confirmLabel="Sign out"
      isDestructive={hasPendingChanges}
      errorTitle="You’re still signed in"
      requestFunction={signOut}
    />
  );
};

export default SignOutButton;
