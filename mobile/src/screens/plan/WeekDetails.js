import { formatShortDate, getWeekTotals } from '@tercet/engine';
import partition from 'lodash/partition.js';
import { StyleSheet, View } from 'react-native';

import Agenda from '../../components/Agenda.js';
import AppText from '../../components/AppText.js';
import RacePacing from '../../components/RacePacing.js';
import Section from '../../components/Section.js';
import { useToday, useTraining, useUnits } from '../../store/hooks.js';
import { SPACING, useStyles } from '../../theme/index.js';
import { formatDateRange } from '../../utils/format.js';
import { listSummaries } from '../../utils/sessionSummary.js';

/** An expanded week: its lead-in days, its last seven days and its race. */
const WeekDetails = ({ week }) => {
  const styles = useStyles(createStyles);
  const today = useToday();
  const { plan } = useTraining();
  const units = useUnits();
  const { leadIn, fullWeek } = getWeekTotals(week);
  const [leadInSummaries, fullWeekSummaries] = partition(
    listSummaries(week, plan, units),
    ({ date }) => leadIn && date <= leadIn.endDate,
  );

  function renderAgenda(summaries) {
    if (summaries.length > 0) return <Agenda summaries={summaries} />;
    return <AppText color="secondaryText">No sessions.</AppText>;
  }

  function renderSection(title, { startDate, endDate }, summaries) {
    return (
      <Section title={title}>
        <AppText variant="caption" color="secondaryText">
          {formatDateRange(startDate, endDate, today)}
        </AppText>
        {renderAgenda(summaries)}
      </Section>
    );
  }

  return (
    <View style={styles.details}>
      {leadIn && renderSection('Lead-in', leadIn, leadInSummaries)}
      {leadIn
        ? renderSection('Full week', fullWeek, fullWeekSummaries)
        : renderAgenda(fullWeekSummaries)}
      {week.race && (
        <View style={styles.race}>
          <Section title={`Race day · ${formatShortDate(week.endDate)}`}>
            <RacePacing race={week.race} date={week.endDate} />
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
