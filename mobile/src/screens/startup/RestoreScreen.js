import { ActivityIndicator } from 'react-native';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import MessageScreen from '../../components/MessageScreen.js';
import { useActions, useAppStore } from '../../store/hooks.js';
import { usePalette } from '../../theme/index.js';
import { getRequestErrorMessage, selectSyncErrorCode } from '../../utils/requestErrorMessages.js';
import { useRequest } from '../../hooks/useRequest.js';

/** Shown after sign-in, until the account's plan and logs are on this phone. */
const RestoreScreen = () => {
  const palette = usePalette();
  const actions = useActions();
  const errorCode = useAppStore(selectSyncErrorCode);
  const isSyncing = useAppStore((state) => state.sync.isSyncing);
  const { sendRequest: signOut, errorMessage } = useRequest(actions.signOut);

  if (!errorCode) {
    return (
      <MessageScreen
        icon="cloud-download-outline"
        title="Restoring your plan"
        message="Bringing your plan and logs to this phone."
      >
        <ActivityIndicator size="large" color={palette.brand} aria-label="Restoring" />
      </MessageScreen>
    );
  }
  return (
    <MessageScreen
      icon="cloud-offline-outline"
      title="Your plan isn’t here yet"
      message={getRequestErrorMessage({ code: errorCode })}
    >
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {errorCode === 'unauthorized' ? (
        <Button label="Sign in" onPress={signOut} />
      ) : (
        <>
          <Button label="Try again" isBusy={isSyncing} onPress={actions.syncNow} />
          <Button variant="text" label="Sign out" onPress={signOut} />
        </>
      )}
    </MessageScreen>
  );
};

export default RestoreScreen;
