import { useNavigation } from '@react-navigation/native';
import { formatThreshold, getThresholds } from '@tercet/engine';
import { StyleSheet, View } from 'react-native';

import MetricGrid from '../../components/MetricGrid.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { useTraining, useTrainingQuery } from '../../store/hooks.js';
import { SPACING } from '../../theme/index.js';
import IconRow from '../../components/IconRow.js';

const SHORT_LABELS = {
  cssSecPer100m: 'Swim CSS',
  ftpW: 'Cycling FTP',
  runThresholdSecPerKm: 'Run pace',
  thresholdHr: 'Heart rate',
};

function listMetrics(thresholds, profile) {
  return Object.entries(SHORT_LABELS).map(([field, label]) => {
    const isRecalibrated = profile[field] !== null && profile[field] !== thresholds[field];
    return {
      label,
      text: thresholds[field] ? formatThreshold(field, thresholds[field], profile) : 'Not set',
      detail: isRecalibrated && `Updated from ${formatThreshold(field, profile[field], profile)}`,
    };
  });
}

/** The thresholds as recalibrated, with the entered value where that differs. */
const ThresholdsSection = () => {
  const navigation = useNavigation();
  const { profile } = useTraining();
  const thresholds = useTrainingQuery(getThresholds);
  return (
    <Section title="Thresholds">
      <ListCard>
        <View style={styles.metrics}>
          <MetricGrid metrics={listMetrics(thresholds, profile)} />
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
  metrics: { paddingVertical: SPACING.lg },
});

export default ThresholdsSection;
