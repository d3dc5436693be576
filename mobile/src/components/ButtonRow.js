import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/index.js';

/** Buttons that share a row, and wrap when large text needs the width. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default ButtonRow;
