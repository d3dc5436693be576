import { formatDuration, formatShortDate } from '@tercet/engine';
import upperFirst from 'lodash/upperFirst.js';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';
import SportIcon from '../../components/SportIcon.js';
import { SPACING } from '../../theme/index.js';

const FIELDS = {
  date: { label: 'Day', formatValue: formatShortDate },
  sport: { label: 'Sport', formatValue: upperFirst },
  title: { label: 'Workout', formatValue: String },
  durationMin: { label: 'Duration', formatValue: formatDuration },
  zone: { label: 'Intensity', formatValue: (zone) => `Zone ${zone}` },
  hardMin: { label: 'Hard work', formatValue: formatDuration },
  status: { label: 'Status', formatValue: upperFirst },
};

function renderAction({ field, from, to }) {
  const { label, formatValue } = FIELDS[field];
  return (
    <View
      key={field}
      accessible
      aria-label={`${label}: from ${formatValue(from)} to ${formatValue(to)}`}
      style={styles.action}
    >
      <AppText variant="label" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.values}>
        <AppText color="secondaryText">{formatValue(from)}</AppText>
        <Icon name="arrow-forward" color="brand" size={14} />
        <AppText variant="strong">{formatValue(to)}</AppText>
      </View>
    </View>
  );
}

/** One session of a proposal, with each changed value before and after. */
const SessionChange = ({ session, actions }) => (
  <View>
    <ListRow
      title={session?.title ?? 'No longer in your plan'}
      detail={session && formatShortDate(session.date)}
      leading={session && <SportIcon sport={session.sport} size={36} />}
    />
    {actions.map(renderAction)}
  </View>
);

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  label: { minWidth: '28%' },
  values: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});

export default SessionChange;
