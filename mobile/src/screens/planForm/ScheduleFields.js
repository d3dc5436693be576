import { DAYS_PER_WEEK } from '@tercet/engine';

import ChoiceField from '../../components/ChoiceField.js';
import CalendarFields from './CalendarFields.js';
import SessionCountField from './SessionCountField.js';
import { WEEKDAY_OPTIONS } from './weekdays.js';

/** The fields sessionsPerWeek, restDay and longDay, and the optional calendar. */
const ScheduleFields = ({ control }) => (
  <>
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
    <CalendarFields control={control} />
  </>
);

export default ScheduleFields;
