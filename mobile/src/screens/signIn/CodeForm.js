import { signInCodeSchema } from '@tercet/engine';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import TextField from '../../components/TextField.js';
import { useActions } from '../../store/hooks.js';
import { FONT_FAMILIES } from '../../theme/index.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useRequest } from '../../hooks/useRequest.js';
import { createFormResolver } from '../../utils/createFormResolver.js';

const resolver = createFormResolver(z.object({ code: signInCodeSchema }), {
  error: () => 'Enter the six digits from the email.',
});

/** Asks for the code that was sent to `email`, and submits it as soon as it is complete. */
const CodeForm = ({ email, onChangeAddress }) => {
  const { requestCode, verifyCode } = useActions();
  const verification = useRequest(verifyCode);
  const resending = useRequest(requestCode);
  const [isResendLatest, setIsResendLatest] = useState(false);
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver,
    defaultValues: { code: '' },
  });
  useHardwareBack(onChangeAddress);

  const submitCode = handleSubmit(async ({ code }) => {
    setIsResendLatest(false);
    await verification.sendRequest(email, code);
  });

  function changeCode(code) {
    setValue('code', code);
    if (signInCodeSchema.safeParse(code).success) submitCode();
  }

  async function resendCode() {
    setIsResendLatest(true);
    if (await resending.sendRequest(email)) reset();
  }

  const { errorMessage, isPending } = isResendLatest ? resending : verification;
  const isResent = isResendLatest && !isPending && !errorMessage;
  return (
    <Screen
      header={<ScreenHeader title="Check your email" onBack={onChangeAddress} />}
      footer={<Button label="Sign in" isBusy={verification.isPending} onPress={submitCode} />}
    >
      <TextField
        control={control}
        name="code"
        label="Sign-in code"
        hint={`Sent to ${email}. It has six digits and works for ten minutes.`}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        style={styles.code}
      />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {isResent && <Banner tone="success" message="We sent a new code. Use the latest email." />}
      <ButtonRow>
        <Button
          variant="text"
          label="Resend code"
          isBusy={resending.isPending}
          onPress={resendCode}
        />
        <Button variant="text" label="Change address" onPress={onChangeAddress} />
      </ButtonRow>
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});

export default CodeForm;
