import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import { RADII, SPACING, useStyles } from '../../theme/index.js';

/** One chat message: the athlete's on the right, the coach's on the left, above `children`. */
const ChatBubble = ({ text, isFromAthlete, children }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.bubble, isFromAthlete ? styles.athlete : styles.coach]}>
      <AppText color={isFromAthlete ? 'onBrand' : 'text'}>{text}</AppText>
      {children}
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '86%',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADII.card,
    },
    athlete: {
      alignSelf: 'flex-end',
      backgroundColor: palette.brand,
      borderBottomRightRadius: SPACING.xs,
    },
    coach: {
      alignSelf: 'flex-start',
      backgroundColor: palette.surface,
      borderBottomLeftRadius: SPACING.xs,
      borderColor: palette.border,
      borderWidth: 1,
    },
  });

export default ChatBubble;
