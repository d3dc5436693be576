import { formatPaceUnit } from '@tercet/engine';

import MinutesSecondsField from './MinutesSecondsField.js';
import TextField from './TextField.js';

/** The fields of a sport's threshold test. utils/testResultForm.js has their values and schema. */
const TestResultFields = ({ control, sport, units }) => (
  <>
    {sport === 'swim' && (
      <>
        <MinutesSecondsField
          control={control}
          name="testResult.swim400Sec"
          label={`400 ${units.poolUnit} time`}
        />
        <MinutesSecondsField
          control={control}
          name="testResult.swim200Sec"
          label={`200 ${units.poolUnit} time`}
        />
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
        label={`30-minute average pace (${formatPaceUnit(units.distanceUnit)})`}
      />
    )}
  </>
);

export default TestResultFields;
