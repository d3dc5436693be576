import { useNavigation } from '@react-navigation/native';
import { getLogDateRange, listDates } from '@tercet/engine';

import Button from '../../components/Button.js';
import { useToday, useTraining } from '../../store/hooks.js';

/** Opens the log form with a choice of date, when `session` can be logged on another one. */
const OtherDayButton = ({ session }) => {
  const navigation = useNavigation();
  const { fromDate, toDate } = getLogDateRange(useTraining(), session.id, { today: useToday() });
  if (listDates(fromDate, toDate).every((date) => date === session.date)) return null;
  return (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label="I did this on another day"
      onPress={() => navigation.navigate('Log', { sessionId: session.id, isOtherDay: true })}
    />
  );
};

export default OtherDayButton;
