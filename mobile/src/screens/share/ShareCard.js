import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import FigureGrid from '../../components/FigureGrid.js';
import Logo from '../../components/Logo.js';
import SportIcon from '../../components/SportIcon.js';
import { SPACING, useStyles } from '../../theme/index.js';
import { listStravaActivities } from '../../utils/activitySources.js';
import { SPORT_LABELS } from '../../utils/labels.js';
import { getActualSport, listLogFigures } from '../../utils/logFigures.js';

/** The picture of a resolved log that is shared. `ref` is the opaque view to capture. */
const ShareCard = ({ ref, log }) => {
  const styles = useStyles(createStyles);
  const sport = getActualSport(log);
  const [mainFigure, ...otherFigures] = listLogFigures(log);
  return (
    <View ref={ref} collapsable={false} testID="shareCard" style={styles.card}>
      <View aria-hidden style={styles.watermark}>
        <Logo size={300} />
      </View>
      <View style={styles.heading}>
        <SportIcon sport={sport} size={52} />
        <View style={styles.title}>
          <AppText variant="heading">{SPORT_LABELS[sport]}</AppText>
          <AppText color="secondaryText">{moment.utc(log.date).format('dddd D MMMM YYYY')}</AppText>
        </View>
      </View>
      <View style={styles.figures}>
        <AppText variant="display" color={sport} allowFontScaling={false} style={styles.mainFigure}>
          {mainFigure?.text ?? 'Done'}
        </AppText>
        <FigureGrid figures={otherFigures} />
      </View>
      <View style={styles.footer}>
        <View style={styles.brand}>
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
    card: {
      gap: SPACING.xl,
      minHeight: 400,
      padding: SPACING.xl,
      overflow: 'hidden',
      backgroundColor: palette.surface,
    },
    watermark: { position: 'absolute', top: 20, right: -110, opacity: 0.12 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    title: { flex: 1 },
    figures: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md },
    mainFigure: { fontSize: 54, lineHeight: 62 },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingTop: SPACING.lg,
      borderTopColor: palette.border,
      borderTopWidth: 1,
    },
    brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  });

export default ShareCard;
