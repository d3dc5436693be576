import { formatDayMonth, getWeeks } from '@tercet/engine';
import maxBy from 'lodash/maxBy.js';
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
import PastWeekCard from './PastWeekCard.js';
import Readiness from './Readiness.js';
import WeekCard from './WeekCard.js';

function describeGoal({ distance, date }, today) {
  if (!date || date < today) return GOAL_LABELS.fitness;
  return `${GOAL_LABELS[distance]} · ${formatDayMonth(date)}`;
}

// A future week depends on those before it, so they are derived together.
function getRemainingWeeks(training, context) {
  return getWeeks(training, { fromDate: context.today }, context);
}

/**
 * The plan's weeks. The current week leads one list and past weeks have their own, latest first, so
 * the screen opens at the current week without measuring the rows before it.
 */
const PlanScreen = () => {
  const today = useToday();
  const { plan, race } = useTraining();
  const [isShowingPast, setIsShowingPast] = useState(false);
  const [expandedIndexes, setExpandedIndexes] = useState([]);
  const remainingWeeks = useTrainingQuery(getRemainingWeeks);
  const pastWeeks = plan.weeks.filter(({ endDate }) => endDate < today).reverse();
  const maxLoad = maxBy(plan.weeks, 'plannedLoad').plannedLoad;
  const toggleWeek = useCallback(
    (weekIndex) => setExpandedIndexes((indexes) => xor(indexes, [weekIndex])),
    [],
  );

  function renderWeek({ item: week }) {
    const cardProps = {
      maxLoad,
      isExpanded: expandedIndexes.includes(week.index),
      onToggle: toggleWeek,
    };
    if (isShowingPast) return <PastWeekCard startDate={week.startDate} {...cardProps} />;
    return <WeekCard week={week} {...cardProps} />;
  }

  const listSwitch = pastWeeks.length > 0 && (
    <Button
      variant="text"
      label={isShowingPast ? 'This week' : 'Past weeks'}
      onPress={() => setIsShowingPast(!isShowingPast)}
    />
  );
  const listHeader = (
    <>
      {!isShowingPast && <Readiness />}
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
        data={isShowingPast ? pastWeeks : remainingWeeks}
        keyExtractor={({ startDate }) => startDate}
        initialNumToRender={7}
        windowSize={5}
        contentContainerStyle={[SCROLL_CONTENT_STYLE, styles.rows]}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={styles.rows}
        renderItem={renderWeek}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
});

export default PlanScreen;
