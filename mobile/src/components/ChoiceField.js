import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/index.js';
import Chip from './Chip.js';
import Field from './Field.js';

/**
 * One choice among `options` of `{ value, label, accessibilityLabel? }`, for a form `control`.
 * `isCompact` fits seven short labels in one row.
 */
const ChoiceField = ({ control, name, label, hint, options, rules, isCompact }) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.options, isCompact && styles.compactOptions]}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={option.value === field.value}
            label={option.label}
            isSelected={option.value === field.value}
            style={isCompact && styles.compactChip}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  compactOptions: { columnGap: 3 },
  compactChip: {
    flexGrow: 1,
    maxWidth: '24%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
});

export default ChoiceField;
