import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { createFormResolver } from '../../utils/createFormResolver.js';
import AccountActions from './AccountActions.js';
import StepProgress from './StepProgress.js';

/** One step's form. `onChange` receives the values of all steps, as typed. */
const OnboardingStep = ({
  step: { title, Fields, schema },
  stepIndex,
  stepCount,
  defaultValues,
  raceDateRange,
  units,
  errorMessage,
  onChange,
  onBack,
  onNext,
}) => {
  const { control, handleSubmit, setValue, subscribe } = useForm({
    resolver: createFormResolver(schema),
    defaultValues,
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [subscribe, onChange],
  );
  useHardwareBack(onBack);

  const header = (
    <>
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      <ScreenHeader overline={`Step ${stepIndex + 1} of ${stepCount}`} title={title} />
    </>
  );
  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <ButtonRow>
        {onBack && <Button variant="secondary" label="Back" onPress={onBack} />}
        <Button
          label={stepIndex === stepCount - 1 ? 'Build plan' : 'Next'}
          onPress={handleSubmit(onNext)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Fields control={control} setValue={setValue} raceDateRange={raceDateRange} units={units} />
      {stepIndex === 0 && <AccountActions />}
    </Screen>
  );
};

export default OnboardingStep;
