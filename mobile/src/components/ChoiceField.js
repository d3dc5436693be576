import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/index.js';
import Chip from './Chip.js';
import Field from './Field.js';

/** One choice among `options` of `{ value, label, accessibilityLabel? }`, for a form `control`. */
const ChoiceField = ({ control, name, label, hint, options }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={option.value === field.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ChoiceField;
