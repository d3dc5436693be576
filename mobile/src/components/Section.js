import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/index.js';
import AppText from './AppText.js';

/** `children` under an uppercase `title`. */
const Section = ({ title, children }) => (
  <View style={styles.section}>
    <AppText variant="label" color="secondaryText" role="heading">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
});

export default Section;
