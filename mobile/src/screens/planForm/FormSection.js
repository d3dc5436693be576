import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import { SPACING, useStyles } from '../../theme/index.js';

/** A group of fields under a `title` and an optional `description`. */
const FormSection = ({ title, description, hasDivider, children }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.section, hasDivider && styles.divider]}>
      <View>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {Boolean(description) && <AppText color="secondaryText">{description}</AppText>}
      </View>
      {children}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    section: { gap: SPACING.lg },
    divider: {
      marginTop: SPACING.sm,
      paddingTop: SPACING.lg,
      borderTopColor: palette.border,
      borderTopWidth: 1,
    },
  });

export default FormSection;
