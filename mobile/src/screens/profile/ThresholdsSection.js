import { useNavigation } from '@react-navigation/native';
import { getThresholds } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { useTraining, useTrainingQuery } from '../../store/hooks.js';
import { SPACING } from '../../theme/index.js';
import { formatThreshold } from '../../utils/format.js';
import { THRESHOLD_LABELS } from '../../utils/labels.js';
import IconRow from './IconRow.js';

/** The thresholds as recalibrated, with the entered value where that differs. */
const ThresholdsSection = () => {
  const navigation = useNavigation();
  const { profile } = useTraining();
  const thresholds = useTrainingQuery(getThresholds);
  return (
    <Section title="Thresholds">
      <ListCard>
        <View style={styles.grid}>
          {Object.entries(THRESHOLD_LABELS).map(([field, label]) => (
            <View key={field} accessible style={styles.cell}>
              <AppText variant="heading" color={thresholds[field] ? 'text' : 'secondaryText'}>
                {thresholds[field] ? formatThreshold(field, thresholds[field]) : 'Not set'}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
              {profile[field] !== null && profile[field] !== thresholds[field] && (
                <AppText variant="caption" color="brand">
                  Updated from {formatThreshold(field, profile[field])}
                </AppText>
              )}
            </View>
          ))}
        </View>
        <IconRow
          icon="create-outline"
          title="Edit thresholds"
          onPress={() => navigation.navigate('EditProfile', { section: 'thresholds' })}
        />
        <IconRow
          icon="stopwatch-outline"
          title="Enter a test result"
          onPress={() => navigation.navigate('TestResult')}
        />
        <IconRow
          icon="speedometer-outline"
          title="Zones"
          onPress={() => navigation.navigate('Zones')}
        />
      </ListCard>
    </Section>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, paddingVertical: SPACING.lg },
  cell: { minWidth: '50%', paddingRight: SPACING.sm },
});

export default ThresholdsSection;
