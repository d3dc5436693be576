import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import IntensityProfile from '../../components/IntensityProfile.js';
import SummaryHeading from '../../components/SummaryHeading.js';
import { SPACING } from '../../theme/index.js';

/** One of today's summaries. It opens the Session sheet, unless its session was removed. */
const SessionCard = ({ summary }) => {
  const navigation = useNavigation();
  const { sport, metricsText, remainingSteps, reasons, routeParams } = summary;
  return (
    <Card
      style={!routeParams && styles.removed}
      onPress={routeParams && (() => navigation.navigate('Session', routeParams))}
    >
      <SummaryHeading
        summary={summary}
        trailing={routeParams && <Icon name="chevron-forward" size={18} />}
      />
      {Boolean(metricsText) && <AppText variant="title">{metricsText}</AppText>}
      {remainingSteps && <IntensityProfile steps={remainingSteps} sport={sport} height={30} />}
      {reasons.map(({ text }) => (
        <View key={text} style={styles.reason}>
          <Icon name="information-circle-outline" size={18} />
          <AppText variant="caption" color="secondaryText" style={styles.reasonText}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  removed: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  reason: { flexDirection: 'row', gap: SPACING.xs },
  reasonText: { flex: 1 },
});

export default SessionCard;
