import { ACTIVITY_SPORTS, getLogDateRange } from '@tercet/engine';

import ChoiceField from '../../components/ChoiceField.js';
import DateField from '../../components/DateField.js';
import LogCard from '../../components/LogCard.js';
import TestResultFields from '../../components/TestResultFields.js';
import { useTraining } from '../../store/hooks.js';
import { createOptions, SPORT_LABELS } from '../../utils/labels.js';
import FeelFields from './FeelFields.js';
import FieldGroup from './FieldGroup.js';
import MetricFields from './MetricFields.js';

const SPORT_OPTIONS = createOptions(ACTIVITY_SPORTS, SPORT_LABELS);

/** The fields of `form`, the result of useLogForm. A recording fixes the sport and the date. */
const LogFields = ({ form, session, log, today, isDateShown }) => {
  const { control, units, testUnits, isRecorded, handleSportChange, handleDurationChange } = form;
  const training = useTraining();
  const { fromDate, toDate } = getLogDateRange(training, session?.id, { today });
  const metricFields = (
    <MetricFields
      control={control}
      units={units}
      isDurationRequired={!isRecorded}
      onDurationChange={handleDurationChange}
    />
  );

  return (
    <>
      {!session && !isRecorded && (
        <ChoiceField
          control={control}
          name="sport"
          rules={{ onChange: (event) => handleSportChange(event.target.value) }}
          label="Sport"
          options={SPORT_OPTIONS}
          columnCount={4}
        />
      )}
      {isDateShown && !isRecorded && (
        <DateField control={control} name="date" label="Date" minDate={fromDate} maxDate={toDate} />
      )}
      {isRecorded ? <LogCard log={log} /> : metricFields}
      {session?.testSport && (
        <FieldGroup
          title="Test result"
          hint="This sets your threshold, and your targets follow it. Leave it empty if you didn’t finish the test."
        >
          <TestResultFields control={control} sport={session.testSport} units={testUnits} />
        </FieldGroup>
      )}
      <FeelFields control={control} />
      {isRecorded && (
        <FieldGroup title="Corrections" hint="A figure that you enter replaces the recorded one.">
          {metricFields}
        </FieldGroup>
      )}
    </>
  );
};

export default LogFields;
