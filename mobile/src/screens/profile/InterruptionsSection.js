import { useNavigation } from '@react-navigation/native';
import { listInterruptions } from '@tercet/engine';

import IconRow from '../../components/IconRow.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { useToday, useTrainingQuery } from '../../store/hooks.js';
import { describeInterruption } from '../injury/describeInterruption.js';

/** The current and future injuries, time off and outages. Each row opens the Injury screen. */
const InterruptionsSection = () => {
  const navigation = useNavigation();
  const today = useToday();
  const { current } = useTrainingQuery(listInterruptions);

  function openInjuryScreen() {
    navigation.navigate('Injury');
  }

  function renderRow(interruption) {
    const { title, detail, icon = 'bandage-outline' } = describeInterruption(interruption, today);
    return (
      <IconRow
        key={interruption.id}
        icon={icon}
        title={title}
        detail={detail}
        onPress={openInjuryScreen}
      />
    );
  }

  return (
    <Section title="Interruptions">
      <ListCard>
        <IconRow
          icon="calendar-outline"
          title="Injury and time off"
          aria-label="Injury and time off"
          detail="Niggles, illness, trips and a closed pool"
          onPress={openInjuryScreen}
        />
        {current.map(renderRow)}
      </ListCard>
    </Section>
  );
};

export default InterruptionsSection;
