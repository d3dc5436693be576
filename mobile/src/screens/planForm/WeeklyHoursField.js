import DurationField from '../../components/DurationField.js';

/** The field of `currentWeeklyHours`. */
const WeeklyHoursField = (fieldProps) => (
  <DurationField
    name="currentWeeklyHours"
    label="Current weekly hours"
    unit="hours"
    {...fieldProps}
  />
);

export default WeeklyHoursField;
