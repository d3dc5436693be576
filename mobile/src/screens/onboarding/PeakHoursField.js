import { formatDuration, LIMITS } from '@tercet/engine';
import { useController } from 'react-hook-form';

import Field from '../../components/Field.js';
import Stepper from '../planForm/Stepper.js';

const STEP_HOURS = 0.5;

/** A stepper that lowers `maxWeeklyHours` from no limit, at which the peak is unlimitedPeakHours. */
const PeakHoursField = ({ control, unlimitedPeakHours }) => {
  const { value, onChange } = useController({ control, name: 'maxWeeklyHours' }).field;
  const hours = Number(value) || Math.ceil(unlimitedPeakHours / STEP_HOURS) * STEP_HOURS;
  const text = value ? formatDuration(hours * 60) : 'No limit';
  const setHours = (newHours) => onChange(newHours < unlimitedPeakHours ? String(newHours) : '');
  return (
    <Field label="Most hours in a week" hint="Too much for you? Lower the peak.">
      <Stepper
        text={text}
        textVariant="title"
        valueLabel={`Most hours in a week: ${text}`}
        decrease={{
          label: 'Lower the peak',
          disabled: hours <= LIMITS.maxWeeklyHours.min,
          onPress: () => setHours(hours - STEP_HOURS),
        }}
        increase={{
          label: 'Raise the peak',
          disabled: !value,
          onPress: () => setHours(hours + STEP_HOURS),
        }}
      />
    </Field>
  );
};

export default PeakHoursField;
