import { useController } from 'react-hook-form';

import { useServices } from '../store/hooks.js';
import Field from './Field.js';

/** The date field `name` of a form `control`. Every date is a `YYYY-MM-DD` string. */
const DateField = ({ control, name, label, hint, minDate, maxDate }) => {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <DatePicker
        label={label}
        date={field.value}
        minDate={minDate}
        maxDate={maxDate}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default DateField;
