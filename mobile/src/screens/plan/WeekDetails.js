import { formatShortDate } from '@tercet/engine';
import partition from 'lodash/partition.js';
import { StyleSheet, View } from 'react-native';

import Agenda from '../../components/Agenda.js';
import AppText from '../../components/AppText.js';
import RacePacing from '../../components/RacePacing.js';
import Section from '../../components/Section.js';
import { SPACING, useStyles } from '../../theme/index.js';
import { listSummaries } from '../../utils/sessionSummary.js';

/** An expanded week: its lead-in days, its last seven days and its race. */
const WeekDetails = ({ week }) => {
  const styles = useStyles(createStyles);
  const [leadInSummaries, fullWeekSummaries] = partition(
    listSummaries(week),
    ({ date }) => date < week.fullWeekStartDate,
  );
  const fullWeekAgenda =
    fullWeekSummaries.length > 0 ? (
      <Agenda summaries={fullWeekSummaries} />
    ) : (
      <AppText color="secondaryText">No sessions this week.</AppText>
    );

  return (
    <View style={styles.details}>
      {leadInSummaries.length > 0 ? (
        <>
          <Section title="Lead-in">
            <AppText variant="caption" color="secondaryText">
              Extra days before this week’s seven. Its hours and load leave them out.
            </AppText>
            <Agenda summaries={leadInSummaries} />
          </Section>
          <Section title={`Week ${week.index}`}>{fullWeekAgenda}</Section>
        </>
      ) : (
        fullWeekAgenda
      )}
      {week.race && (
        <View style={styles.race}>
          <Section title={`Race day · ${formatShortDate(week.endDate)}`}>
            <RacePacing race={week.race} />
          </Section>
        </View>
      )}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    details: {
      gap: SPACING.sm,
      paddingVertical: SPACING.sm,
      borderTopColor: palette.border,
      borderTopWidth: 1,
    },
    race: { paddingBottom: SPACING.sm },
  });

export default WeekDetails;
