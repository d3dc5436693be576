import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/index.js';
import AppText from './AppText.js';

/** `metrics` of `{ label, text, detail? }` in columns, which wrap when large text needs the width. */
const MetricGrid = ({ metrics, columnCount = 2 }) => (
  <View style={styles.grid}>
    {metrics.map(({ label, text, detail }) => (
      <View
        key={label}
        accessible
        style={[styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }]}
      >
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="heading">{text}</AppText>
        {detail && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { paddingRight: SPACING.lg },
});

export default MetricGrid;
