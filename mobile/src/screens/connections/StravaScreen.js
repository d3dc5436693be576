import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import RequestButton from '../../components/RequestButton.js';
import SignInExpiredBanner from '../../components/SignInExpiredBanner.js';
import { useActions, useAppStore } from '../../store/hooks.js';
import { selectStravaConnection } from '../../store/integrations/strava.js';
import { getRequestErrorMessage, getRequestErrorTitle } from '../../utils/requestErrorMessages.js';
import { useRequest } from '../../hooks/useRequest.js';
import ConnectionScreen from './ConnectionScreen.js';
import StravaStatus from './StravaStatus.js';

const FACTS = [
  {
    icon: 'eye-outline',
    title: 'Reads your workouts',
    detail: 'Swims, rides, runs and strength. Walks and e-bike rides don’t count.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Read-only',
    detail: 'Tercet never posts to Strava or changes anything there.',
  },
  {
    icon: 'cloud-outline',
    title: 'Saved to your account',
    detail: 'Only you see them. A workout counts once, even if it’s in your health app too.',
  },
];

const StravaScreen = () => {
  const { connectStrava, disconnectStrava } = useActions();
  const connection = useAppStore(selectStravaConnection);
  const connect = useRequest(connectStrava);
  const { status, authorization } = connection;
  const errorCode = connect.errorCode ?? authorization?.error?.code;
  const errorMessage =
    connect.errorMessage ?? (authorization?.error && getRequestErrorMessage(authorization.error));

  const footer = status !== 'unavailable' && (
    <ButtonRow>
      {status !== 'disconnected' && (
        <RequestButton
          label="Disconnect Strava"
          title="Disconnect Strava?"
          message="Strava’s workouts and their figures are removed from Tercet. Sessions that they completed stay done, and nothing changes on Strava."
          confirmLabel="Disconnect"
          isDestructive
          errorTitle="Strava wasn’t disconnected"
          requestFunction={disconnectStrava}
        />
      )}
      {status !== 'connected' && (
        <Button
          label={status === 'needsReconnect' ? 'Reconnect' : 'Connect with Strava'}
          isBusy={connect.isPending}
          onPress={connect.sendRequest}
        />
      )}
    </ButtonRow>
  );
  return (
    <ConnectionScreen title="Strava" facts={FACTS} maxLookbackText="a year" footer={footer}>
      <SignInExpiredBanner />
      <StravaStatus connection={connection} />
      {errorMessage && (
        <Banner
          tone="error"
          title={getRequestErrorTitle(errorCode, 'Strava wasn’t connected')}
          message={errorMessage}
        />
      )}
    </ConnectionScreen>
  );
};

export default StravaScreen;
