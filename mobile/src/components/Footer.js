import { StyleSheet, View } from 'react-native';

import { SPACING, useStyles } from '../theme/index.js';

/** Keeps `children` fixed below a screen's scrolling content. */
const Footer = ({ children }) => {
  const styles = useStyles(createStyles);
  return <View style={styles.footer}>{children}</View>;
};

const createStyles = (palette) =>
  StyleSheet.create({
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderTopColor: palette.border,
      borderTopWidth: 1,
    },
  });

export default Footer;
