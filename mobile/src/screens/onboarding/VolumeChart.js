import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import { SPACING, useStyles } from '../../theme/index.js';

const EASY_PHASES = ['recovery', 'taper'];

/** A decorative bar for the `durationMin` of each of `weeks`. A full bar is `maxDurationMin`. */
const VolumeChart = ({ weeks, maxDurationMin, endLabel }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.chart}>
      <View style={styles.bars} aria-hidden>
        {weeks.map(({ index, phase, durationMin }) => (
          <View
            key={index}
            style={[
              styles.bar,
              EASY_PHASES.includes(phase) && styles.easyBar,
              { height: `${(100 * durationMin) / maxDurationMin}%` },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        <AppText variant="caption" color="secondaryText" aria-hidden>
          Dips are easy weeks
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {endLabel}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    chart: { gap: SPACING.xs },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: 64 },
    bar: { flex: 1, backgroundColor: palette.brand, borderRadius: 2 },
    easyBar: { opacity: 0.4 },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.md,
    },
  });

export default VolumeChart;
