import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALES, SPACING, useStyles } from '../theme/index.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** A screen's title, with a small `overline` above it, a Back button and a `trailing` element. */
const ScreenHeader = ({ title, overline, backIcon = 'arrow-back', onBack, trailing }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={backIcon} label="Back" style={styles.back} onPress={onBack} />}
      <View style={styles.text}>
        {Boolean(overline) && (
          <AppText variant="label" color="brand" maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
            {overline}
          </AppText>
        )}
        <AppText
          variant={onBack ? 'heading' : 'display'}
          role="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderBottomColor: palette.border,
      borderBottomWidth: 1,
    },
    back: { marginLeft: -SPACING.md },
    text: { flex: 1 },
  });

export default ScreenHeader;
