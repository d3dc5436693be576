import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import AppText from '../../components/AppText.js';
import { useToday } from '../../store/hooks.js';
import { SPACING, usePalette } from '../../theme/index.js';
import { PHASE_BADGES } from '../../utils/labels.js';

const BAR_HEIGHT = 10;
const OUTLINE_WIDTH = 1;
const PLANNED_OPACITY = 0.25;

/** A week's completed load over its planned load, under `caption`. The full width is `maxLoad`. */
const LoadBar = ({ week, maxLoad, caption }) => {
  const palette = usePalette();
  const color = palette[PHASE_BADGES[week.phase].color];
  const hasStarted = week.fullWeekStartDate <= useToday();
  const plannedLoad = Math.round(week.fullWeekLoad);
  const completedLoad = Math.round(week.fullWeekCompletedLoad);
  const fullWidthLoad = Math.max(maxLoad, plannedLoad, completedLoad);

  function getBarProps(load) {
    return {
      x: OUTLINE_WIDTH / 2,
      y: OUTLINE_WIDTH / 2,
      width: `${(100 * load) / fullWidthLoad}%`,
      height: BAR_HEIGHT - OUTLINE_WIDTH,
      rx: BAR_HEIGHT / 2,
    };
  }

  return (
    <View style={styles.container}>
      <View style={styles.captions}>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
        <AppText aria-hidden variant="caption" color="secondaryText">
          Load {hasStarted ? `${completedLoad} of ${plannedLoad}` : plannedLoad}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Load: ${completedLoad} completed of ${plannedLoad} planned`}
      >
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect {...getBarProps(fullWidthLoad)} fill={palette.raisedSurface} />
          <Rect
            {...getBarProps(plannedLoad)}
            fill={color}
            fillOpacity={PLANNED_OPACITY}
            stroke={color}
            strokeWidth={OUTLINE_WIDTH}
          />
          <Rect {...getBarProps(completedLoad)} fill={color} />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export default LoadBar;
