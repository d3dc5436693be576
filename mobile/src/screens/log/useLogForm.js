import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '../../store/hooks.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';
import { createLogFormSchema } from './logForm.js';

// The fields that the engine can refuse after the schema has accepted them.
const REFUSABLE_FIELDS = ['date', 'actualDurationMin', 'distanceM'];

// The schema depends on the chosen sport, which sets the unit of distance.
function resolveValues(values, schemaOptions, resolverOptions) {
  const schema = createLogFormSchema({ ...schemaOptions, sport: values.sport });
  return zodResolver(schema)(values, schemaOptions, resolverOptions);
}

/** Validates the log form and passes its fields to `saveLog`, at most once. */
export function useLogForm({ formValues, schemaOptions, saveLog }) {
  const { signalSuccess } = useServices();
  const { control, formState, handleSubmit, setError } = useForm({
    // A recording that arrives while the form is open clears the prefilled duration.
    values: formValues,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    context: schemaOptions,
    resolver: resolveValues,
  });
  const [isSaved, setIsSaved] = useState(false);
  // A second tap can arrive before the render that closes the screen.
  const isSavedRef = useRef(false);

  function saveFields(fields) {
    if (isSavedRef.current) return;
    try {
      saveLog(fields);
    } catch (error) {
      const field = REFUSABLE_FIELDS.find((name) => name === error.details?.field) ?? 'root';
      setError(field, { message: getCommandErrorMessage(error) }, { shouldFocus: true });
      return;
    }
    isSavedRef.current = true;
    setIsSaved(true);
    signalSuccess();
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSaved,
    errorMessage: formState.errors.root?.message,
    submitForm: () => handleSubmit(saveFields)(),
  };
}
