import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import SignOutButton from '../../components/SignOutButton.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { listSectionNames, SECTIONS } from '../planForm/sections.js';
import StepProgress from './StepProgress.js';

const TITLES = {
  goal: 'What’s your goal?',
  raceDate: 'When’s your race?',
  schedule: 'Your week',
  equipment: 'Your equipment',
  limiter: 'Your weakest sport',
  thresholds: 'Your thresholds',
};

/** One section of the plan form. `onBack` and `onNext` receive all its values, as typed. */
const OnboardingStep = ({
  sectionName,
  stepIndex,
  defaultValues,
  raceDateRange,
  errorMessage,
  onBack,
  onNext,
}) => {
  const { Fields, createSchema } = SECTIONS[sectionName];
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(createSchema({ raceDateRange })),
    defaultValues,
  });
  const stepCount = listSectionNames(useWatch({ control, name: 'distance' })).length;
  const goBack = stepIndex > 0 ? () => onBack(getValues()) : undefined;
  useHardwareBack(goBack);

  const header = (
    <>
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      <ScreenHeader
        overline={`Step ${stepIndex + 1} of ${stepCount}`}
        title={TITLES[sectionName]}
      />
    </>
  );
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <ButtonRow>
        {goBack ? (
          <Button variant="secondary" label="Back" onPress={goBack} />
        ) : (
          <SignOutButton variant="text" />
        )}
        <Button
          label={stepIndex === stepCount - 1 ? 'Build plan' : 'Next'}
          onPress={handleSubmit(() => onNext(getValues()))}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Fields control={control} raceDateRange={raceDateRange} />
    </Screen>
  );
};

export default OnboardingStep;
