import { formatPaceUnit } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import MinutesSecondsField from '../../components/MinutesSecondsField.js';
import TextField from '../../components/TextField.js';
import { THRESHOLD_LABELS } from '../../utils/labels.js';

const CSS_HINTS = {
  m: 'Critical swim speed: the pace you can hold for 1,500 m, such as 1:55.',
  yd: 'Critical swim speed: the pace you can hold for 1,650 yd, such as 1:45.',
};
const EXAMPLE_RUN_PACES = { km: '5:15', mi: '8:30' };

const ThresholdFields = ({ control, units }) => (
  <>
    <AppText color="secondaryText">
      All optional. They set your zones. Without them you train by feel, and your plan includes
      tests to find them.
    </AppText>
    <MinutesSecondsField
      control={control}
      name="cssSecPer100m"
      label={`${THRESHOLD_LABELS.cssSecPer100m} (${formatPaceUnit(units.poolUnit)})`}
      hint={CSS_HINTS[units.poolUnit]}
    />
    <TextField
      control={control}
      name="ftpW"
      label={`${THRESHOLD_LABELS.ftpW} (W)`}
      hint="Functional threshold power: the watts you can hold for an hour."
      keyboardType="number-pad"
    />
    <MinutesSecondsField
      control={control}
      name="runThresholdSecPerKm"
      label={`${THRESHOLD_LABELS.runThresholdSecPerKm} (${formatPaceUnit(units.distanceUnit)})`}
      hint={`The pace you can race for an hour, such as ${EXAMPLE_RUN_PACES[units.distanceUnit]}.`}
    />
    <TextField
      control={control}
      name="thresholdHr"
      label={`${THRESHOLD_LABELS.thresholdHr} (bpm)`}
      hint="Your average heart rate in a one-hour race."
      keyboardType="number-pad"
    />
  </>
);

export default ThresholdFields;
