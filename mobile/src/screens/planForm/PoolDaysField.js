import { DAYS_PER_WEEK } from '@tercet/engine';
import xor from 'lodash/xor.js';
import { useController } from 'react-hook-form';

import ChipGrid from '../../components/ChipGrid.js';
import Field from '../../components/Field.js';
import { WEEKDAY_OPTIONS } from './weekdays.js';

/** The weekdays of `poolWeekdays`. With none selected, the pool is open every day. */
const PoolDaysField = ({ control }) => {
  const { value: weekdays, onChange } = useController({ control, name: 'poolWeekdays' }).field;
  const hint =
    weekdays.length === 0
      ? 'Any day. Pick days if you can only swim on those.'
      : 'Swims go on these days. One that doesn’t fit becomes dryland.';
  return (
    <Field label="Pool days" hint={hint}>
      <ChipGrid
        label="Pool days"
        isMultiple
        options={WEEKDAY_OPTIONS}
        columnCount={DAYS_PER_WEEK}
        isSelected={(weekday) => weekdays.includes(weekday)}
        onSelect={(weekday) => onChange(xor(weekdays, [weekday]).sort())}
      />
    </Field>
  );
};

export default PoolDaysField;
