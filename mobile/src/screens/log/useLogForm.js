import { useRoute } from '@react-navigation/native';
import { isRecordedLog } from '@tercet/engine';
import pick from 'lodash/pick.js';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFormUnits } from '../../hooks/useFormUnits.js';
import { useActions, useServices, useTraining } from '../../store/hooks.js';
import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';
import { createFormResolver } from '../../utils/createFormResolver.js';
import { addDistanceUnit } from '../../utils/textParsers.js';
import { listUneditedFields } from '../../utils/uneditedFields.js';
import { describeImplausibility } from './describeImplausibility.js';
import {
  createLogFormSchema,
  findDistanceUnit,
  getLogFormValues,
  getTestUnits,
} from './logForm.js';

// The fields that the engine can refuse after the schema has accepted them.
const REFUSABLE_FIELDS = ['date', 'actualDurationMin', 'distanceM'];

const CONVERTED_FIELDS = ['distanceM', 'testResult'];

// The schema depends on the chosen sport, which sets the unit of distance.
function resolveValues(values, schemaOptions, resolverOptions) {
  const schema = createLogFormSchema({ ...schemaOptions, sport: values.sport });
  return createFormResolver(schema)(values, schemaOptions, resolverOptions);
}

function getCommandName({ sessionId, logId }) {
  if (sessionId) return 'logSession';
  return logId ? 'updateLog' : 'addUnplannedLog';
}

/**
 * Validates the log form and saves it at most once. An implausible log waits in `confirmation`,
 * `{ message, onConfirm, onCancel }`.
 */
export function useLogForm({ session, log, initialDate }) {
  const { sessionId, logId, measuredDurationMin } = useRoute().params;
  const actions = useActions();
  const { signalSuccess } = useServices();
  const units = useFormUnits();
  const testUnits = getTestUnits({ session, log }, units);
  const storedLog = useTraining().logs.find(({ id }) => id === log?.id);
  const isRecorded = Boolean(log) && isRecordedLog(log);
  const formValues = getLogFormValues(
    {
      session,
      log,
      storedLog,
      measuredDurationMin,
      initialDate,
    },
    units,
  );
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    // A recording that arrives while the form is open clears the prefilled duration.
    values: formValues,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    context: { testSport: session?.testSport, isRecorded, units, testUnits },
    resolver: resolveValues,
  });
  const [isDurationEdited, setIsDurationEdited] = useState(false);
  // The unit of the distance text, which outlasts the choice of a sport with no distance.
  const [distanceUnit, setDistanceUnit] = useState(findDistanceUnit(formValues.sport, units));
  const [confirmation, setConfirmation] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  // A second tap can arrive before the render that closes the screen.
  const isSavedRef = useRef(false);
  const commandName = getCommandName({ sessionId, logId });

  function handleSportChange(sport) {
    const unit = findDistanceUnit(sport, units);
    if (!unit || unit === distanceUnit) return;
    setDistanceUnit(unit);
    if (!distanceUnit) return;
    // A conversion would round: 2000 yd returns from miles as 1999.
    const text = addDistanceUnit(getValues('distanceM'), distanceUnit);
    setValue('distanceM', text, { shouldDirty: true });
  }

  /** Tells whether runCommand returned. A refusal is shown beside its field. */
  function tryCommand(runCommand) {
    try {
      runCommand();
      return true;
    } catch (error) {
      const field = REFUSABLE_FIELDS.find((name) => name === error.details?.field) ?? 'root';
      setError(field, { message: getCommandErrorMessage(error) }, { shouldFocus: true });
      return false;
    }
  }

  function saveInput(input) {
    setConfirmation(null);
    if (isSavedRef.current || !tryCommand(() => actions[commandName](input))) return;
    isSavedRef.current = true;
    setIsSaved(true);
    signalSuccess();
  }

  function submitFields(parsedFields) {
    const uneditedFields =
      parsedFields.sport === formValues.sport
        ? listUneditedFields(CONVERTED_FIELDS, getValues(), formValues)
        : [];
    const fields = { ...parsedFields, ...pick(storedLog, uneditedFields) };
    // The prefilled planned duration is not stored, so a recording replaces it.
    const isOwnDuration = isDurationEdited || measuredDurationMin || storedLog?.actualDurationMin;
    const actualDurationMin = isOwnDuration ? fields.actualDurationMin : null;
    const input = { ...fields, actualDurationMin, sessionId, logId };
    const message = describeImplausibility(fields, { session, log }, units);
    if (!message) {
      saveInput(input);
    } else if (tryCommand(() => actions.previewCommand(commandName, input))) {
      const onCancel = () => setConfirmation(null);
      setConfirmation({ message, onConfirm: () => saveInput(input), onCancel });
    }
  }

  return {
    control,
    isDirty: formState.isDirty || Boolean(measuredDurationMin),
    units,
    testUnits,
    isRecorded,
    isSaved,
    confirmation,
    errorMessage: formState.errors.root?.message,
    handleSportChange,
    handleDurationChange: () => setIsDurationEdited(true),
    submitForm: () => handleSubmit(submitFields)(),
  };
}
