import { listInterruptions } from '@tercet/engine';
import { useState } from 'react';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import Section from '../../components/Section.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useTraining, useTrainingQuery } from '../../store/hooks.js';
import { listOwnedEquipment } from '../planForm/equipmentTexts.js';
import InterruptionCard from './InterruptionCard.js';

const EMPTY_TEXTS_BY_TYPE = {
  injury: 'No niggles. If something starts to hurt, add it and your plan will train around it.',
  timeOff: 'No time off planned. Add the days when you’re ill or can’t train.',
  equipmentOutage: 'Travelling, or is the pool closed? Keep training with what you have.',
};

/** The injuries, time off and outages: current and future ones by type, then the past ones. */
const InjuryScreen = ({ navigation }) => {
  const { equipment } = useTraining().profile;
  const { current, past } = useTrainingQuery(listInterruptions);
  const { runCommand, errorMessage } = useCommand();
  // The descriptions of what was deleted on this screen, latest first.
  const [deletions, setDeletions] = useState([]);
  const [lastDeletion, ...earlierDeletions] = deletions;

  function undoDeletion() {
    if (runCommand(...lastDeletion.restoreCommand)) setDeletions(earlierDeletions);
  }

  function renderCard(interruption) {
    return (
      <InterruptionCard
        key={interruption.id}
        interruption={interruption}
        onDeleted={(description) => setDeletions([description, ...deletions])}
      />
    );
  }

  function renderCurrentCards(types) {
    const interruptions = current.filter((interruption) => types.includes(interruption.type));
    if (interruptions.length > 0) return interruptions.map(renderCard);
    return <AppText color="secondaryText">{EMPTY_TEXTS_BY_TYPE[types[0]]}</AppText>;
  }

  const footer = lastDeletion && (
    <Banner
      tone={errorMessage ? 'error' : 'info'}
      title={`Deleted: ${lastDeletion.title}`}
      message={errorMessage ?? lastDeletion.deletionAdvice ?? lastDeletion.detail}
      actions={[{ label: 'Undo', 'aria-label': 'Undo the deletion', onPress: undoDeletion }]}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Injury and time off" onBack={navigation.goBack} />}
      footer={footer}
    >
      <Section title="Niggles">
        {renderCurrentCards(['injury'])}
        <Button
          icon="bandage-outline"
          label="Add a niggle"
          onPress={() => navigation.navigate('InjuryForm')}
        />
      </Section>
      <Section title="Time off">
        {renderCurrentCards(['timeOff'])}
        <Button
          variant="secondary"
          label="Add time off"
          onPress={() => navigation.navigate('TimeOffForm')}
        />
      </Section>
      <Section title="Trips and equipment">
        {renderCurrentCards(['equipmentOutage', 'openWaterPeriod'])}
        {listOwnedEquipment(equipment).length > 0 && (
          <ButtonRow>
            <Button
              variant="secondary"
              label="Add a trip"
              onPress={() => navigation.navigate('OutageForm', { isTrip: true })}
            />
            <Button
              variant="secondary"
              label="Add an outage"
              onPress={() => navigation.navigate('OutageForm')}
            />
          </ButtonRow>
        )}
      </Section>
      {past.length > 0 && <Section title="Past">{past.map(renderCard)}</Section>}
    </Screen>
  );
};

export default InjuryScreen;
