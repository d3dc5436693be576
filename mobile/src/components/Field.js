import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/index.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText.js';

/** The label, hint and error message around a form control. */
const Field = ({ ref, label, hint, errorMessage, children }) => {
  useAnnouncement(errorMessage);
  return (
    <View ref={ref} style={styles.field}>
      <View>
        <AppText variant="strong">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      {children}
      {Boolean(errorMessage) && (
        <AppText variant="caption" color="danger" role="alert" accessibilityLiveRegion="polite">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});

export default Field;
