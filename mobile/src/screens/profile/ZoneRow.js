import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import { SPACING } from '../../theme/index.js';

/** One row of getZoneRanges: the zone, how it feels and, where known, its measured ranges. */
const ZoneRow = ({ sport, range: { zone, name, metric, text, rpeText, heartRateText } }) => (
  <View accessible style={styles.row}>
    <AppText variant="heading" color={sport} aria-label={`Zone ${zone}`} style={styles.number}>
      {zone}
    </AppText>
    <View style={styles.lines}>
      <View style={styles.line}>
        <AppText variant="strong">{name}</AppText>
        {metric !== 'rpe' && <AppText variant="strong">{text}</AppText>}
      </View>
      <View style={styles.line}>
        <AppText variant="caption" color="secondaryText">
          {rpeText}
        </AppText>
        {heartRateText && (
          <AppText variant="caption" color="secondaryText">
            {heartRateText}
          </AppText>
        )}
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  number: { minWidth: SPACING.lg, textAlign: 'center' },
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

export default ZoneRow;
