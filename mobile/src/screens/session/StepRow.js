import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Pill from '../../components/Pill.js';
import { SPACING } from '../../theme/index.js';
import { SPORT_LABELS } from '../../utils/labels.js';

/** One swim, ride or run row of describeSteps, with its text and targetText. */
const StepRow = ({
  step: { label, sport, text, zone, targetText, heartRateText },
  isSportShown,
}) => (
  <View accessible style={styles.row}>
    <View style={styles.heading}>
      <AppText color="secondaryText" style={styles.label}>
        {isSportShown ? `${SPORT_LABELS[sport]} · ${label}` : label}
      </AppText>
      <Pill label={`Zone ${zone}`} />
    </View>
    <AppText variant="title">{text}</AppText>
    <View style={styles.targets}>
      <AppText variant="strong" color={sport} style={styles.target}>
        {targetText}
      </AppText>
      {heartRateText && <AppText color="secondaryText">{heartRateText}</AppText>}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { gap: SPACING.xs / 2, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  target: { flexShrink: 1 },
  targets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});

export default StepRow;
