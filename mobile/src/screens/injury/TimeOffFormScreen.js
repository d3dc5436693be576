import { addDays } from '@tercet/engine';
import { useForm } from 'react-hook-form';

import AppText from '../../components/AppText.js';
import CommandFormScreen from '../../components/CommandFormScreen.js';
import RadioListField from '../../components/RadioListField.js';
import { useToday } from '../../store/hooks.js';
import PeriodDateFields from './PeriodDateFields.js';

const CAUSE_OPTIONS = [
  { value: 'illness', label: 'Illness', detail: 'Your first days back are short and easy.' },
  { value: 'break', label: 'A break', detail: 'A holiday, work, family or anything else.' },
];

/** Adds time off or, with `adjustmentId`, corrects it. The route's params are the initial values. */
const TimeOffFormScreen = ({ route: { params = {} } }) => {
  const today = useToday();
  const form = useForm({
    defaultValues: { cause: null, startDate: today, endDate: addDays(today, 2), ...params },
  });
  return (
    <CommandFormScreen
      title={params.adjustmentId ? 'Edit time off' : 'Add time off'}
      commandName={params.adjustmentId ? 'updatePeriod' : 'addTimeOff'}
      form={form}
    >
      <AppText color="secondaryText">
        Sessions on these days are removed, and never made up. You can add past days too.
      </AppText>
      <RadioListField
        control={form.control}
        name="cause"
        rules={{ required: 'Choose illness or a break.' }}
        label="Is it illness or a break?"
        options={CAUSE_OPTIONS}
      />
      <PeriodDateFields form={form} />
    </CommandFormScreen>
  );
};

export default TimeOffFormScreen;
