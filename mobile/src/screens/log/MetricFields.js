import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import DurationField from '../../components/DurationField.js';
import TextField from '../../components/TextField.js';
import { SPACING } from '../../theme/index.js';
import { findDistanceUnit, POWER_SPORTS } from './logForm.js';

// The width of the longest label at the default text size.
const MIN_FIELD_WIDTH = 150;

function listMeasurementFields(sport, units) {
  const distanceUnit = findDistanceUnit(sport, units);
  return [
    distanceUnit && {
      name: 'distanceM',
      label: `Distance (${distanceUnit})`,
      // A swim can be typed with its unit, as "1,9 km".
      keyboardType: sport === 'swim' ? 'numbers-and-punctuation' : 'decimal-pad',
    },
    { name: 'avgHr', label: 'Avg heart rate (bpm)' },
    POWER_SPORTS.includes(sport) && { name: 'avgPowerW', label: 'Avg power (W)' },
  ].filter(Boolean);
}

/** The metrics that the form's sport has, two to a row where they fit. */
const MetricFields = ({ control, units, isDurationRequired, onDurationChange }) => {
  const sport = useWatch({ control, name: 'sport' });
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  return (
    <View style={styles.grid}>
      <View style={cellStyle}>
        <DurationField
          control={control}
          name="actualDurationMin"
          rules={{ onChange: onDurationChange }}
          label="Duration (min)"
          unit="min"
          placeholder={isDurationRequired ? undefined : 'Optional'}
          selectTextOnFocus
        />
      </View>
      {listMeasurementFields(sport, units).map((field) => (
        <View key={field.name} style={cellStyle}>
          <TextField
            control={control}
            placeholder="Optional"
            keyboardType="number-pad"
            autoCorrect={false}
            selectTextOnFocus
            {...field}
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
