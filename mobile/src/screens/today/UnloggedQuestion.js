import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useToday } from '../../store/hooks.js';
import { formatCount, formatDateRange } from '../../utils/format.js';
import { useTimeOff } from './useTimeOff.js';

/** Asks whether the athlete did the unlogged `sessions` that limit the next ones, unless ill today. */
const UnloggedQuestion = ({ sessions }) => {
  const navigation = useNavigation();
  const { runCommand, errorMessage } = useCommand();
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const today = useToday();
  const timeOff = useTimeOff(today);
  const startDate = sessions[0].date;
  const endDate = sessions.at(-1).date;
  const countText = formatCount(sessions.length, 'session');
  const pronoun = sessions.length === 1 ? 'it' : 'them';
  const datesText = formatDateRange(startDate, endDate, today);
  if (timeOff?.cause === 'illness') return null;

  function skipSessions() {
    setIsConfirmingSkip(false);
    runCommand('answerUnloggedSessions', { doneSessionIds: [] });
  }

  function openIllnessForm() {
    setIsConfirmingSkip(false);
    navigation.navigate('TimeOffForm', { cause: 'illness', startDate, endDate });
  }

  return (
    <Card>
      <AppText variant="title" role="heading">
        {countText} not logged, {datesText}
      </AppText>
      <AppText color="secondaryText">
        Your next sessions are shorter or easier, in case you missed {pronoun}.
      </AppText>
      <Button
        label={`I did ${pronoun}`}
        onPress={() => navigation.navigate('UnloggedSessions', { sessions })}
      />
      <ButtonRow>
        <Button
          variant="text"
          label="I trained on my own"
          onPress={() => navigation.navigate('RestartPlan')}
        />
        <Button
          variant="text"
          label={`I missed ${pronoun}`}
          onPress={() => setIsConfirmingSkip(true)}
        />
      </ButtonRow>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {isConfirmingSkip && (
        <ConfirmDialog
          title={`Mark ${countText} as skipped?`}
          message="There’s nothing to make up, and your plan eases you back in. After illness, it starts more gently still."
          confirmLabel="Mark skipped"
          onConfirm={skipSessions}
          onCancel={() => setIsConfirmingSkip(false)}
        >
          <Button
            variant="text"
            icon="thermometer-outline"
            label="I was ill"
            onPress={openIllnessForm}
          />
        </ConfirmDialog>
      )}
    </Card>
  );
};

export default UnloggedQuestion;
