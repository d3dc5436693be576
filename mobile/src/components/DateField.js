import { useServices } from '../store/hooks.js';
import { useFormField } from '../hooks/useFormField.js';
import Field from './Field.js';

/** The date field `name` of a form `control`. Every date is a `YYYY-MM-DD` string. */
const DateField = ({ control, name, rules, label, hint, minDate, maxDate }) => {
  const { DatePicker } = useServices();
  const { value, errorMessage, fieldRef, onChange, scrollIntoView } = useFormField({
    control,
    name,
    rules,
  });
  return (
    <Field ref={fieldRef} label={label} hint={hint} errorMessage={errorMessage}>
      <DatePicker
        label={label}
        date={value}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
        onExpand={scrollIntoView}
      />
    </Field>
  );
};

export default DateField;
