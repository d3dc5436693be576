import { zodResolver } from '@hookform/resolvers/zod';
import { calculateTestThreshold, TRIATHLON_SPORTS } from '@tercet/engine';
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
import { formatThreshold } from '../../utils/format.js';
import { createOptions, SPORT_LABELS, THRESHOLD_LABELS } from '../../utils/labels.js';
import { createTestResultSchema, getTestResultValues } from '../../utils/testResultForm.js';
import { useCommand } from '../../hooks/useCommand.js';

const SPORT_OPTIONS = createOptions(TRIATHLON_SPORTS, SPORT_LABELS);

const TEST_INSTRUCTIONS = {
  swim: 'Warm up, then swim 400 m as fast as you can. Recover fully, then do the same over 200 m.',
  bike: 'Warm up, then ride for 20 minutes at the highest power you can hold evenly.',
  run: 'Warm up, then run for 30 minutes at the fastest pace you can hold evenly.',
};

/** Parses the form as the `{ field, value }` of the threshold that the test sets. */
const thresholdSchema = z
  .discriminatedUnion(
    'sport',
    TRIATHLON_SPORTS.map((sport) =>
      z.object({ sport: z.literal(sport), testResult: createTestResultSchema(sport) }),
    ),
  )
  .transform(({ sport, testResult }) => calculateTestThreshold(sport, testResult));

/** Sets a threshold from a test, and shows the new value before it is saved. */
const TestResultScreen = ({ navigation, route }) => {
  const { runCommand, errorMessage } = useCommand();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(thresholdSchema),
    defaultValues: { sport: route.params?.sport ?? 'swim', testResult: getTestResultValues() },
  });
  const values = useWatch({ control });
  const { data: threshold } = thresholdSchema.safeParse(values);

  const saveThreshold = handleSubmit(({ field, value }) =>
    setIsSaved(runCommand('updateProfile', { [field]: value })),
  );

  return (
    <Screen
      header={<ScreenHeader title="Test result" onBack={navigation.goBack} />}
      footer={<Button label="Save" onPress={saveThreshold} />}
    >
      <ChoiceField control={control} name="sport" label="Sport" options={SPORT_OPTIONS} />
      <AppText color="secondaryText">{TEST_INSTRUCTIONS[values.sport]}</AppText>
      <TestResultFields control={control} sport={values.sport} />
      {threshold && (
        <Banner
          tone="success"
          title={`${THRESHOLD_LABELS[threshold.field]}: ${formatThreshold(threshold.field, threshold.value)}`}
          message="Save it to update your zones."
        />
      )}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <DiscardGuard isDirty={Boolean(formState.dirtyFields.testResult)} isSaved={isSaved} />
    </Screen>
  );
};

export default TestResultScreen;
