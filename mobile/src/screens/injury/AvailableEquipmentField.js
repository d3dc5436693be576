import { isBandRelevant } from '@tercet/engine';
import intersection from 'lodash/intersection.js';
import mapValues from 'lodash/mapValues.js';
import without from 'lodash/without.js';
import xor from 'lodash/xor.js';

import Field from '../../components/Field.js';
import ListCard from '../../components/ListCard.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useFormField } from '../../hooks/useFormField.js';
import {
  describeEquipment,
  EQUIPMENT_LABELS,
  listOwnedEquipment,
} from '../planForm/equipmentTexts.js';

function getRemainingEquipment(ownedEquipment, missingNames) {
  return mapValues(ownedEquipment, (isOwned, name) => isOwned && !missingNames.includes(name));
}

/** Returns the names of ownedEquipment, with the band only where missingNames makes it matter. */
function listRelevantNames(ownedEquipment, missingNames) {
  const names = listOwnedEquipment(ownedEquipment);
  const equipment = getRemainingEquipment(ownedEquipment, missingNames);
  return isBandRelevant(equipment) ? names : without(names, 'band');
}

/** A switch for each piece of `ownedEquipment`. Those that are off are `missingEquipment`. */
const AvailableEquipmentField = ({ control, ownedEquipment }) => {
  const { value, errorMessage, fieldRef, onChange } = useFormField({
    control,
    name: 'missingEquipment',
    rules: {
      required: 'Switch off what you can’t use. With everything, your plan stays as it is.',
    },
  });
  const equipment = getRemainingEquipment(ownedEquipment, value);

  function toggleEquipment(name) {
    const missingNames = xor(value, [name]);
    onChange(intersection(missingNames, listRelevantNames(ownedEquipment, missingNames)));
  }

  return (
    <Field ref={fieldRef} label="What can you use on these days?" errorMessage={errorMessage}>
      <ListCard>
        {listRelevantNames(ownedEquipment, value).map((name) => (
          <SwitchRow
            key={name}
            title={EQUIPMENT_LABELS[name]}
            detail={describeEquipment(name, equipment)}
            value={equipment[name]}
            onChange={() => toggleEquipment(name)}
          />
        ))}
      </ListCard>
    </Field>
  );
};

export default AvailableEquipmentField;
