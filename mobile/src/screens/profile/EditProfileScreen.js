import { zodResolver } from '@hookform/resolvers/zod';
import {
  findFirstChangedDate,
  getPlanWarnings,
  getRaceDateRange,
  getWeekPosition,
} from '@tercet/engine';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import DiscardGuard from '../../components/DiscardGuard.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useToday, useTraining } from '../../store/hooks.js';
import { createFormValues, getSavedFields } from '../planForm/formValues.js';
import { createSectionsSchema, RACE_SECTION_NAMES, SECTIONS } from '../planForm/sections.js';
import { useReviewedCommand } from '../planForm/useReviewedCommand.js';
import { pickChangedFields } from './changedFields.js';
import { getSectionTitle } from './profileTexts.js';
import ReplanDialog from './ReplanDialog.js';

function createReplanReview(training, editedTraining, today) {
  if (editedTraining.plan === training.plan) return null;
  return {
    previousPosition: getWeekPosition(training, today),
    position: getWeekPosition(editedTraining, today),
    firstChangedDate: findFirstChangedDate(training, editedTraining),
    warnings: getPlanWarnings(editedTraining),
  };
}

/** Edits the race, or one section of the profile, with the fields of onboarding. */
const EditProfileScreen = ({ navigation, route }) => {
  const { section } = route.params;
  const training = useTraining();
  const today = useToday();
  // Fixed when the screen opens, so that a field synced from another phone meanwhile is not undone.
  const [savedFields] = useState(() => getSavedFields(training));
  const isRace = section === 'race';
  const sectionNames = isRace ? RACE_SECTION_NAMES : [section];
  const raceDateRange = getRaceDateRange({ today }, { isEdit: true });
  const dateOptions = { raceDateRange, acceptedDate: savedFields.date };
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createSectionsSchema(sectionNames, dateOptions)),
    defaultValues: createFormValues(savedFields, today),
  });
  const command = useReviewedCommand(isRace ? 'updateRace' : 'updateProfile', (editedTraining) =>
    createReplanReview(training, editedTraining, today),
  );

  const saveChanges = handleSubmit((fields) =>
    command.submitInput(pickChangedFields(fields, savedFields)),
  );

  const title = getSectionTitle(section, savedFields, today);
  const footer = (
    <>
      {command.errorMessage && (
        <Banner tone="error" title="Your plan hasn’t changed" message={command.errorMessage} />
      )}
      <Button label="Save" onPress={saveChanges} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />} footer={footer}>
      {sectionNames.map((sectionName) => {
        const { Fields } = SECTIONS[sectionName];
        return <Fields key={sectionName} control={control} raceDateRange={raceDateRange} />;
      })}
      {command.review && (
        <ReplanDialog
          review={command.review}
          onConfirm={command.confirmReview}
          onCancel={command.cancelReview}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty} isSaved={command.isSaved} />
    </Screen>
  );
};

export default EditProfileScreen;
