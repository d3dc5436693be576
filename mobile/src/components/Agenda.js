import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../store/hooks.js';
import { SPACING, useStyles } from '../theme/index.js';
import AgendaRow from './AgendaRow.js';
import AppText from './AppText.js';

// The date column has a fixed width.
const MAX_DATE_FONT_SCALE = 1.2;

/** The `summaries` of listSummaries, day by day. */
const Agenda = ({ summaries }) => {
  const styles = useStyles(createStyles);
  const today = useToday();
  const days = Object.entries(groupBy(sortBy(summaries, 'date'), 'date'));
  return (
    <View>
      {days.map(([date, daySummaries], dayIndex) => {
        const dateProps = {
          color: date === today ? 'brand' : 'secondaryText',
          maxFontSizeMultiplier: MAX_DATE_FONT_SCALE,
        };
        return (
          <View key={date} style={[styles.day, dayIndex > 0 && styles.divider]}>
            <View aria-hidden style={styles.date}>
              <AppText variant="label" {...dateProps}>
                {moment.utc(date).format('ddd')}
              </AppText>
              <AppText variant="title" {...dateProps}>
                {moment.utc(date).format('D')}
              </AppText>
            </View>
            <View style={styles.rows}>
              {daySummaries.map((summary) => (
                <AgendaRow key={summary.id} summary={summary} />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    day: { flexDirection: 'row', paddingVertical: SPACING.xs },
    divider: { borderTopColor: palette.border, borderTopWidth: 1 },
    date: { width: 42, paddingTop: SPACING.sm },
    rows: { flex: 1 },
  });

export default Agenda;
