import { formatShortDate, listActivePeriods, listCurrentInjuries } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import Section from '../../components/Section.js';
import { useToday, useTrainingQuery } from '../../store/hooks.js';
import { useCommand } from '../../hooks/useCommand.js';
import InjuryCard from './InjuryCard.js';

function listTimeOff(training, context) {
  return listActivePeriods(training, { type: 'timeOff' }, context);
}

function formatPeriod({ startDate, endDate }) {
  const startText = formatShortDate(startDate);
  return startDate === endDate ? startText : `${startText} to ${formatShortDate(endDate)}`;
}

/** The active injuries, and the current and future time off. */
const InjuryScreen = ({ navigation }) => {
  const today = useToday();
  const { runCommand } = useCommand();
  const injuries = useTrainingQuery(listCurrentInjuries);
  const periods = useTrainingQuery(listTimeOff);

  function renderPeriod(period) {
    const label = period.startDate < today ? 'End now' : 'Remove';
    return (
      <ListRow
        key={period.id}
        title={formatPeriod(period)}
        detail={period.startDate <= today ? 'Now' : 'Coming up'}
        trailing={
          <Button
            variant="text"
            label={label}
            aria-label={`${label}: ${formatPeriod(period)}`}
            onPress={() => runCommand('endPeriod', { adjustmentId: period.id })}
          />
        }
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Injury and time off" onBack={navigation.goBack} />}>
      <Section title="Niggles">
        {injuries.map((injury) => (
          <InjuryCard key={injury.id} injury={injury} />
        ))}
        {injuries.length === 0 && (
          <AppText color="secondaryText">
            No niggles. If something starts to hurt, add it and your plan will train around it.
          </AppText>
        )}
        <Button
          icon="bandage-outline"
          label="Add a niggle"
          onPress={() => navigation.navigate('AddInjury')}
        />
      </Section>
      <Section title="Time off">
        {periods.length > 0 ? (
          <ListCard>{periods.map(renderPeriod)}</ListCard>
        ) : (
          <AppText color="secondaryText">
            No time off planned. Add the days when you’re ill or away.
          </AppText>
        )}
        <Button
          variant="secondary"
          icon="calendar-outline"
          label="Add time off"
          onPress={() => navigation.navigate('AddTimeOff')}
        />
      </Section>
    </Screen>
  );
};

export default InjuryScreen;
