import moment from 'moment';
import { StyleSheet, useColorScheme, View } from 'react-native';

import AppText from '../../components/AppText.js';
import MetricGrid from '../../components/MetricGrid.js';
import Logo from '../../components/Logo.js';
import SportGlyph from '../../components/SportGlyph.js';
import { useUnits } from '../../store/hooks.js';
import { SPACING, useStyles } from '../../theme/index.js';
import { DARK_PALETTE } from '../../theme/palettes.js';
import { listStravaActivities } from '../../utils/activitySources.js';
import { SPORT_LABELS } from '../../utils/labels.js';
import { listLogMetrics } from '../../utils/logMetrics.js';

/** The picture of a resolved log that is shared. `ref` is the opaque view to capture. */
const ShareCard = ({ ref, log }) => {
  const styles = useStyles(createStyles);
  // In both themes the header is navy text on the dark palette's brighter sport colour.
  const headerTextColor = useColorScheme() === 'dark' ? 'onBrand' : 'text';
  const sport = log.actualSport;
  const [mainMetric, ...otherMetrics] = listLogMetrics(log, useUnits());
  return (
    <View ref={ref} collapsable={false} testID="shareCard" style={styles.card}>
      <View style={[styles.header, { backgroundColor: DARK_PALETTE[sport] }]}>
        <View aria-hidden style={styles.watermark}>
          <Logo size={190} color={headerTextColor} />
        </View>
        <View style={styles.row}>
          <SportGlyph sport={sport} color={headerTextColor} size={32} />
          <AppText variant="heading" color={headerTextColor}>
            {SPORT_LABELS[sport]}
          </AppText>
        </View>
        <View>
          <AppText
            variant="display"
            color={headerTextColor}
            allowFontScaling={false}
            style={styles.mainMetric}
          >
            {mainMetric?.text ?? 'Done'}
          </AppText>
          <AppText variant="strong" color={headerTextColor}>
            {moment.utc(log.date).format('dddd D MMMM YYYY')}
          </AppText>
        </View>
      </View>
      {otherMetrics.length > 0 && (
        <View style={styles.metrics}>
          <MetricGrid metrics={otherMetrics} />
        </View>
      )}
      <View style={styles.footer}>
        <View style={styles.row}>
          <Logo size={26} />
          <AppText variant="title">Tercet</AppText>
        </View>
        {listStravaActivities(log).length > 0 && (
          <AppText variant="caption" color="secondaryText">
            Powered by Strava
          </AppText>
        )}
      </View>
    </View>
  );
};

const createStyles = (palette) =>
  StyleSheet.create({
    card: { backgroundColor: palette.surface },
    header: {
      justifyContent: 'space-between',
      minHeight: 210,
      padding: SPACING.xl,
      overflow: 'hidden',
    },
    watermark: { position: 'absolute', top: -50, right: -40, opacity: 0.12 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    mainMetric: { fontSize: 52, lineHeight: 62 },
    metrics: {
      marginHorizontal: SPACING.xl,
      paddingVertical: SPACING.xl,
      borderBottomColor: palette.border,
      borderBottomWidth: 1,
    },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.lg,
    },
  });

export default ShareCard;
