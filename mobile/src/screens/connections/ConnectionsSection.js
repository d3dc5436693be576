import { useNavigation } from '@react-navigation/native';

import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { useAppStore, useServices } from '../../store/hooks.js';
import { selectHealthStatus } from '../../store/integrations/health.js';
import { selectStravaConnection } from '../../store/integrations/strava.js';
import IconRow from '../../components/IconRow.js';
import RemindersSection from './RemindersSection.js';
import { STATUS_LABELS } from './statusLabels.js';

const ConnectionsSection = () => {
  const navigation = useNavigation();
  const { healthSource } = useServices();
  const healthStatus = useAppStore(selectHealthStatus);
  const stravaConnection = useAppStore(selectStravaConnection);
  return (
    <>
      <Section title="Watch workouts">
        <ListCard>
          <IconRow
            icon="heart-outline"
            title={healthSource.name}
            detail={STATUS_LABELS[healthStatus]}
            onPress={() => navigation.navigate('HealthConnect')}
          />
          <IconRow
            icon="pulse-outline"
            title="Strava"
            detail={STATUS_LABELS[stravaConnection.status]}
            onPress={() => navigation.navigate('Strava')}
          />
        </ListCard>
      </Section>
      <RemindersSection />
    </>
  );
};

export default ConnectionsSection;
