import { StyleSheet, TextInput } from 'react-native';

import {
  FONT_FAMILIES,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
  usePalette,
  useStyles,
} from '../theme/index.js';

const AppTextInput = ({ isInvalid, style, ...inputProps }) => {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALES.content}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.brand}
      style={[styles.input, isInvalid && styles.invalid, style]}
      {...inputProps}
    />
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    input: {
      minHeight: 48,
      padding: SPACING.md,
      color: palette.text,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 17,
      backgroundColor: palette.surface,
      borderColor: palette.controlBorder,
      borderRadius: RADII.control,
      borderWidth: 1,
    },
    invalid: { borderColor: palette.danger },
  });

export default AppTextInput;
