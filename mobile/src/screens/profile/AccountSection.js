import { useState } from 'react';
import { useColorScheme } from 'react-native';

import Button from '../../components/Button.js';
import ListCard from '../../components/ListCard.js';
import RequestDialog from '../../components/RequestDialog.js';
import Section from '../../components/Section.js';
import SignOutButton from '../../components/SignOutButton.js';
import { useActions, useAppStore } from '../../store/hooks.js';
import IconRow from './IconRow.js';

/** The signed-in address and the appearance, with Sign out and Delete account. */
const AccountSection = () => {
  const { deleteAccount } = useActions();
  const email = useAppStore((state) => state.account?.email);
  const isDark = useColorScheme() === 'dark';
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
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
      <Button
        variant="danger"
        label="Delete account"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <RequestDialog
          title="Delete your account?"
          message="Your plan, logs and everything else in your account will be removed from Tercet’s server and this phone. This can’t be undone."
          confirmLabel="Delete"
          isDestructive
          errorTitle="Nothing was deleted"
          requestFunction={deleteAccount}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Section>
  );
};

export default AccountSection;
