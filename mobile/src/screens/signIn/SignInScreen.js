import { useEffect, useState } from 'react';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useAppStore } from '../../store/hooks.js';
import BrandHeader from './BrandHeader.js';
import CodeForm from './CodeForm.js';
import EmailForm from './EmailForm.js';

/** Sign-in by emailed code. As the Reauthenticate route, it renews the open account's token. */
const SignInScreen = ({ navigation, route }) => {
  const account = useAppStore((state) => state.account);
  const isAuthExpired = useAppStore((state) => state.isAuthExpired);
  const hasStoredAccounts = useAppStore((state) => state.storedAccounts.length > 0);
  const [email, setEmail] = useState(account?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isReauthenticating = route.name === 'Reauthenticate';

  function showCodeForm(recipientEmail) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  // Any other sign-in changes the navigator's stage, which removes this screen.
  useEffect(() => {
    if (isReauthenticating && !isAuthExpired) navigation.goBack();
  }, [isReauthenticating, isAuthExpired, navigation]);

  if (isCodeSent) {
    return <CodeForm email={email} onChangeAddress={() => setIsCodeSent(false)} />;
  }
  return (
    <EmailForm
      header={
        isReauthenticating && <ScreenHeader title="Sign in again" onBack={navigation.goBack} />
      }
      defaultEmail={email}
      openAccountEmail={account?.email}
      onCodeSent={showCodeForm}
      links={
        hasStoredAccounts && (
          <Button
            variant="text"
            label="Remove data from this phone"
            onPress={() => navigation.navigate('StoredAccounts')}
          />
        )
      }
    >
      {isReauthenticating ? (
        <AppText color="secondaryText">
          Your sign-in has expired, or your account has been deleted. Sign in with the same address
          to sync again. If the account is gone, you can choose whether to keep the training on this
          phone.
        </AppText>
      ) : (
        <BrandHeader />
      )}
    </EmailForm>
  );
};

export default SignInScreen;
