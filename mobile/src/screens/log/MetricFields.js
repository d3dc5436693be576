import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import TextField from '../../components/TextField.js';
import { SPACING } from '../../theme/index.js';
import { DISTANCE_UNITS, POWER_SPORTS } from './logForm.js';

// The width of the longest label at the default text size.
const MIN_FIELD_WIDTH = 150;

function listFields(sport, isDurationRequired) {
  const distanceUnit = DISTANCE_UNITS[sport];
  return [
    { name: 'actualDurationMin', label: 'Duration (min)', isRequired: isDurationRequired },
    distanceUnit && {
      name: 'distanceM',
      label: `Distance (${distanceUnit})`,
      isDecimal: distanceUnit === 'km',
    },
    { name: 'avgHr', label: 'Avg heart rate (bpm)' },
    POWER_SPORTS.includes(sport) && { name: 'avgPowerW', label: 'Avg power (W)' },
  ].filter(Boolean);
}

/** The metrics that the form's sport has, two to a row where they fit. */
const MetricFields = ({ control, isDurationRequired }) => {
  const sport = useWatch({ control, name: 'sport' });
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {listFields(sport, isDurationRequired).map(({ name, label, isRequired, isDecimal }) => (
        <View key={name} style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
          <TextField
            control={control}
            name={name}
            label={label}
            placeholder={isRequired ? undefined : 'Optional'}
            keyboardType={isDecimal ? 'decimal-pad' : 'number-pad'}
            selectTextOnFocus
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default MetricFields;
