import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../theme/index.js';
import Card from './Card.js';

/** A Card with a divider between each two of `children`. */
const ListCard = ({ children }) => {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, rowIndex) => (
        <View key={row.key} style={rowIndex > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: 0 },
    divider: { borderTopColor: palette.border, borderTopWidth: 1 },
  });

export default ListCard;
