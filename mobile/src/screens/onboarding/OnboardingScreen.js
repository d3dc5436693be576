import { getRaceDateRange } from '@tercet/engine';
import cloneDeep from 'lodash/cloneDeep.js';
import { useCallback } from 'react';

import { useCommand } from '../../hooks/useCommand.js';
import { useActions, useAppStore, useServices, useToday } from '../../store/hooks.js';
import { getDefaultFormValues } from '../planForm/formValues.js';
import { unitsSchema } from '../planForm/sectionSchemas.js';
import OnboardingStep from './OnboardingStep.js';
import { createPlanInput } from './planInput.js';
import { listSteps } from './steps.js';

/**
 * Collects the race and profile one step at a time, then builds the first plan. The answers and the
 * step are kept in `settings.onboarding`, so that they survive a restart.
 */
const OnboardingScreen = () => {
  const today = useToday();
  const { updateSettings } = useActions();
  const { getRegionCode } = useServices();
  const progress = useAppStore((state) => state.settings.onboarding);
  const { runCommand, errorMessage } = useCommand();
  const values = { ...getDefaultFormValues(today, getRegionCode()), ...progress?.values };
  const units = unitsSchema.parse(values);
  const raceDateRange = getRaceDateRange({ today });
  const steps = listSteps(values.distance, raceDateRange, units);
  // An earlier answer can become invalid: the race date gets nearer while the app is closed.
  const stepIndex = steps.findIndex(
    ({ schema }, index) =>
      index === (progress?.stepIndex ?? 0) || !schema.safeParse(values).success,
  );
  const isLastStep = stepIndex === steps.length - 1;

  const saveValues = useCallback(
    (newValues) => updateSettings({ onboarding: { stepIndex, values: cloneDeep(newValues) } }),
    [updateSettings, stepIndex],
  );

  function openStep(newStepIndex) {
    updateSettings({ onboarding: { stepIndex: newStepIndex, values } });
  }

  function buildPlan() {
    if (runCommand('createTrainingState', createPlanInput(values)))
      updateSettings({ onboarding: null });
  }

  return (
    <OnboardingStep
      key={stepIndex}
      step={steps[stepIndex]}
      stepIndex={stepIndex}
      stepCount={steps.length}
      defaultValues={values}
      raceDateRange={raceDateRange}
      units={units}
      errorMessage={isLastStep && errorMessage}
      onChange={saveValues}
      onBack={stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined}
      onNext={isLastStep ? buildPlan : () => openStep(stepIndex + 1)}
    />
  );
};

export default OnboardingScreen;
