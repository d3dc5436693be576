import { EQUIPMENT_NAMES } from '@tercet/engine';
import mapValues from 'lodash/mapValues.js';
import xor from 'lodash/xor.js';

import Field from '../../components/Field.js';
import ListCard from '../../components/ListCard.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useFormField } from '../../hooks/useFormField.js';
import { describeEquipment, EQUIPMENT_LABELS } from '../planForm/equipmentTexts.js';

/** A switch for each piece of `ownedEquipment`. Those that are off are `missingEquipment`. */
const AvailableEquipmentField = ({ control, ownedEquipment }) => {
  const { value, errorMessage, fieldRef, onChange } = useFormField({
    control,
    name: 'missingEquipment',
    rules: {
      required: 'Switch off what you can’t use. With everything, your plan stays as it is.',
    },
  });
  const equipment = mapValues(ownedEquipment, (isOwned, name) => isOwned && !value.includes(name));
  return (
    <Field ref={fieldRef} label="What can you use on these days?" errorMessage={errorMessage}>
      <ListCard>
        {EQUIPMENT_NAMES.filter((name) => ownedEquipment[name]).map((name) => (
          <SwitchRow
            key={name}
            title={EQUIPMENT_LABELS[name]}
            detail={describeEquipment(name, equipment)}
            value={equipment[name]}
            onChange={() => onChange(xor(value, [name]))}
          />
        ))}
      </ListCard>
    </Field>
  );
};

export default AvailableEquipmentField;
