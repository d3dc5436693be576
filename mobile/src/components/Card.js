import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useStyles } from '../theme/index.js';
import Touchable from './Touchable.js';

/** A bordered surface. With `onPress` the whole card is a button. */
const Card = ({ style, ...containerProps }) => {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
};

const createStyles = (palette) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.lg,
      backgroundColor: palette.surface,
      borderColor: palette.border,
      borderRadius: RADII.card,
      borderWidth: 1,
    },
  });

export default Card;
