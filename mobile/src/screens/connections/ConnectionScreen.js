import { useNavigation } from '@react-navigation/native';
import { formatDayMonth } from '@tercet/engine';

import ListCard from '../../components/ListCard.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import Section from '../../components/Section.js';
import { useTraining } from '../../store/hooks.js';
import IconRow from '../../components/IconRow.js';

/** The screen of one source: its status as children, then `facts` of `{ icon, title, detail }`. */
const ConnectionScreen = ({ title, facts, maxLookbackText, footer, children }) => {
  const navigation = useNavigation();
  const { plan } = useTraining();
  const lookbackText = maxLookbackText
    ? ` So are any over ${maxLookbackText} old when you connect.`
    : '';
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />} footer={footer}>
      {children}
      <Section title="How it works">
        <ListCard>
          {facts.map((fact) => (
            <IconRow key={fact.title} accessible {...fact} />
          ))}
          <IconRow
            accessible
            icon="calendar-outline"
            title="Catches up on your plan"
            detail={`Workouts before ${formatDayMonth(plan.startDate)}, when your plan began, are left out.${lookbackText}`}
          />
          <IconRow
            accessible
            icon="sync-outline"
            title="Follows your edits"
            detail="Change or delete a workout there within two weeks, and Tercet does the same."
          />
        </ListCard>
      </Section>
    </Screen>
  );
};

export default ConnectionScreen;
