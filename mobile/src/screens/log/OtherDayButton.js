import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button.js';
import { useToday, useTraining } from '../../store/hooks.js';
import { findOtherLogDate } from './logForm.js';

/** Opens the log form with a choice of date, when `session` can be logged on another one. */
const OtherDayButton = ({ session }) => {
  const navigation = useNavigation();
  const training = useTraining();
  const today = useToday();
  if (!findOtherLogDate(training, session, today)) return null;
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
