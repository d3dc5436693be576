import { EQUIPMENT_NAMES } from '@tercet/engine';
import { useController } from 'react-hook-form';

import AppText from '../../components/AppText.js';
import ListCard from '../../components/ListCard.js';
import SwitchRow from '../../components/SwitchRow.js';
import { describeEquipment, EQUIPMENT_LABELS } from './equipmentTexts.js';

/** A switch for each piece of equipment, with its effect on the plan. */
const EquipmentFields = ({ control }) => {
  const { field } = useController({ control, name: 'equipment' });
  return (
    <>
      <AppText color="secondaryText">Your plan only asks for what you can get to.</AppText>
      <ListCard>
        {EQUIPMENT_NAMES.map((name) => (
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
