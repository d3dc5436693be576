import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useActions } from '../store/hooks.js';
import { getCommandErrorMessage } from '../utils/commandErrorMessages.js';
import Banner from './Banner.js';
import Button from './Button.js';
import DiscardGuard from './DiscardGuard.js';
import Screen from './Screen.js';
import ScreenHeader from './ScreenHeader.js';

/**
 * A screen whose Save runs `commandName` with the values of `form`, and closes. A refusal appears
 * under the field that it names, or else above Save.
 */
const CommandFormScreen = ({ title, form, commandName, children }) => {
  const navigation = useNavigation();
  const actions = useActions();
  const { errors, isDirty, isSubmitSuccessful } = useFormState({ control: form.control });

  function runCommand(values) {
    try {
      actions[commandName](values);
    } catch (error) {
      const fieldName = error.details?.field in values ? error.details.field : 'root';
      form.setError(fieldName, { message: getCommandErrorMessage(error) }, { shouldFocus: true });
    }
  }

  const footer = (
    <>
      {errors.root && <Banner tone="error" message={errors.root.message} />}
      <Button label="Save" onPress={form.handleSubmit(runCommand)} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />} footer={footer}>
      {children}
      <DiscardGuard isDirty={isDirty} isSaved={isSubmitSuccessful} />
    </Screen>
  );
};

export default CommandFormScreen;
