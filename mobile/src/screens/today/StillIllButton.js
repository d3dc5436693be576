import { useNavigation } from '@react-navigation/native';
import { addDays } from '@tercet/engine';

import Button from '../../components/Button.js';
import { useToday } from '../../store/hooks.js';
import { getPeriodRoute } from '../injury/describeInterruption.js';
import { useTimeOff } from './useTimeOff.js';

/** Offers to extend an illness that ended yesterday, since its endDate was an estimate. */
const StillIllButton = () => {
  const navigation = useNavigation();
  const today = useToday();
  const timeOff = useTimeOff(addDays(today, -1));
  if (timeOff?.cause !== 'illness' || timeOff.endDate >= today) return null;
  return (
    <Button
      variant="text"
      icon="thermometer-outline"
      label="Still ill?"
      onPress={() => navigation.navigate(...getPeriodRoute({ ...timeOff, endDate: today }))}
    />
  );
};

export default StillIllButton;
