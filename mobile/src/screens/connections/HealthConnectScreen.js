import Button from '../../components/Button.js';
import { useActions, useAppStore, useServices } from '../../store/hooks.js';
import { selectHealthStatus } from '../../store/integrations/health.js';
import { useRequest } from '../../hooks/useRequest.js';
import ConnectionScreen from './ConnectionScreen.js';
import HealthStatus from './HealthStatus.js';

const FACTS = [
  {
    icon: 'eye-outline',
    title: 'Reads your workouts',
    detail: 'Swims, rides, runs and strength, with their distance, heart rate and cycling power.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Read-only',
    detail: 'Tercet never adds, changes or deletes any of your health data.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Stays on this phone',
    detail:
      'Workouts are never uploaded. Your account only learns that a session was done, what you enter yourself and how your plan adapts.',
  },
];

/** Explains the read-only scope before the system's prompt, and starts or stops reading. */
const HealthConnectScreen = () => {
  const { name, maxLookbackDayCount } = useServices().healthSource;
  const { connectHealth, disconnectHealth } = useActions();
  const status = useAppStore(selectHealthStatus);
  const connect = useRequest(connectHealth);

  const isReading = ['connected', 'failing', 'noWorkouts'].includes(status);
  const footer = isReading ? (
    <Button variant="secondary" label="Stop reading workouts" onPress={disconnectHealth} />
  ) : (
    <Button
      label={status === 'disconnected' ? 'Connect' : 'Try again'}
      isBusy={connect.isPending}
      onPress={connect.sendRequest}
    />
  );
  return (
    <ConnectionScreen
      title={name}
      facts={FACTS}
      maxLookbackText={maxLookbackDayCount && `${maxLookbackDayCount} days`}
      footer={footer}
    >
      <HealthStatus status={status} />
    </ConnectionScreen>
  );
};

export default HealthConnectScreen;
