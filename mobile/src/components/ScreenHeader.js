import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

// The header does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.3;

/** A screen's title, with a small `overline` above it, a Back button and a `trailing` element. */
const ScreenHeader = ({ title, overline, onBack, trailing }) => (
  <View style={styles.header}>
    {onBack && <IconButton icon="arrow-back" label="Back" style={styles.back} onPress={onBack} />}
    <View style={styles.text}>
      {Boolean(overline) && (
        <AppText variant="label" color="brand" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {overline}
        </AppText>
      )}
      <AppText
        variant={onBack ? 'heading' : 'display'}
        role="heading"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </AppText>
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  back: { marginLeft: -SPACING.md },
  text: { flex: 1 },
});

export default ScreenHeader;
