import { useNavigation } from '@react-navigation/native';
import { listActivePeriods } from '@tercet/engine';

import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { useTraining, useTrainingQuery } from '../../store/hooks.js';
import IconRow from '../../components/IconRow.js';
import OutageRow from './OutageRow.js';

function listOutages(training, context) {
  return listActivePeriods(training, { type: 'equipmentOutage' }, context);
}

/** What changes the plan for a while: injuries, time off and equipment outages. */
const InterruptionsSection = () => {
  const navigation = useNavigation();
  const { profile } = useTraining();
  const outages = useTrainingQuery(listOutages);
  const hasEquipment = Object.values(profile.equipment).includes(true);
  return (
    <Section title="Interruptions">
      <ListCard>
        <IconRow
          icon="bandage-outline"
          title="Injury and time off"
          aria-label="Injury and time off"
          detail="Niggles, illness and travel"
          onPress={() => navigation.navigate('Injury')}
        />
        {hasEquipment && (
          <IconRow
            icon="construct-outline"
            title="Add an equipment outage"
            detail="A closed pool, a bike being repaired"
            onPress={() => navigation.navigate('AddOutage')}
          />
        )}
        {outages.map((outage) => (
          <OutageRow key={outage.id} outage={outage} />
        ))}
      </ListCard>
    </Section>
  );
};

export default InterruptionsSection;
