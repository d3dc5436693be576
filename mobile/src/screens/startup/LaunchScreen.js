import { StyleSheet, View } from 'react-native';

import Logo from '../../components/Logo.js';
import { useStyles } from '../../theme/index.js';

// Equals imageWidth of expo-splash-screen in app.json.
const LOGO_SIZE = 140;

/** Continues the native launch screen while stored data loads. */
const LaunchScreen = () => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.background,
    },
  });

export default LaunchScreen;
