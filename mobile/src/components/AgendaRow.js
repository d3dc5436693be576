import { useNavigation } from '@react-navigation/native';
import { formatShortDate } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import SportIcon from './SportIcon.js';
import Touchable from './Touchable.js';

// These would repeat on every row of a sport.
const OMITTED_REASON_CODES = ['equipment', 'openWater', 'swimTest'];

/** A row gives only the last reason, which led to its metrics. The Session sheet lists them all. */
function listDetails({ metricsText, reasons }) {
  const reason = reasons.findLast(({ code }) => !OMITTED_REASON_CODES.includes(code));
  return [metricsText, reason?.text].filter(Boolean);
}

/** One summary of an Agenda. It opens the Session sheet, unless its session was removed. */
const AgendaRow = ({ summary }) => {
  const navigation = useNavigation();
  const { date, sport, title, badge, routeParams } = summary;
  const details = listDetails(summary);
  const Container = routeParams ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={[title, formatShortDate(date), badge?.label, ...details]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
      onPress={routeParams && (() => navigation.navigate('Session', routeParams))}
    >
      <SportIcon sport={sport} size={38} />
      <View style={styles.text}>
        {badge && (
          <AppText variant="label" color={badge.color}>
            {badge.label}
          </AppText>
        )}
        <AppText variant="strong">{title}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="secondaryText">
            {detail}
          </AppText>
        ))}
      </View>
      <View style={styles.chevron}>{routeParams && <Icon name="chevron-forward" size={16} />}</View>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.sm },
  text: { flex: 1, marginLeft: SPACING.md, marginRight: SPACING.xs },
  chevron: { alignSelf: 'center' },
});

export default AgendaRow;
