import { countDaysBetween } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import PhasePill from '../../components/PhasePill.js';
import { useToday, useTraining } from '../../store/hooks.js';
import { SPACING } from '../../theme/index.js';
import { formatCount } from '../../utils/format.js';
import WeekStrip from './WeekStrip.js';

/** The current week at a glance: its number and phase, its sessions, and the days to the race. */
const WeekProgressCard = ({ week, weekCount }) => {
  const today = useToday();
  const { race } = useTraining();
  const daysToRace = race.date ? countDaysBetween(today, race.date) : 0;
  const doneCount = week.sessions.filter(({ status }) => status === 'done').length;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="title">
          Week {week.index} of {weekCount}
        </AppText>
        <PhasePill phase={week.phase} />
      </View>
      <WeekStrip week={week} today={today} />
      <View style={styles.row}>
        <AppText variant="caption" color="secondaryText">
          {week.sessions.length > 0
            ? `${doneCount} of ${formatCount(week.sessions.length, 'session')} done`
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
