import { useController } from 'react-hook-form';

import AppTextInput from './AppTextInput.js';
import Field from './Field.js';

/** The text field `name` of a react-hook-form `control`. */
const TextField = ({ control, name, label, hint, ...inputProps }) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <AppTextInput
        ref={ref}
        aria-label={label}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
