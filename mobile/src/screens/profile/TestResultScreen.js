import { calculateTestThreshold, formatThreshold, TRIATHLON_SPORTS } from '@tercet/engine';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ChoiceField from '../../components/ChoiceField.js';
import DiscardGuard from '../../components/DiscardGuard.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import TestResultFields from '../../components/TestResultFields.js';
import { createFormResolver } from '../../utils/createFormResolver.js';
import { createOptions, SPORT_LABELS, THRESHOLD_LABELS } from '../../utils/labels.js';
import {
  createTestResultSchema,
  getTestResultValues,
  listTypedSports,
} from '../../utils/testResultForm.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useFormUnits } from '../../hooks/useFormUnits.js';

const SPORT_OPTIONS = createOptions(TRIATHLON_SPORTS, SPORT_LABELS);

function getTestInstructions({ poolUnit }) {
  return {
    swim: `Warm up, then swim 400 ${poolUnit} as fast as you can. Recover fully, then do the same over 200 ${poolUnit}.`,
    bike: 'Warm up, then ride for 20 minutes at the highest power you can hold evenly.',
    run: 'Warm up, then run for 30 minutes at the fastest pace you can hold evenly.',
  };
}

/** Returns the parse result of each sport that has typed text, or else of the chosen `sport`. */
function parseTests({ sport, testResult }, units) {
  const typedSports = listTypedSports(testResult);
  return (typedSports.length > 0 ? typedSports : [sport]).map((testSport) => {
    const { data, error } = createTestResultSchema(testSport, units).safeParse(testResult);
    const threshold = data && calculateTestThreshold(testSport, data);
    return { sport: testSport, threshold, issues: error?.issues ?? [] };
  });
}

/** Parses the form as the profile's changed thresholds. */
function createThresholdsSchema(units) {
  return z.transform((values, refinement) => {
    const tests = parseTests(values, units);
    for (const issue of tests.flatMap(({ issues }) => issues)) {
      refinement.addIssue({ ...issue, path: ['testResult', ...issue.path] });
    }
    const thresholds = tests.flatMap(({ threshold }) => threshold ?? []);
    return Object.fromEntries(thresholds.map(({ field, value }) => [field, value]));
  });
}

/** Sets the threshold of each sport whose test was typed, and shows the new values first. */
const TestResultScreen = ({ navigation, route }) => {
  const { runCommand, errorMessage } = useCommand();
  const units = useFormUnits();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: createFormResolver(createThresholdsSchema(units)),
    defaultValues: {
      sport: route.params?.sport ?? 'swim',
      testResult: getTestResultValues(null, units),
    },
  });
  const values = useWatch({ control });
  const tests = parseTests(values, units);
  const thresholds = tests.flatMap(({ threshold }) => threshold ?? []);

  const saveThresholds = handleSubmit(
    (changes) => setIsSaved(runCommand('updateProfile', changes)),
    () => setValue('sport', tests.find(({ threshold }) => !threshold).sport),
  );

  return (
    <Screen
      header={<ScreenHeader title="Test result" onBack={navigation.goBack} />}
      footer={<Button label="Save" onPress={saveThresholds} />}
    >
      <ChoiceField control={control} name="sport" label="Sport" options={SPORT_OPTIONS} />
      <AppText color="secondaryText">{getTestInstructions(units)[values.sport]}</AppText>
      <TestResultFields control={control} sport={values.sport} units={units} />
      {thresholds.map(({ field, value }) => (
        <Banner
          key={field}
          tone="success"
          title={`${THRESHOLD_LABELS[field]}: ${formatThreshold(field, value, units)}`}
          message="Save it to update your zones."
        />
      ))}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <DiscardGuard isDirty={Boolean(formState.dirtyFields.testResult)} isSaved={isSaved} />
    </Screen>
  );
};

export default TestResultScreen;
