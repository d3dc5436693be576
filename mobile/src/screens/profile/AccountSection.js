import { useColorScheme } from 'react-native';

import DeleteAccountButton from '../../components/DeleteAccountButton.js';
import ListCard from '../../components/ListCard.js';
import RequestButton from '../../components/RequestButton.js';
import Section from '../../components/Section.js';
import SignOutButton from '../../components/SignOutButton.js';
import { useActions, useAppStore } from '../../store/hooks.js';
import IconRow from '../../components/IconRow.js';

/** The signed-in address and the appearance, with Sign out and Delete account. */
const AccountSection = () => {
  const { removeLocalData } = useActions();
  const email = useAppStore((state) => state.account?.email);
  const isDark = useColorScheme() === 'dark';
  const isAuthExpired = useAppStore((state) => state.isAuthExpired);
  return (
    <Section title="App and account">
      <ListCard>
        <IconRow
          accessible
          icon={isDark ? 'moon-outline' : 'sunny-outline'}
          title="Appearance"
          detail={`${isDark ? 'Dark' : 'Light'}, following your phone’s setting`}
        />
        <IconRow accessible icon="mail-outline" title="Signed in as" detail={email} />
      </ListCard>
      <SignOutButton />
      <DeleteAccountButton />
      {/* To this phone, a deleted account looks like an expired auth token. */}
      {isAuthExpired && (
        <RequestButton
          variant="danger"
          label="Remove from this phone"
          title="Remove from this phone?"
          message="If your account has been deleted, this removes its copy from this phone. Changes that haven’t synced are lost. It doesn’t delete an account that still exists."
          confirmLabel="Remove"
          isDestructive
          requestFunction={removeLocalData}
        />
      )}
    </Section>
  );
};

export default AccountSection;
