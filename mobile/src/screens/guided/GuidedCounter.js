import { formatMinutesSeconds } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import { MAX_FONT_SCALES, SPACING } from '../../theme/index.js';
import { SIDE_LABELS, TRANSITION_LABELS } from './guidedTexts.js';

/** The countdown or the repetitions of `step`, large enough to read from the floor. */
const GuidedCounter = ({ step, remainingSec, isPaused }) => {
  const activeLabel = TRANSITION_LABELS[step.type] ?? SIDE_LABELS[step.side] ?? 'Go';
  const pausedLabel = step.type === 'rest' ? 'Rest paused' : 'Paused';
  const label = isPaused ? pausedLabel : activeLabel;
  const color = step.type === 'work' && !isPaused ? 'brand' : 'secondaryText';
  const isTimed = remainingSec !== null;
  const amountLabel = isTimed
    ? `${remainingSec} seconds left`
    : `${step.repetitionCount} repetitions`;
  return (
    <View accessible role="timer" aria-label={`${label}, ${amountLabel}`} style={styles.row}>
      <AppText
        variant="display"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant="counter" color={color} allowFontScaling={false}>
        {isTimed ? formatMinutesSeconds(remainingSec) : `×${step.repetitionCount}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});

export default GuidedCounter;
