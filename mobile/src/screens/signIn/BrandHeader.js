import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Logo from '../../components/Logo.js';
import { SPACING } from '../../theme/index.js';

/** The logo, name and tagline, in the height that the form and the keyboard leave. */
const BrandHeader = () => (
  <View style={styles.header}>
    <Logo size={88} />
    <AppText variant="display" role="heading">
      Tercet
    </AppText>
    <AppText color="secondaryText" style={styles.tagline}>
      One swim, bike and run plan that adapts to you.
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  tagline: { textAlign: 'center' },
});

export default BrandHeader;
