import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import { getPeriodRoute } from '../injury/describeInterruption.js';
import { useTimeOff } from './useTimeOff.js';

const EMPTY_STATES_BY_CAUSE = {
  illness: {
    icon: 'thermometer-outline',
    title: 'Rest and get well',
    message: 'There will be nothing to make up, and your plan eases you back in.',
  },
  break: {
    icon: 'pause-outline',
    title: 'Time off',
    message: 'Take the time you need. There will be nothing to make up when you’re back.',
  },
};

/** The time off that includes `date`, with a button to its form. */
const TimeOffCard = ({ date }) => {
  const navigation = useNavigation();
  const timeOff = useTimeOff(date);
  return (
    <Card>
      <EmptyState {...EMPTY_STATES_BY_CAUSE[timeOff.cause]}>
        <Button
          variant="text"
          label="Change the dates"
          onPress={() => navigation.navigate(...getPeriodRoute(timeOff))}
        />
      </EmptyState>
    </Card>
  );
};

export default TimeOffCard;
