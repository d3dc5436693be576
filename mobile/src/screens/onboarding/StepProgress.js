import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useStyles } from '../../theme/index.js';

/** One segment a step, filled up to `stepIndex`. The header gives the same position in words. */
const StepProgress = ({ stepIndex, stepCount }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.track} aria-hidden>
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.filled]} />
      ))}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
    },
    segment: { flex: 1, height: 4, backgroundColor: palette.border, borderRadius: RADII.pill },
    filled: { backgroundColor: palette.brand },
  });

export default StepProgress;
