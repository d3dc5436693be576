import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useToday } from '../../store/hooks.js';
import { formatCount, formatDateRange } from '../../utils/format.js';

/** Asks whether the athlete did the unlogged `sessions` that limit the coming ones. */
const UnloggedQuestion = ({ sessions }) => {
  const navigation = useNavigation();
  const { runCommand, errorMessage } = useCommand();
  const datesText = formatDateRange(sessions[0].date, sessions.at(-1).date, useToday());
  return (
    <Card>
      <AppText variant="title" role="heading">
        {formatCount(sessions.length, 'session')} not logged, {datesText}
      </AppText>
      <AppText color="secondaryText">
        Until you answer, your next sessions are kept shorter or easier to be safe.
      </AppText>
      <Button
        label="I did them"
        onPress={() => navigation.navigate('UnloggedSessions', { sessions })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label="I trained on my own"
          onPress={() => navigation.navigate('RestartPlan')}
        />
        <Button
          variant="secondary"
          label="I missed them"
          onPress={() => runCommand('answerUnloggedSessions', { doneSessionIds: [] })}
        />
      </ButtonRow>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </Card>
  );
};

export default UnloggedQuestion;
