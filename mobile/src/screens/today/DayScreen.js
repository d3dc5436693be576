import { getDay } from '@tercet/engine';
import { useCallback } from 'react';

import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useTrainingQuery } from '../../store/hooks.js';
import { formatWeekdayDate } from '../../utils/format.js';
import DayWorkouts from './DayWorkouts.js';

/** The workouts of the route's `date`, a day of the week strip. */
const DayScreen = ({ navigation, route }) => {
  const { date } = route.params;
  const day = useTrainingQuery(
    useCallback((training, context) => getDay(training, { date }, context), [date]),
  );
  return (
    <Screen header={<ScreenHeader title={formatWeekdayDate(date)} onBack={navigation.goBack} />}>
      <DayWorkouts day={day} />
    </Screen>
  );
};

export default DayScreen;
