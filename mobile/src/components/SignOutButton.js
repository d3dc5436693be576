import { useActions, useAppStore } from '../store/hooks.js';
import { formatCount } from '../utils/format.js';
import RequestButton from './RequestButton.js';

function selectSignOutMessage({ account, training, sync }) {
  if (sync.pendingCount > 0) {
    const changesText = formatCount(sync.pendingCount, 'unsynced change');
    return `This phone has ${changesText}, which won’t reach your account until you sign in here again.`;
  }
  return training
    ? 'Your plan and logs are saved in your account.'
    : `You’re signed in as ${account?.email}. Your answers so far won’t be kept.`;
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
