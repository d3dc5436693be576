import { getRacePacing, getThresholdsOnDate } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import { useToday, useTraining, useUnits } from '../store/hooks.js';
import { SPACING } from '../theme/index.js';
import { SPORT_LABELS } from '../utils/labels.js';
import AppText from './AppText.js';
import SportIcon from './SportIcon.js';

/** The distance, target and advice for each leg of `race`, which is on `date` or else today. */
const RacePacing = ({ race, date }) => {
  const today = useToday();
  const units = useUnits();
  const thresholds = getThresholdsOnDate(useTraining(), date ?? today, { today });
  return (
    <View style={styles.legs}>
      {getRacePacing(race, thresholds, units).map(({ sport, distanceText, targetText, advice }) => (
        <View key={sport} accessible style={styles.leg}>
          <SportIcon sport={sport} size={36} />
          <View style={styles.text}>
            <AppText variant="title">
              {SPORT_LABELS[sport]} {distanceText}
            </AppText>
            <AppText variant="strong" color={sport}>
              {targetText}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {advice}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legs: { gap: SPACING.lg },
  leg: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});

export default RacePacing;
