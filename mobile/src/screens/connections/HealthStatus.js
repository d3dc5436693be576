import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import { useActions, useServices } from '../../store/hooks.js';
import { useRequest } from '../../hooks/useRequest.js';
import { STATUS_LABELS } from './statusLabels.js';

const HealthStatus = ({ status }) => {
  const { name, settingsHint, openSettings } = useServices().healthSource;
  const refresh = useRequest(useActions().refreshHealth);
  if (status === 'disconnected') {
    return <AppText>Finish a workout on your watch, and Tercet marks the session done.</AppText>;
  }

  const settingsAction = { label: 'Open settings', onPress: () => openSettings() };
  const checkAction = {
    label: 'Check now',
    isBusy: refresh.isPending,
    onPress: refresh.sendRequest,
  };
  const bannersByStatus = {
    connected: {
      tone: 'success',
      message: 'Tercet looks for new workouts each time you open it.',
      actions: [checkAction],
    },
    failing: {
      tone: 'warning',
      message: `${name} didn’t answer. Tercet tries again each time you open it.`,
      actions: [checkAction, settingsAction],
    },
    noWorkouts: {
      message: `Either there are no recent workouts, or Tercet isn’t allowed to see them. ${settingsHint}`,
      actions: [checkAction, settingsAction],
    },
    denied: {
      tone: 'warning',
      message: `Tercet isn’t allowed to read your workouts. ${settingsHint}`,
      actions: [settingsAction],
    },
    unavailable: {
      tone: 'warning',
      message: `${name} is missing or out of date on this phone. Install or update it, then try again.`,
    },
  };
  return <Banner title={STATUS_LABELS[status]} {...bannersByStatus[status]} />;
};

export default HealthStatus;
