import { useWatch } from 'react-hook-form';

import ChoiceField from '../../components/ChoiceField.js';
import { createOptions } from '../../utils/labels.js';
import {
  describeEquipment,
  EQUIPMENT_LABELS,
  listOwnedEquipment,
} from '../planForm/equipmentTexts.js';

/** The choice of which of `equipment` is unavailable, with what the plan does instead. */
const OutageEquipmentField = ({ control, equipment }) => {
  const missingName = useWatch({ control, name: 'equipment' });
  return (
    <ChoiceField
      control={control}
      name="equipment"
      label="What can’t you use?"
      hint={describeEquipment(missingName, { ...equipment, [missingName]: false })}
      options={createOptions(listOwnedEquipment(equipment), EQUIPMENT_LABELS)}
      columnCount={2}
    />
  );
};

export default OutageEquipmentField;
