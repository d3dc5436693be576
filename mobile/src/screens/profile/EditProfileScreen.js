import { getRaceDateRange } from '@tercet/engine';
import omit from 'lodash/omit.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import DiscardGuard from '../../components/DiscardGuard.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useFormUnits } from '../../hooks/useFormUnits.js';
import { useToday, useTraining } from '../../store/hooks.js';
import { createFormResolver } from '../../utils/createFormResolver.js';
import { listUneditedFields } from '../../utils/uneditedFields.js';
import { CONVERTED_FIELDS, createFormValues, getSavedFields } from '../planForm/formValues.js';
import { createEditInput } from './changedFields.js';
import { EDIT_SECTIONS } from './editSections.js';
import { getSectionTitle } from './profileTexts.js';
import ReplanDialog from './ReplanDialog.js';
import { useReviewedEdit } from './useReviewedEdit.js';

/** Edits the race, or one section of the profile, with the fields of onboarding. */
const EditProfileScreen = ({ navigation, route }) => {
  const { section } = route.params;
  const { components, createSchema } = EDIT_SECTIONS[section];
  const training = useTraining();
  const today = useToday();
  // Fixed when the screen opens, so that a field synced from another phone meanwhile is not undone.
  const [savedFields] = useState(() => getSavedFields(training, today));
  const units = useFormUnits();
  const raceDateRange = getRaceDateRange({ today }, { isEdit: true });
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: createFormResolver(createSchema({ raceDateRange, units })),
    defaultValues: createFormValues(savedFields, today),
  });
  const edit = useReviewedEdit(section === 'race' ? 'updateRace' : 'updateProfile');
  const saveChanges = handleSubmit((fields) => {
    const uneditedFields = listUneditedFields(
      CONVERTED_FIELDS,
      getValues(),
      formState.defaultValues,
    );
    edit.submitInput(createEditInput(omit(fields, uneditedFields), savedFields));
  });

  const title = getSectionTitle(section, savedFields, today);
  const footer = (
    <>
      {edit.errorMessage && (
        <Banner tone="error" title="Your plan hasn’t changed" message={edit.errorMessage} />
      )}
      <Button label="Save" onPress={saveChanges} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />} footer={footer}>
      {components.map((Fields, index) => (
        <Fields key={index} control={control} raceDateRange={raceDateRange} units={units} />
      ))}
      {edit.review && (
        <ReplanDialog
          review={edit.review}
          onConfirm={edit.confirmReview}
          onCancel={edit.cancelReview}
        />
      )}
      <DiscardGuard isDirty={formState.isDirty} isSaved={edit.isSaved} />
    </Screen>
  );
};

export default EditProfileScreen;
