import { useNavigation } from '@react-navigation/native';
import { formatDuration } from '@tercet/engine';

import Button from '../../components/Button.js';
import IconRow from '../../components/IconRow.js';
import ListCard from '../../components/ListCard.js';
import { useCommand } from '../../hooks/useCommand.js';

/** Opens the choice of a limit on the minutes of `date`, or shows its `limit` with Undo. */
const DayLimitButton = ({ date, limit: { remainingMin, choicesMin } }) => {
  const navigation = useNavigation();
  const { runCommand, errorMessage } = useCommand();

  if (remainingMin !== null) {
    const undoButton = (
      <Button
        variant="text"
        label="Undo"
        aria-label="Undo the time limit"
        onPress={() => runCommand('removeDayLimit', { date })}
      />
    );
    return (
      <ListCard>
        <IconRow
          icon="timer-outline"
          title={remainingMin > 0 ? `You have ${formatDuration(remainingMin)}` : 'No time left'}
          detail={errorMessage}
          trailing={undoButton}
        />
      </ListCard>
    );
  }
  if (choicesMin.length === 0) return null;
  return (
    <Button
      variant="text"
      icon="timer-outline"
      label="Short on time?"
      onPress={() => navigation.navigate('DayLimit', { date, choicesMin })}
    />
  );
};

export default DayLimitButton;
