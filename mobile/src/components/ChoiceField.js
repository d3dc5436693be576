import chunk from 'lodash/chunk.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '../theme/index.js';
import { useFormField } from '../hooks/useFormField.js';
import Chip from './Chip.js';
import Field from './Field.js';

// Above this font scale, a row holds half as many options.
const LARGE_FONT_SCALE = 1.15;
// A row with more options than this has narrow gaps, so that seven touch targets fit in 360 points.
const MAX_SPACED_COLUMN_COUNT = 4;

/** One choice in a grid of `options`, `{ value, label, accessibilityLabel? }`, for a form `control`. */
const ChoiceField = ({ control, name, rules, label, hint, options, columnCount = 3 }) => {
  const { value, errorMessage, fieldRef, onChange } = useFormField({ control, name, rules });
  const { fontScale } = useWindowDimensions();
  const rowLength = fontScale > LARGE_FONT_SCALE ? Math.ceil(columnCount / 2) : columnCount;
  const rowStyle = [styles.row, rowLength > MAX_SPACED_COLUMN_COUNT && styles.narrowGaps];

  function renderOption(option) {
    return (
      <Chip
        key={option.value}
        role="radio"
        aria-label={option.accessibilityLabel ?? option.label}
        aria-checked={option.value === value}
        label={option.label}
        isSelected={option.value === value}
        style={styles.option}
        onPress={() => onChange(option.value)}
      />
    );
  }

  return (
    <Field ref={fieldRef} label={label} hint={hint} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={label} style={styles.rows}>
        {chunk(options, rowLength).map((rowOptions) => (
          <View key={rowOptions[0].value} style={rowStyle}>
            {rowOptions.map(renderOption)}
          </View>
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  narrowGaps: { gap: 3 },
  option: { flex: 1, paddingHorizontal: 0, borderRadius: RADII.control },
});

export default ChoiceField;
