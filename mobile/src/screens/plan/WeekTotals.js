import { formatDuration, getWeekTotals } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import { useToday } from '../../store/hooks.js';
import { SPACING } from '../../theme/index.js';
import { formatDateRange } from '../../utils/format.js';
import { PHASE_BADGES } from '../../utils/labels.js';
import ProgressBar from './ProgressBar.js';

/**
 * The dates, hours and load of a whole `week`. Lead-in days get a bar of their own, so that the bars
 * of all weeks compare seven days.
 */
const WeekTotals = ({ week, maxLoad }) => {
  const today = useToday();
  const { total, leadIn, fullWeek } = getWeekTotals(week);

  function renderBar({ plannedLoad, completedLoad }) {
    const label = `Load: ${completedLoad} completed of ${plannedLoad} planned`;
    return (
      <View accessible role="img" aria-label={label}>
        <ProgressBar
          plannedValue={plannedLoad}
          completedValue={completedLoad}
          maxValue={maxLoad}
          color={PHASE_BADGES[week.phase].color}
        />
      </View>
    );
  }

  function renderCaption({ startDate, endDate, durationMin, plannedLoad, completedLoad }, label) {
    const textProps = { variant: 'caption', color: label ? 'secondaryText' : 'text' };
    return (
      <View style={styles.caption}>
        <AppText {...textProps}>
          {label ?? formatDateRange(startDate, endDate, today)} · {formatDuration(durationMin)}
        </AppText>
        <AppText aria-hidden {...textProps}>
          Load {startDate <= today ? `${completedLoad} of ${plannedLoad}` : plannedLoad}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {renderCaption(total)}
      {leadIn && (
        <>
          {renderCaption(leadIn, 'Lead-in')}
          {renderBar(leadIn)}
          {renderCaption(fullWeek, 'Full week')}
        </>
      )}
      {renderBar(fullWeek)}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export default WeekTotals;
