import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import { useActions, useToday } from '../../store/hooks.js';
import { formatRecentTime } from '../../utils/format.js';
import { useRequest } from '../../hooks/useRequest.js';
import { STATUS_LABELS } from './statusLabels.js';

function describeLastRead({ readAt, failure }, today) {
  if (failure?.code === 'offline') return 'Tercet will check again when you’re back online.';
  if (failure) return 'Strava is busy or not responding. Tercet will try again by itself.';
  return readAt ? `Last checked ${formatRecentTime(readAt, today)}.` : 'Looking for workouts…';
}

const StravaStatus = ({ connection }) => {
  const today = useToday();
  const refresh = useRequest(useActions().refreshStrava);
  const { status } = connection;
  if (status === 'disconnected') {
    return <AppText>Upload a workout to Strava, and Tercet marks the session done.</AppText>;
  }

  const bannersByStatus = {
    connected: {
      tone: connection.failure ? 'info' : 'success',
      message: describeLastRead(connection, today),
      actions: [{ label: 'Check now', isBusy: refresh.isPending, onPress: refresh.sendRequest }],
    },
    needsReconnect: {
      tone: 'warning',
      message: 'Strava no longer lets Tercet read your workouts. Reconnect to catch up on them.',
    },
    unavailable: {
      message: 'Strava isn’t available in Tercet at the moment. You can still log by hand.',
    },
  };
  return <Banner title={STATUS_LABELS[status]} {...bannersByStatus[status]} />;
};

export default StravaStatus;
