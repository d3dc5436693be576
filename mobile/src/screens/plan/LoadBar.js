import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import AppText from '../../components/AppText.js';
import { SPACING, usePalette } from '../../theme/index.js';
import { PHASE_BADGES } from '../../utils/labels.js';

const BAR_HEIGHT = 8;
const PLANNED_OPACITY = 0.4;

/** A week's completed load over its planned load. The full width stands for `maxLoad`. */
const LoadBar = ({ week, maxLoad }) => {
  const palette = usePalette();
  const color = palette[PHASE_BADGES[week.phase].color];
  const plannedLoad = Math.round(week.fullWeekLoad);
  const completedLoad = Math.round(week.fullWeekCompletedLoad);
  const fullWidthLoad = Math.max(maxLoad, plannedLoad, completedLoad);

  function getBarProps(load) {
    return { width: `${(100 * load) / fullWidthLoad}%`, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Load: ${completedLoad} completed of ${plannedLoad} planned`}
      style={styles.row}
    >
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect {...getBarProps(fullWidthLoad)} fill={palette.raisedSurface} />
          <Rect {...getBarProps(plannedLoad)} fill={color} fillOpacity={PLANNED_OPACITY} />
          <Rect {...getBarProps(completedLoad)} fill={color} />
        </Svg>
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.figures}>
        Load {completedLoad > 0 ? `${completedLoad} of ${plannedLoad}` : plannedLoad}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // A fixed share of the row, so that the bars of different weeks compare.
  bar: { width: '60%' },
  figures: { flex: 1, textAlign: 'right' },
});

export default LoadBar;
