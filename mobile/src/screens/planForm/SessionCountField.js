import { LIMITS } from '@tercet/engine';
import { useController } from 'react-hook-form';

import Field from '../../components/Field.js';
import Stepper from './Stepper.js';

const { min, max } = LIMITS.sessionsPerWeek;

/** A stepper for `sessionsPerWeek`. */
const SessionCountField = ({ control }) => {
  const { value, onChange } = useController({ control, name: 'sessionsPerWeek' }).field;
  return (
    <Field label="Sessions per week" hint="With seven or more, some days have two.">
      <Stepper
        text={value}
        valueLabel={`${value} sessions a week`}
        decrease={{
          label: 'Fewer sessions',
          disabled: value <= min,
          onPress: () => onChange(value - 1),
        }}
        increase={{
          label: 'More sessions',
          disabled: value >= max,
          onPress: () => onChange(value + 1),
        }}
      />
    </Field>
  );
};

export default SessionCountField;
