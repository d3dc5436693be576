import { emailSchema } from '@tercet/engine';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import Screen from '../../components/Screen.js';
import TextField from '../../components/TextField.js';
import { useActions } from '../../store/hooks.js';
import { useRequest } from '../../hooks/useRequest.js';
import { createFormResolver } from '../../utils/createFormResolver.js';
import PrivacyButton from '../privacy/PrivacyButton.js';

const resolver = createFormResolver(z.object({ email: emailSchema }), {
  error: () => 'Enter an email address, like name@example.com.',
});

/**
 * Asks for an address, between `children` and `links`, and has a sign-in code sent to it. An address
 * other than `openAccountEmail` needs a confirmation.
 */
const EmailForm = ({ header, defaultEmail, openAccountEmail, onCodeSent, links, children }) => {
  const { requestCode } = useActions();
  const { sendRequest, isPending, errorMessage } = useRequest(requestCode);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { email: defaultEmail },
  });
  const [otherEmail, setOtherEmail] = useState(null);

  async function sendCode(email) {
    setOtherEmail(null);
    // The code form's KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    if (await sendRequest(email)) onCodeSent(email);
  }

  const submitEmail = handleSubmit(({ email }) =>
    openAccountEmail && email !== openAccountEmail ? setOtherEmail(email) : sendCode(email),
  );

  const footer = (
    <>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label="Send code" isBusy={isPending} onPress={submitEmail} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      <TextField
        control={control}
        name="email"
        label="Email address"
        hint="We’ll email you a code. There’s no password."
        placeholder="name@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      {links}
      <PrivacyButton />
      {otherEmail && (
        <ConfirmDialog
          title="Switch to another account?"
          message={`This phone has the training of ${openAccountEmail}. Signing in as ${otherEmail} signs that account out. Its unsynced changes wait here until it signs in again.`}
          confirmLabel="Switch"
          onConfirm={() => sendCode(otherEmail)}
          onCancel={() => setOtherEmail(null)}
        />
      )}
    </Screen>
  );
};

export default EmailForm;
