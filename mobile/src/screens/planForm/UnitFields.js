import { DISTANCE_UNITS, POOL_UNITS } from '@tercet/engine';

import ChoiceField from '../../components/ChoiceField.js';
import { createOptions, UNIT_LABELS } from '../../utils/labels.js';

const UNIT_FIELDS = [
  {
    name: 'distanceUnit',
    label: 'Rides and runs',
    options: createOptions(DISTANCE_UNITS, UNIT_LABELS),
  },
  {
    name: 'poolUnit',
    label: 'Pool and open water',
    options: createOptions(POOL_UNITS, UNIT_LABELS),
  },
];

/** The choice of distanceUnit and poolUnit. `onUnitChange` receives a field's name and new value. */
const UnitFields = ({ control, onUnitChange }) =>
  UNIT_FIELDS.map((field) => (
    <ChoiceField
      key={field.name}
      control={control}
      rules={{ onChange: (event) => onUnitChange?.(field.name, event.target.value) }}
      columnCount={2}
      {...field}
    />
  ));

export default UnitFields;
