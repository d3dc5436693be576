import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Section from '../../components/Section.js';
import { SPACING } from '../../theme/index.js';

const FieldGroup = ({ title, hint, children }) => (
  <Section title={title}>
    <AppText variant="caption" color="secondaryText">
      {hint}
    </AppText>
    <View style={styles.fields}>{children}</View>
  </Section>
);

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
});

export default FieldGroup;
