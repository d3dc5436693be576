import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { useActions } from '../store/hooks.js';
import { getCommandErrorMessage } from '../utils/commandErrorMessages.js';
import AppText from './AppText.js';
import Button from './Button.js';
import DateField from './DateField.js';
import DiscardGuard from './DiscardGuard.js';
import Screen from './Screen.js';
import ScreenHeader from './ScreenHeader.js';

/**
 * The form of a command that takes `startDate` and `endDate`: time off or an equipment outage.
 * `renderFields(control)` adds the command's other fields.
 */
const PeriodFormScreen = ({
  title,
  description,
  commandName,
  defaultValues,
  minDate,
  renderFields,
}) => {
  const navigation = useNavigation();
  const actions = useActions();
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    defaultValues,
  });
  const startDate = useWatch({ control, name: 'startDate' });

  function clampEndDate() {
    const values = getValues();
    if (values.endDate < values.startDate) setValue('endDate', values.startDate);
  }

  function savePeriod(values) {
    try {
      actions[commandName](values);
    } catch (error) {
      setError('endDate', { message: getCommandErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={<Button label="Save" onPress={handleSubmit(savePeriod)} />}
    >
      <AppText color="secondaryText">{description}</AppText>
      {renderFields?.(control)}
      <DateField
        control={control}
        name="startDate"
        label="First day"
        minDate={minDate}
        rules={{ onChange: clampEndDate }}
      />
      <DateField control={control} name="endDate" label="Last day" minDate={startDate} />
      <DiscardGuard isDirty={formState.isDirty} isSaved={formState.isSubmitSuccessful} />
    </Screen>
  );
};

export default PeriodFormScreen;
