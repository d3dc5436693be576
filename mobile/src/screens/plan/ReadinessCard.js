import { formatDuration } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import { MAX_FONT_SCALES, SPACING } from '../../theme/index.js';
import { joinWords } from '../../utils/format.js';
import { SPORT_LABELS } from '../../utils/labels.js';
import ProgressBar from './ProgressBar.js';

// `barProp` is the prop of ProgressBar that draws the field. Without `color`, it is the sport's.
const ROWS = [
  { field: 'doneMin', label: 'Last 30 days', barProp: 'completedValue' },
  { field: 'longestMin', label: 'Plan reaches', barProp: 'plannedValue' },
  { field: 'requiredMin', label: 'Race needs', barProp: 'completedValue', color: 'controlBorder' },
];

// The four columns have fixed widths.
const CELL_TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_FONT_SCALES.fixed };

function renderHeading({ sport, warning }) {
  return (
    <View key={sport} style={[styles.cell, styles.heading]}>
      <AppText {...CELL_TEXT_PROPS} variant="label" color={sport}>
        {SPORT_LABELS[sport]}
      </AppText>
      {warning && <Icon name="warning" color="warning" size={14} />}
    </View>
  );
}

function renderCell(leg, { field, label, barProp, color = leg.sport }) {
  const durationText = leg[field] > 0 ? formatDuration(leg[field]) : 'None';
  const maxValue = Math.max(...ROWS.map((row) => leg[row.field]));
  return (
    <View
      key={leg.sport}
      accessible
      aria-label={`${SPORT_LABELS[leg.sport]}, ${label}: ${durationText}`}
      style={styles.cell}
    >
      <AppText {...CELL_TEXT_PROPS}>{durationText}</AppText>
      <ProgressBar {...{ [barProp]: leg[field] }} maxValue={maxValue} color={color} />
    </View>
  );
}

/** The longest session of each of the `legs` of getReadiness: done, planned and required. */
const ReadinessCard = ({ legs }) => {
  const injuredSports = legs.filter((leg) => leg.isInjured).map((leg) => leg.sport);
  return (
    <Card style={styles.card}>
      <AppText variant="title" role="heading">
        Readiness: your longest sessions
      </AppText>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        {legs.map(renderHeading)}
      </View>
      {ROWS.map((row) => (
        <View key={row.field} style={styles.row}>
          <AppText {...CELL_TEXT_PROPS} aria-hidden color="secondaryText" style={styles.cell}>
            {row.label}
          </AppText>
          {legs.map((leg) => renderCell(leg, row))}
        </View>
      ))}
      {injuredSports.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          For the {joinWords(injuredSports, 'and')}, this assumes that your niggle is resolved
          today.
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default ReadinessCard;
