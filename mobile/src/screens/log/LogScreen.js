import { ACTIVITY_SPORTS, formatShortDate } from '@tercet/engine';
import { useState } from 'react';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ChoiceField from '../../components/ChoiceField.js';
import DateField from '../../components/DateField.js';
import DiscardGuard from '../../components/DiscardGuard.js';
import LogCard from '../../components/LogCard.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import TestResultFields from '../../components/TestResultFields.js';
import { useActions, useToday, useTraining } from '../../store/hooks.js';
import { createOptions, SPORT_LABELS } from '../../utils/labels.js';
import { useRouteWorkout } from '../../hooks/useRouteWorkout.js';
import FeelFields from './FeelFields.js';
import FieldGroup from './FieldGroup.js';
import MetricFields from './MetricFields.js';
import { getLogFormValues } from './logForm.js';
import { useLogForm } from './useLogForm.js';

const SPORT_OPTIONS = createOptions(ACTIVITY_SPORTS, SPORT_LABELS);

/** Logs or edits the session `sessionId`, edits the log `logId` or, with neither, adds a log. */
const LogScreen = ({ navigation, route }) => {
  const actions = useActions();
  const { plan, logs } = useTraining();
  const { session: currentSession, log } = useRouteWorkout();
  // The form keeps the session and date that it opened with, through a sync or midnight.
  const [session] = useState(currentSession);
  const [today] = useState(useToday());
  const storedLog = logs.find(({ id }) => id === log?.id);
  const isRecorded = Boolean(log) && (log.activities.length > 0 || !log.actualDurationMin);
  const testSport = session?.testSport;

  function saveLog(fields) {
    const { sessionId, logId } = route.params;
    if (sessionId) actions.logSession({ sessionId, ...fields });
    else if (logId) actions.updateLog({ logId, ...fields });
    else actions.addUnplannedLog(fields);
  }

  const { control, isDirty, isSaved, errorMessage, submitForm } = useLogForm({
    formValues: getLogFormValues({ session, storedLog, today }),
    schemaOptions: { testSport, isRecorded },
    saveLog,
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={session?.title ?? 'Unplanned workout'}
          overline={session ? `Log · ${formatShortDate(session.date)}` : 'Log'}
          backIcon="close"
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button label="Save" onPress={submitForm} />
        </>
      }
    >
      {!session && !isRecorded && (
        <>
          <ChoiceField
            control={control}
            name="sport"
            label="Sport"
            options={SPORT_OPTIONS}
            columnCount={4}
          />
          <DateField
            control={control}
            name="date"
            label="Date"
            minDate={plan.startDate}
            maxDate={today}
          />
        </>
      )}
      {isRecorded ? <LogCard log={log} /> : <MetricFields control={control} isDurationRequired />}
      {testSport && (
        <FieldGroup
          title="Test result"
          hint="This sets your threshold, and your targets follow it. Leave it empty if you didn’t finish the test."
        >
          <TestResultFields control={control} sport={testSport} />
        </FieldGroup>
      )}
      <FeelFields control={control} />
      {isRecorded && (
        <FieldGroup title="Corrections" hint="A figure that you enter replaces the recorded one.">
          <MetricFields control={control} />
        </FieldGroup>
      )}
      <DiscardGuard isDirty={isDirty} isSaved={isSaved} />
    </Screen>
  );
};

export default LogScreen;
