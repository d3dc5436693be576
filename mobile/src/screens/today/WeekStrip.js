import { DAYS_PER_WEEK, getWeekdayName, listDates } from '@tercet/engine';
import chunk from 'lodash/chunk.js';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import { RADII, SPACING, useStyles } from '../../theme/index.js';

const MARKER_SIZE = 15;
const MARKER_ICONS_BY_STATUS = {
  planned: 'ellipse-outline',
  eased: 'ellipse-outline',
  done: 'checkmark-circle',
  skipped: 'close',
};

/** Returns the week's last seven dates or, during its lead-in, seven dates that include today. */
function listShownDates({ startDate, fullWeekStartDate, endDate }, today) {
  const dates = listDates(today < fullWeekStartDate ? startDate : fullWeekStartDate, endDate);
  return chunk(dates, DAYS_PER_WEEK).find((chunkDates) => chunkDates.includes(today));
}

function listMarkers(week, date) {
  if (week.race && date === week.endDate) return [{ id: 'race', icon: 'flag', color: 'brand' }];
  const unplannedLogs = week.unplannedLogs.map((log) => ({ ...log, status: 'done' }));
  const markers = [...week.sessions, ...unplannedLogs]
    .filter((workout) => workout.date === date)
    .map(({ id, sport, status }) => ({ id, icon: MARKER_ICONS_BY_STATUS[status], color: sport }));
  return markers.length > 0 ? markers : [{ id: 'empty', icon: 'remove', color: 'controlBorder' }];
}

/** Seven days with a marker for each workout. It is decorative: the card says the same in text. */
const WeekStrip = ({ week, today }) => {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.strip}>
      {listShownDates(week, today).map((date) => (
        <View key={date} style={[styles.day, date === today && styles.today]}>
          <AppText variant="label" color={date === today ? 'brand' : 'secondaryText'}>
            {getWeekdayName(date)[0]}
          </AppText>
          <View style={styles.markers}>
            {listMarkers(week, date).map(({ id, icon, color }) => (
              <Icon key={id} name={icon} color={color} size={MARKER_SIZE} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    strip: { flexDirection: 'row' },
    day: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: SPACING.xs,
      borderRadius: RADII.control,
    },
    today: { backgroundColor: palette.raisedSurface },
    markers: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      marginVertical: 2,
    },
  });

export default WeekStrip;
