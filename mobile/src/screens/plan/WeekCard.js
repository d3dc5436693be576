import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import Pill from '../../components/Pill.js';
import Touchable from '../../components/Touchable.js';
import { useToday, useTraining } from '../../store/hooks.js';
import { SPACING, useStyles } from '../../theme/index.js';
import { PHASE_BADGES } from '../../utils/labels.js';
import WeekDetails from './WeekDetails.js';
import WeekTotals from './WeekTotals.js';

/** A `week` of getWeeks, which expands to its sessions. */
const WeekCard = ({ week, maxLoad, isExpanded, onToggle }) => {
  const styles = useStyles(createStyles);
  const today = useToday();
  const training = useTraining();
  const isCurrent = week.startDate <= today && today <= week.endDate;
  const currentText = today < week.fullWeekStartDate ? 'Now in the lead-in' : 'This week';
  const overline = [isCurrent && currentText, week.race && 'Race week'].filter(Boolean).join(' · ');

  return (
    <Card style={[styles.card, isCurrent && styles.current]}>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.summary}
        onPress={() => onToggle(week.index)}
      >
        {Boolean(overline) && (
          <AppText variant="label" color="brand">
            {overline}
          </AppText>
        )}
        <View style={styles.heading}>
          <View style={styles.title}>
            <AppText variant="title">
              Week {week.index} of {training.plan.weeks.length}
            </AppText>
            <Pill {...PHASE_BADGES[week.phase]} />
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </View>
        <WeekTotals week={week} maxLoad={maxLoad} />
      </Touchable>
      {isExpanded && <WeekDetails week={week} />}
    </Card>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: 0 },
    current: { borderColor: palette.brand },
    summary: { gap: SPACING.xs, paddingVertical: SPACING.md },
    heading: { flexDirection: 'row', alignItems: 'center' },
    title: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
    },
  });

export default memo(WeekCard);
