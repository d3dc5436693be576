import { useState } from 'react';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import MessageScreen from '../../components/MessageScreen.js';
import RequestButton from '../../components/RequestButton.js';
import { useActions } from '../../store/hooks.js';
import { useRequest } from '../../hooks/useRequest.js';

/** Reports stored data that cannot be read. Neither of its actions overwrites that data. */
const UnreadableDataScreen = () => {
  const actions = useActions();
  const { sendRequest: retryStorage, isPending } = useRequest(actions.retryStorage);
  const [hasRetried, setHasRetried] = useState(false);

  // A successful retry changes the navigator's stage, which removes this screen.
  async function retryReading() {
    await retryStorage();
    setHasRetried(true);
  }

  return (
    <MessageScreen
      icon="alert-circle-outline"
      title="Tercet can’t read its data"
      message="The plan stored on this phone couldn’t be opened. Nothing has been changed or deleted."
    >
      {hasRetried && (
        <Banner
          tone="error"
          message="It still can’t be read. Update Tercet, or restore from your account."
        />
      )}
      <Button label="Try again" isBusy={isPending} onPress={retryReading} />
      <RequestButton
        label="Restore from my account"
        title="Restore from your account?"
        message="You’ll get everything up to your last sync. Later changes stay only where they can still be read."
        confirmLabel="Restore"
        errorTitle="Nothing was restored"
        requestFunction={actions.restoreFromServer}
      />
    </MessageScreen>
  );
};

export default UnreadableDataScreen;
