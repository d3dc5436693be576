import chunk from 'lodash/chunk.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/index.js';
import Chip from './Chip.js';

// Above this font scale, as in too narrow a window, a row holds half as many options.
const LARGE_FONT_SCALE = 1.15;
// A row with more options than this has narrow gaps, so that seven touch targets fit in 360 points.
const MAX_SPACED_COLUMN_COUNT = 4;

/**
 * A grid of `options`, `{ value, label, accessibilityLabel? }`: radio buttons, or checkboxes with
 * `isMultiple`. `isSelected` and `onSelect` receive an option's value.
 */
const ChipGrid = ({ label, options, columnCount = 3, isMultiple, isSelected, onSelect }) => {
  const { fontScale, width } = useWindowDimensions();
  const isTooNarrow = columnCount * MIN_TOUCH_SIZE > width - 2 * SPACING.lg;
  const rowLength =
    isTooNarrow || fontScale > LARGE_FONT_SCALE ? Math.ceil(columnCount / 2) : columnCount;
  const rowStyle = [styles.row, rowLength > MAX_SPACED_COLUMN_COUNT && styles.narrowGaps];

  function renderOption(option) {
    return (
      <Chip
        key={option.value}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-label={option.accessibilityLabel ?? option.label}
        aria-checked={isSelected(option.value)}
        label={option.label}
        isSelected={isSelected(option.value)}
        style={styles.option}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.rows}>
      {chunk(options, rowLength).map((rowOptions) => (
        <View key={rowOptions[0].value} style={rowStyle}>
          {rowOptions.map(renderOption)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  narrowGaps: { gap: 3 },
  option: { flex: 1, paddingHorizontal: 0, borderRadius: RADII.control },
});

export default ChipGrid;
