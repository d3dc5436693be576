import { useNavigation } from '@react-navigation/native';
import { getWeekdayName } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import SportGlyph from '../../components/SportGlyph.js';
import Touchable from '../../components/Touchable.js';
import { MAX_FONT_SCALES, RADII, SPACING, useStyles } from '../../theme/index.js';
import { SPORT_LABELS } from '../../utils/labels.js';
import { getDisplayStatus, STATUS_BADGES } from '../../utils/sessionSummary.js';

const MARKER_SIZE = 16;

function listDayWorkouts(week, date) {
  const unplannedLogs = week.unplannedLogs.map((log) => ({ ...log, status: 'done' }));
  return [...week.sessions, ...unplannedLogs].filter((workout) => workout.date === date);
}

function describeWorkout(workout) {
  const statusText = STATUS_BADGES[getDisplayStatus(workout)]?.label.toLowerCase();
  return [SPORT_LABELS[workout.sport], statusText].filter(Boolean).join(' ');
}

function renderMarker(workout) {
  const { id, sport } = workout;
  const status = getDisplayStatus(workout);
  if (status === 'done') {
    return <Icon key={id} name="checkmark-circle" color={sport} size={MARKER_SIZE} />;
  }
  if (status === 'skipped') return <Icon key={id} name="close" size={MARKER_SIZE} />;
  if (status === 'missed') return <Icon key={id} name="ellipse-outline" size={MARKER_SIZE} />;
  // A day is too narrow for both glyphs of a brick beside another session.
  const glyphSport = sport === 'brick' ? 'bike' : sport;
  return <SportGlyph key={id} sport={glyphSport} color={sport} size={MARKER_SIZE} />;
}

/** Returns the `markers` of date, and a `text` that says the same. */
function describeDay(week, date) {
  if (week.race && date === week.endDate) {
    return { text: 'Race', markers: <Icon name="flag" color="brand" size={MARKER_SIZE} /> };
  }
  const workouts = listDayWorkouts(week, date);
  if (workouts.length === 0) {
    const markers = <Icon name="remove" color="controlBorder" size={MARKER_SIZE} />;
    return { text: 'No sessions', markers };
  }
  return { text: workouts.map(describeWorkout).join(', '), markers: workouts.map(renderMarker) };
}

/** A button for each of `dates`, with a marker for each workout. It opens that day. */
const WeekStrip = ({ week, dates, today }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  function renderDay(date) {
    const { text, markers } = describeDay(week, date);
    return (
      <Touchable
        key={date}
        aria-label={`${getWeekdayName(date)}: ${text}`}
        style={[styles.day, date === today && styles.today]}
        onPress={() => navigation.navigate('Day', { date })}
      >
        <AppText
          variant="label"
          color={date === today ? 'brand' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
        >
          {getWeekdayName(date)[0]}
        </AppText>
        <View style={styles.markers}>{markers}</View>
      </Touchable>
    );
  }

  return <View style={styles.strip}>{dates.map(renderDay)}</View>;
};

const createStyles = (palette) =>
  StyleSheet.create({
    // The strip takes part of its card's padding, so that seven touch targets fit in 375 points.
    strip: { flexDirection: 'row', gap: 2, marginHorizontal: -SPACING.sm },
    day: {
      flex: 1,
      minWidth: 0,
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
