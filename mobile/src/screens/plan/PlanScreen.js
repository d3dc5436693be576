import { formatDayMonth, getPlanWarnings } from '@tercet/engine';
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import xor from 'lodash/xor.js';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ScreenFrame from '../../components/ScreenFrame.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useToday, useTraining, useTrainingQuery } from '../../store/hooks.js';
import { SCROLL_CONTENT_STYLE, SPACING } from '../../theme/index.js';
import { GOAL_LABELS } from '../../utils/labels.js';
import PlanWarnings from '../../components/PlanWarnings.js';
import WeekCard from './WeekCard.js';

function describeGoal({ distance, date }, today) {
  if (!date || date < today) return GOAL_LABELS.fitness;
  return `${GOAL_LABELS[distance]} · ${formatDayMonth(date)}`;
}

function listUntrainedLegWarnings(training) {
  return getPlanWarnings(training).filter(({ type }) => type === 'untrainedLeg');
}

/**
 * The plan's weeks. The current week leads one list and past weeks have their own, latest first, so
 * the screen opens at the current week without measuring the rows before it.
 */
const PlanScreen = () => {
  const today = useToday();
  const { plan, race } = useTraining();
  const warnings = useTrainingQuery(listUntrainedLegWarnings);
  const [isShowingPast, setIsShowingPast] = useState(false);
  const [expandedIndexes, setExpandedIndexes] = useState([]);
  const [pastWeeks, remainingWeeks] = partition(plan.weeks, ({ endDate }) => endDate < today);
  const maxLoad = maxBy(plan.weeks, 'plannedLoad').plannedLoad;
  const toggleWeek = useCallback(
    (weekIndex) => setExpandedIndexes((indexes) => xor(indexes, [weekIndex])),
    [],
  );

  const listSwitch = pastWeeks.length > 0 && (
    <Button
      variant="text"
      label={isShowingPast ? 'This week' : 'Past weeks'}
      onPress={() => setIsShowingPast(!isShowingPast)}
    />
  );
  const listHeader = (
    <>
      {!isShowingPast && <PlanWarnings warnings={warnings} />}
      <AppText variant="caption" color="secondaryText">
        Load combines time and intensity: an easy hour is about 50, and an all-out hour is 100.
      </AppText>
    </>
  );

  return (
    <ScreenFrame>
      <ScreenHeader
        title="Plan"
        overline={isShowingPast ? 'Past weeks' : describeGoal(race, today)}
        trailing={listSwitch}
      />
      <FlatList
        key={isShowingPast ? 'past' : 'remaining'}
        data={isShowingPast ? pastWeeks.reverse() : remainingWeeks}
        keyExtractor={({ startDate }) => startDate}
        initialNumToRender={7}
        windowSize={5}
        contentContainerStyle={[SCROLL_CONTENT_STYLE, styles.rows]}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={styles.rows}
        renderItem={({ item: baselineWeek }) => (
          <WeekCard
            startDate={baselineWeek.startDate}
            maxLoad={maxLoad}
            isExpanded={expandedIndexes.includes(baselineWeek.index)}
            onToggle={toggleWeek}
          />
        )}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
});

export default PlanScreen;
