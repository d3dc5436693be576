import { DAYS_PER_WEEK, getDefaultWeeklyHours, WEEKDAY_NAMES } from '@tercet/engine';
import { useWatch } from 'react-hook-form';

import ChoiceField from '../../components/ChoiceField.js';
import TextField from '../../components/TextField.js';
import { goalSchema } from './sectionSchemas.js';
import SessionCountField from './SessionCountField.js';

const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
  value: weekday,
  label: WEEKDAY_NAMES[weekday].slice(0, 3),
  accessibilityLabel: WEEKDAY_NAMES[weekday],
}));

/** The athlete's week: its sessions, rest day, long day and current volume. */
const ScheduleFields = ({ control }) => {
  const defaultHours = getDefaultWeeklyHours(goalSchema.parse(useWatch({ control })));
  return (
    <>
      <TextField
        control={control}
        name="currentWeeklyHours"
        label="Current weekly hours"
        hint={`How much you train now. If empty, we use ${defaultHours}.`}
        placeholder={String(defaultHours)}
        keyboardType="decimal-pad"
      />
      <SessionCountField control={control} />
      <ChoiceField
        control={control}
        name="restDay"
        label="Rest day"
        options={WEEKDAY_OPTIONS}
        columnCount={DAYS_PER_WEEK}
      />
      <ChoiceField
        control={control}
        name="longDay"
        label="Long day"
        hint="The day for your longest ride or run."
        options={WEEKDAY_OPTIONS}
        rules={{ deps: 'restDay' }}
        columnCount={DAYS_PER_WEEK}
      />
    </>
  );
};

export default ScheduleFields;
