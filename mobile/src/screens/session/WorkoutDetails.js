import { describeSteps, formatDistance, formatDuration, getThresholds } from '@tercet/engine';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import MetricGrid from '../../components/MetricGrid.js';
import IntensityProfile from '../../components/IntensityProfile.js';
import ListCard from '../../components/ListCard.js';
import Section from '../../components/Section.js';
import { useTrainingQuery } from '../../store/hooks.js';
import { RPE_EXPLANATION, ZONES_EXPLANATION } from '../../utils/zoneExplanations.js';
import StepRow from './StepRow.js';

function listPlannedMetrics({ durationMin, distanceM, sport, zone }) {
  return [
    { label: 'Duration', text: formatDuration(durationMin) },
    distanceM && { label: 'Distance', text: formatDistance(distanceM, sport) },
    { label: 'Main set', text: `Zone ${zone}` },
  ].filter(Boolean);
}

/** What a session prescribes: its totals, purpose, intensity profile and steps. */
const WorkoutDetails = ({ session }) => {
  const stepRows = describeSteps(session, useTrainingQuery(getThresholds));
  const hasRpeTarget = stepRows.some(({ targetText }) => targetText.includes('RPE'));
  return (
    <>
      <Card>
        <MetricGrid metrics={listPlannedMetrics(session)} columnCount={3} />
        <IntensityProfile steps={session.steps} sport={session.sport} height={48} />
        <AppText color="secondaryText">{session.description}</AppText>
      </Card>
      <Section title="Steps">
        <ListCard>
          {stepRows.map((step, stepIndex) => (
            <StepRow key={stepIndex} step={step} isSportShown={session.sport === 'brick'} />
          ))}
        </ListCard>
        <AppText variant="caption" color="secondaryText">
          {ZONES_EXPLANATION}
          {hasRpeTarget && ` ${RPE_EXPLANATION}`}
        </AppText>
      </Section>
    </>
  );
};

export default WorkoutDetails;
