import { getPlanWarnings, getRaceDateRange } from '@tercet/engine';
import { useState } from 'react';

import ConfirmDialog from '../../components/ConfirmDialog.js';
import { useToday } from '../../store/hooks.js';
import { getDefaultFormValues } from '../planForm/formValues.js';
import PlanWarnings from '../../components/PlanWarnings.js';
import {
  createSectionsSchema,
  listSectionNames,
  PROFILE_SECTION_NAMES,
  RACE_SECTION_NAMES,
} from '../planForm/sections.js';
import { useReviewedCommand } from '../planForm/useReviewedCommand.js';
import OnboardingStep from './OnboardingStep.js';

function createWarningReview(training) {
  const warnings = getPlanWarnings(training);
  return warnings.length > 0 ? { warnings } : null;
}

/** Collects the race and profile one step at a time, then builds the first plan. */
const OnboardingScreen = () => {
  const today = useToday();
  const [values, setValues] = useState(() => getDefaultFormValues(today));
  const [stepIndex, setStepIndex] = useState(0);
  const command = useReviewedCommand('createTrainingState', createWarningReview);
  const raceDateRange = getRaceDateRange({ today });
  const sectionNames = listSectionNames(values.distance);
  const isLastStep = stepIndex === sectionNames.length - 1;

  function goBack(stepValues) {
    setValues(stepValues);
    setStepIndex(stepIndex - 1);
    command.cancelReview();
  }

  function goForward(stepValues) {
    setValues(stepValues);
    setStepIndex(stepIndex + 1);
  }

  function buildPlan(finalValues) {
    // The date passed its own step. If midnight has made it too near since, the engine says so.
    const dateOptions = { raceDateRange, acceptedDate: finalValues.date };
    command.submitInput({
      race: createSectionsSchema(RACE_SECTION_NAMES, dateOptions).parse(finalValues),
      profile: createSectionsSchema(PROFILE_SECTION_NAMES).parse(finalValues),
    });
  }

  return (
    <>
      <OnboardingStep
        key={stepIndex}
        sectionName={sectionNames[stepIndex]}
        stepIndex={stepIndex}
        defaultValues={values}
        raceDateRange={raceDateRange}
        errorMessage={command.errorMessage}
        onBack={goBack}
        onNext={isLastStep ? buildPlan : goForward}
      />
      {command.review && (
        <ConfirmDialog
          title="Before you start"
          confirmLabel="Build anyway"
          cancelLabel="Go back"
          onConfirm={command.confirmReview}
          onCancel={command.cancelReview}
        >
          <PlanWarnings warnings={command.review.warnings} />
        </ConfirmDialog>
      )}
    </>
  );
};

export default OnboardingScreen;
