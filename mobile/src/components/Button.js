import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SPACING, usePalette, useStyles } from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const CONTENT_COLORS = { primary: 'onBrand', secondary: 'text', danger: 'danger', text: 'brand' };

/** A labelled button. `variant` is primary, secondary, danger or text. */
const Button = ({
  label,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style,
  ...touchableProps
}) => {
  const styles = useStyles(createStyles);
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText variant="strong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADII.control,
      borderWidth: 1,
    },
    primary: { backgroundColor: palette.brand, borderColor: palette.brand },
    secondary: { borderColor: palette.controlBorder },
    danger: { borderColor: palette.danger },
    text: { borderWidth: 0, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
    label: { flexShrink: 1, textAlign: 'center' },
  });

export default Button;
