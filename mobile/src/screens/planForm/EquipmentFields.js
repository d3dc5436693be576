import { useController, useWatch } from 'react-hook-form';

import AppText from '../../components/AppText.js';
import ListCard from '../../components/ListCard.js';
import SwitchRow from '../../components/SwitchRow.js';
import { describeEquipment, EQUIPMENT_LABELS, listRelevantEquipment } from './equipmentTexts.js';

/** A switch for each field of `equipment`, with its effect on the plan. */
const EquipmentFields = ({ control }) => {
  const { field } = useController({ control, name: 'equipment' });
  const poolWeekdays = useWatch({ control, name: 'poolWeekdays' });
  return (
    <>
      <AppText color="secondaryText">Your plan only asks for what you can get to.</AppText>
      <ListCard>
        {listRelevantEquipment({ equipment: field.value, poolWeekdays }).map((name) => (
          <SwitchRow
            key={name}
            title={EQUIPMENT_LABELS[name]}
            detail={describeEquipment(name, field.value)}
            value={field.value[name]}
            onChange={(isAvailable) => field.onChange({ ...field.value, [name]: isAvailable })}
          />
        ))}
      </ListCard>
    </>
  );
};

export default EquipmentFields;
