import { INJURY_SEVERITIES, injurySchema, MAX_NOTE_LENGTH, TRIATHLON_SPORTS } from '@tercet/engine';
import { useForm } from 'react-hook-form';

import ChoiceField from '../../components/ChoiceField.js';
import CommandFormScreen from '../../components/CommandFormScreen.js';
import RadioListField from '../../components/RadioListField.js';
import TextField from '../../components/TextField.js';
import { useToday } from '../../store/hooks.js';
import { createFormResolver } from '../../utils/createFormResolver.js';
import { createOptions, SPORT_LABELS } from '../../utils/labels.js';
import InjuryDateFields from './InjuryDateFields.js';
import { SEVERITY_EFFECTS, SEVERITY_LABELS } from './severities.js';

const ERROR_MESSAGES = {
  sport: 'Choose the sport that it affects.',
  severity: 'Choose how bad it is.',
  note: `Keep the note to ${MAX_NOTE_LENGTH} characters.`,
};

const resolver = createFormResolver(
  injurySchema.pick({ sport: true, severity: true, note: true }).loose(),
  { error: (issue) => ERROR_MESSAGES[issue.path[0]] },
);

const SEVERITY_OPTIONS = createOptions(INJURY_SEVERITIES, SEVERITY_LABELS).map((option) => ({
  ...option,
  detail: SEVERITY_EFFECTS[option.value],
}));

/** Adds an injury or, with `injuryId`, corrects it. The route's params are the initial values. */
const InjuryFormScreen = ({ route: { params = {} } }) => {
  const dates = { startDate: useToday(), resolvedDate: null };
  const form = useForm({
    resolver,
    defaultValues: { sport: null, severity: null, note: '', ...dates, ...params },
  });

  return (
    <CommandFormScreen
      title={params.injuryId ? 'Edit niggle' : 'Add a niggle'}
      commandName={params.injuryId ? 'updateInjury' : 'addInjury'}
      form={form}
    >
      <ChoiceField
        control={form.control}
        name="sport"
        label="Which sport does it affect?"
        options={createOptions(TRIATHLON_SPORTS, SPORT_LABELS)}
      />
      <RadioListField
        control={form.control}
        name="severity"
        label="How bad is it?"
        options={SEVERITY_OPTIONS}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        hint={`Optional, up to ${MAX_NOTE_LENGTH} characters.`}
        placeholder="Left calf, tight on hills"
        multiline
        submitBehavior="blurAndSubmit"
      />
      <InjuryDateFields form={form} />
    </CommandFormScreen>
  );
};

export default InjuryFormScreen;
