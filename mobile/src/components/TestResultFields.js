import MinutesSecondsField from './MinutesSecondsField.js';
import TextField from './TextField.js';

/** The fields of a sport's threshold test. utils/testResultForm.js has their values and schema. */
const TestResultFields = ({ control, sport }) => (
  <>
    {sport === 'swim' && (
      <>
        <MinutesSecondsField control={control} name="testResult.swim400Sec" label="400 m time" />
        <MinutesSecondsField control={control} name="testResult.swim200Sec" label="200 m time" />
      </>
    )}
    {sport === 'bike' && (
      <TextField
        control={control}
        name="testResult.avgPowerW"
        label="20-minute average power (W)"
        keyboardType="number-pad"
      />
    )}
    {sport === 'run' && (
      <MinutesSecondsField
        control={control}
        name="testResult.avgPaceSecPerKm"
        label="30-minute average pace (per km)"
      />
    )}
  </>
);

export default TestResultFields;
