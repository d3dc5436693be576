import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import RemoveDataButton from '../../components/RemoveDataButton.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useAppStore } from '../../store/hooks.js';

/** Lists the signed-out accounts that have data on this phone, for removal. */
const StoredAccountsScreen = ({ navigation }) => {
  const accounts = useAppStore((state) => state.storedAccounts);
  return (
    <Screen header={<ScreenHeader title="Data on this phone" onBack={navigation.goBack} />}>
      {accounts.length > 0 ? (
        <AppText color="secondaryText">
          Training stays here after you sign out, so that nothing unsynced is lost. Remove it before
          you pass this phone on.
        </AppText>
      ) : (
        <EmptyState
          icon="checkmark-circle-outline"
          title="Nothing is left"
          message="This phone holds no training. Go back to sign in."
        />
      )}
      {accounts.map((account) => (
        <Card key={account.id}>
          <AppText variant="strong">{account.email}</AppText>
          <RemoveDataButton account={account} />
        </Card>
      ))}
    </Screen>
  );
};

export default StoredAccountsScreen;
