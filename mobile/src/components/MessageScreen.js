import { StyleSheet } from 'react-native';

import EmptyState from './EmptyState.js';
import Screen from './Screen.js';

/** A screen that holds one centred EmptyState. */
const MessageScreen = (emptyStateProps) => (
  <Screen contentStyle={styles.content}>
    <EmptyState {...emptyStateProps} />
  </Screen>
);

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

export default MessageScreen;
