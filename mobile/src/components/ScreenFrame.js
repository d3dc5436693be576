import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../theme/index.js';

/** Fills the display and keeps its children clear of the system bars and the keyboard. */
const ScreenFrame = ({ children }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise stay as a gap above it.
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={styles.frame}
    >
      <View style={[styles.frame, safeArea]}>{children}</View>
    </KeyboardAvoidingView>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: palette.background },
  });

export default ScreenFrame;
