import { useFormField } from '../hooks/useFormField.js';
import ChipGrid from './ChipGrid.js';
import Field from './Field.js';

/** One choice in a ChipGrid, for a form `control`. With `isClearable`, a second press sets null. */
const ChoiceField = ({ control, name, rules, label, hint, options, columnCount, isClearable }) => {
  const { value, errorMessage, fieldRef, onChange } = useFormField({ control, name, rules });
  return (
    <Field ref={fieldRef} label={label} hint={hint} errorMessage={errorMessage}>
      <ChipGrid
        label={label}
        options={options}
        columnCount={columnCount}
        isSelected={(optionValue) => optionValue === value}
        onSelect={(optionValue) =>
          onChange(isClearable && optionValue === value ? null : optionValue)
        }
      />
    </Field>
  );
};

export default ChoiceField;
