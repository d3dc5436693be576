import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useStyles } from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** The message of a screen or list with no content. `children` are its actions. */
const EmptyState = ({ icon, title, message, children }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={icon} color="brand" size={28} />
      </View>
      <AppText variant="heading" role="heading" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.centered}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    container: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
    iconBackground: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 60,
      height: 60,
      backgroundColor: palette.raisedSurface,
      borderRadius: RADII.pill,
    },
    centered: { textAlign: 'center' },
    actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.sm },
  });

export default EmptyState;
