import TextField from '../../components/TextField.js';

/** The text field of `currentWeeklyHours`. */
const WeeklyHoursField = (fieldProps) => (
  <TextField
    name="currentWeeklyHours"
    label="Current weekly hours"
    keyboardType="numbers-and-punctuation"
    {...fieldProps}
  />
);

export default WeeklyHoursField;
