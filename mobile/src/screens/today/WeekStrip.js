import { getWeekdayName } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import SportGlyph from '../../components/SportGlyph.js';
import { RADII, SPACING, useStyles } from '../../theme/index.js';

const MARKER_SIZE = 16;

function renderWorkoutMarker({ id, sport, status }) {
  if (status === 'done') {
    return <Icon key={id} name="checkmark-circle" color={sport} size={MARKER_SIZE} />;
  }
  if (status === 'skipped') return <Icon key={id} name="close" size={MARKER_SIZE} />;
  // A day is too narrow for both glyphs of a brick beside another session.
  const glyphSport = sport === 'brick' ? 'bike' : sport;
  return <SportGlyph key={id} sport={glyphSport} color={sport} size={MARKER_SIZE} />;
}

function renderDayMarkers(week, date) {
  if (week.race && date === week.endDate) {
    return <Icon name="flag" color="brand" size={MARKER_SIZE} />;
  }
  const unplannedLogs = week.unplannedLogs.map((log) => ({ ...log, status: 'done' }));
  const workouts = [...week.sessions, ...unplannedLogs].filter((workout) => workout.date === date);
  if (workouts.length === 0) return <Icon name="remove" color="controlBorder" size={MARKER_SIZE} />;
  return workouts.map(renderWorkoutMarker);
}

/** A marker for each workout on `dates`. It is decorative: the card counts them in text. */
const WeekStrip = ({ week, dates, today }) => {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.strip}>
      {dates.map((date) => (
        <View key={date} style={[styles.day, date === today && styles.today]}>
          <AppText variant="label" color={date === today ? 'brand' : 'secondaryText'}>
            {getWeekdayName(date)[0]}
          </AppText>
          <View style={styles.markers}>{renderDayMarkers(week, date)}</View>
        </View>
      ))}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', gap: SPACING.xs },
    day: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: SPACING.xs,
      backgroundColor: palette.background,
      borderColor: palette.background,
      borderRadius: RADII.control,
      borderWidth: 1,
    },
    today: { borderColor: palette.brand },
    markers: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      marginVertical: 2,
    },
  });

export default WeekStrip;
