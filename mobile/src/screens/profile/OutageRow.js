import { formatDayMonth } from '@tercet/engine';

import Button from '../../components/Button.js';
import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';
import { useToday } from '../../store/hooks.js';
import { useCommand } from '../../hooks/useCommand.js';
import { EQUIPMENT_LABELS } from '../planForm/equipmentTexts.js';

/** A current or future equipment outage, with the button that ends it early. */
const OutageRow = ({ outage }) => {
  const today = useToday();
  const { runCommand, errorMessage } = useCommand();
  const hasStarted = outage.startDate <= today;
  const equipmentText = EQUIPMENT_LABELS[outage.equipment].toLowerCase();
  const startText = `${hasStarted ? 'Since' : 'From'} ${formatDayMonth(outage.startDate)}`;
  const buttonLabel = hasStarted ? 'End' : 'Remove';
  return (
    <ListRow
      title={`No ${equipmentText} until ${formatDayMonth(outage.endDate)}`}
      detail={errorMessage ?? startText}
      leading={<Icon name="pause-circle" color="warning" size={22} />}
      trailing={
        <Button
          variant="text"
          label={buttonLabel}
          aria-label={`${buttonLabel} the ${equipmentText} outage`}
          onPress={() => runCommand('endPeriod', { adjustmentId: outage.id })}
        />
      }
    />
  );
};

export default OutageRow;
