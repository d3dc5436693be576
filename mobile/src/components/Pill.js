import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useStyles } from '../theme/index.js';
import AppText from './AppText.js';

/** A short status label. `color` is a palette key. */
const Pill = ({ label, color = 'secondaryText' }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.pill}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    pill: {
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xs / 2,
      backgroundColor: palette.raisedSurface,
      borderRadius: RADII.pill,
    },
  });

export default Pill;
