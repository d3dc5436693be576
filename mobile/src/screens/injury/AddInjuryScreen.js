import { zodResolver } from '@hookform/resolvers/zod';
import { INJURY_SEVERITIES, injurySchema, MAX_NOTE_LENGTH, TRIATHLON_SPORTS } from '@tercet/engine';
import { useForm } from 'react-hook-form';

import Button from '../../components/Button.js';
import ChoiceField from '../../components/ChoiceField.js';
import DiscardGuard from '../../components/DiscardGuard.js';
import RadioListField from '../../components/RadioListField.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import TextField from '../../components/TextField.js';
import { useActions } from '../../store/hooks.js';
import { createOptions, SPORT_LABELS } from '../../utils/labels.js';
import { SEVERITY_EFFECTS, SEVERITY_LABELS } from './severities.js';

const ERROR_MESSAGES = {
  sport: 'Choose the sport that it affects.',
  severity: 'Choose how bad it is.',
  note: `Keep the note to ${MAX_NOTE_LENGTH} characters.`,
};

const resolver = zodResolver(injurySchema.pick({ sport: true, severity: true, note: true }), {
  error: (issue) => ERROR_MESSAGES[issue.path[0]],
});

const SEVERITY_OPTIONS = createOptions(INJURY_SEVERITIES, SEVERITY_LABELS).map((option) => ({
  ...option,
  detail: SEVERITY_EFFECTS[option.value],
}));

/** Adds an injury that starts today. */
const AddInjuryScreen = ({ navigation }) => {
  const actions = useActions();
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { sport: null, severity: null, note: '' },
  });

  return (
    <Screen
      header={<ScreenHeader title="Add a niggle" onBack={navigation.goBack} />}
      footer={<Button label="Save" onPress={handleSubmit(actions.addInjury)} />}
    >
      <ChoiceField
        control={control}
        name="sport"
        label="Which sport does it affect?"
        options={createOptions(TRIATHLON_SPORTS, SPORT_LABELS)}
      />
      <RadioListField
        control={control}
        name="severity"
        label="How bad is it?"
        options={SEVERITY_OPTIONS}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        hint={`Optional, up to ${MAX_NOTE_LENGTH} characters.`}
        placeholder="Left calf, tight on hills"
        multiline
        submitBehavior="blurAndSubmit"
      />
      <DiscardGuard isDirty={formState.isDirty} isSaved={formState.isSubmitSuccessful} />
    </Screen>
  );
};

export default AddInjuryScreen;
