import { useFormField } from '../hooks/useFormField.js';
import AppTextInput from './AppTextInput.js';
import Field from './Field.js';

/** The text field `name` of a react-hook-form `control`. */
const TextField = ({ control, name, label, hint, ...inputProps }) => {
  const { value, errorMessage, fieldRef, inputRef, onChange, onBlur, scrollIntoView } =
    useFormField({ control, name });
  return (
    <Field ref={fieldRef} label={label} hint={hint} errorMessage={errorMessage}>
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        value={value}
        isInvalid={Boolean(errorMessage)}
        // Without a returnKeyType, an iOS number pad has no key that dismisses it.
        returnKeyType="done"
        onChangeText={onChange}
        onFocus={scrollIntoView}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
