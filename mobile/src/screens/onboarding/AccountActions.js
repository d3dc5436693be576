import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import DeleteAccountButton from '../../components/DeleteAccountButton.js';
import SignOutButton from '../../components/SignOutButton.js';
import { useAppStore } from '../../store/hooks.js';
import { SPACING } from '../../theme/index.js';

const AccountActions = () => {
  const email = useAppStore((state) => state.account?.email);
  return (
    <View style={styles.account}>
      <AppText variant="caption" color="secondaryText" style={styles.email}>
        Signed in as {email}
      </AppText>
      <View style={styles.buttons}>
        <SignOutButton variant="text" />
        <DeleteAccountButton variant="text" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  account: { marginTop: 'auto' },
  email: { textAlign: 'center' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});

export default AccountActions;
