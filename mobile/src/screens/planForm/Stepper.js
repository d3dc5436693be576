import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import IconButton from '../../components/IconButton.js';
import { RADII, useStyles } from '../../theme/index.js';

/**
 * `text` between a `decrease` and an `increase` button, each `{ label, disabled, onPress }`. Screen
 * readers announce `valueLabel`.
 */
const Stepper = ({ text, valueLabel, textVariant = 'heading', decrease, increase, style }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.stepper, style]}>
      <IconButton icon="remove" isRepeatable style={styles.button} {...decrease} />
      <AppText variant={textVariant} accessibilityLiveRegion="polite" aria-label={valueLabel}>
        {text}
      </AppText>
      <IconButton icon="add" isRepeatable style={styles.button} {...increase} />
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: palette.surface,
      borderColor: palette.controlBorder,
      borderRadius: RADII.control,
      borderWidth: 1,
    },
    button: { flex: 1 },
  });

export default Stepper;
