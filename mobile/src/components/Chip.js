import { StyleSheet } from 'react-native';

import { RADII, SPACING, useStyles } from '../theme/index.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** A compact button with `label`, filled when `isSelected`. */
const Chip = ({ label, isSelected, style, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected, style]} {...touchableProps}>
      <AppText variant="strong" color={isSelected ? 'onBrand' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    chip: {
      justifyContent: 'center',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      backgroundColor: palette.surface,
      borderColor: palette.controlBorder,
      borderRadius: RADII.sheet,
      borderWidth: 1,
    },
    selected: { backgroundColor: palette.brand, borderColor: palette.brand },
    label: { textAlign: 'center' },
  });

export default Chip;
