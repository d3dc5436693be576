import { useColorScheme } from 'react-native';

import DeleteAccountButton from '../../components/DeleteAccountButton.js';
import ListCard from '../../components/ListCard.js';
import RemoveDataButton from '../../components/RemoveDataButton.js';
import Section from '../../components/Section.js';
import SignOutButton from '../../components/SignOutButton.js';
import { useAppStore } from '../../store/hooks.js';
import IconRow from '../../components/IconRow.js';

const AccountSection = () => {
  const account = useAppStore((state) => state.account);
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
        <IconRow accessible icon="mail-outline" title="Signed in as" detail={account?.email} />
      </ListCard>
      <SignOutButton />
      <DeleteAccountButton />
      {/* To this phone, a deleted account looks like an expired auth token. */}
      {isAuthExpired && <RemoveDataButton account={account} />}
    </Section>
  );
};

export default AccountSection;
