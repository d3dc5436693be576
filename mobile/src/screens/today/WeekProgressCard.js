import { countDaysBetween, DAYS_PER_WEEK, listDates } from '@tercet/engine';
import chunk from 'lodash/chunk.js';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Pill from '../../components/Pill.js';
import { useToday, useTraining } from '../../store/hooks.js';
import { SPACING } from '../../theme/index.js';
import { formatCount } from '../../utils/format.js';
import { PHASE_BADGES } from '../../utils/labels.js';
import WeekStrip from './WeekStrip.js';

/** Returns the week's last seven dates or, during its lead-in, seven dates that include today. */
function listShownDates({ startDate, fullWeekStartDate, endDate }, today) {
  const dates = listDates(today < fullWeekStartDate ? startDate : fullWeekStartDate, endDate);
  return chunk(dates, DAYS_PER_WEEK).find((chunkDates) => chunkDates.includes(today));
}

/** The current week's index, phase and sessions, and the days to the race. */
const WeekProgressCard = ({ week, weekCount }) => {
  const today = useToday();
  const { race } = useTraining();
  const daysToRace = race.date ? countDaysBetween(today, race.date) : 0;
  const dates = listShownDates(week, today);
  const sessions = week.sessions.filter(({ date }) => dates.includes(date));
  const doneCount = sessions.filter(({ status }) => status === 'done').length;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="title">
          Week {week.index} of {weekCount}
        </AppText>
        <Pill {...PHASE_BADGES[week.phase]} />
      </View>
      <WeekStrip week={week} dates={dates} today={today} />
      <View style={styles.row}>
        <AppText variant="caption" color="secondaryText">
          {sessions.length > 0
            ? `${doneCount} of ${formatCount(sessions.length, 'session')} done`
            : 'No sessions this week'}
        </AppText>
        {daysToRace > 0 && (
          <AppText variant="caption">{formatCount(daysToRace, 'day')} to your race</AppText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export default WeekProgressCard;
