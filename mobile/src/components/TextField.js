import { useFormField } from '../hooks/useFormField.js';
import AppText from './AppText.js';
import AppTextInput from './AppTextInput.js';
import Field from './Field.js';

/**
 * The text field `name` of a react-hook-form `control`. `formatReading(text)` returns the value that
 * the text is parsed as, when that should be shown.
 */
const TextField = ({ control, name, rules, label, hint, formatReading, ...inputProps }) => {
  const { value, errorMessage, fieldRef, inputRef, onChange, onBlur, scrollIntoView } =
    useFormField({ control, name, rules });
  const reading = formatReading?.(value);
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
      {Boolean(reading) && (
        <AppText variant="caption" color="secondaryText" aria-live="polite">
          Read as {reading}
        </AppText>
      )}
    </Field>
  );
};

export default TextField;
