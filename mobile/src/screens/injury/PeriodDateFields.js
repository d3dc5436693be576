import { useWatch } from 'react-hook-form';

import DateField from '../../components/DateField.js';
import { useTraining } from '../../store/hooks.js';

/** The `startDate` and `endDate` of a `form`. Both may be in the past. */
const PeriodDateFields = ({ form: { control, getValues, setValue } }) => {
  const { plan } = useTraining();
  const startDate = useWatch({ control, name: 'startDate' });

  function clampEndDate() {
    const values = getValues();
    if (values.endDate < values.startDate) setValue('endDate', values.startDate);
  }

  return (
    <>
      <DateField
        control={control}
        name="startDate"
        label="First day"
        minDate={plan.startDate}
        rules={{ onChange: clampEndDate }}
      />
      <DateField control={control} name="endDate" label="Last day" minDate={startDate} />
    </>
  );
};

export default PeriodDateFields;
