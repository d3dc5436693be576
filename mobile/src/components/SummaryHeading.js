import { formatShortDate } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALES, SPACING } from '../theme/index.js';
import { SPORT_LABELS } from '../utils/labels.js';
import AppText from './AppText.js';
import Pill from './Pill.js';
import SportIcon from './SportIcon.js';

/** A summary's sport, status and title, followed by a `trailing` element. */
const SummaryHeading = ({ summary: { date, sport, title, badge }, isDateShown, trailing }) => (
  <View style={styles.heading}>
    <SportIcon sport={sport} />
    <View style={styles.text}>
      <View style={styles.overline}>
        <AppText variant="label" color={sport} maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
          {SPORT_LABELS[sport]}
          {isDateShown && ` · ${formatShortDate(date)}`}
        </AppText>
        {badge && <Pill {...badge} />}
      </View>
      <AppText variant="heading" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}>
        {title}
      </AppText>
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  overline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});

export default SummaryHeading;
