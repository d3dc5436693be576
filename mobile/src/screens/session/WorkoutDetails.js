import { useNavigation } from '@react-navigation/native';
import {
  describeSteps,
  formatDistance,
  formatDuration,
  getSessionThresholds,
} from '@tercet/engine';

import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Card from '../../components/Card.js';
import IntensityProfile from '../../components/IntensityProfile.js';
import ListCard from '../../components/ListCard.js';
import MetricGrid from '../../components/MetricGrid.js';
import Section from '../../components/Section.js';
import { useActions, useToday, useTraining, useUnits } from '../../store/hooks.js';
import { RPE_EXPLANATION, ZONES_EXPLANATION } from '../../utils/zoneExplanations.js';
import { canSwapExercises } from './canSwapExercises.js';
import ExerciseRow from './ExerciseRow.js';
import StepRow from './StepRow.js';

function listPlannedMetrics({ durationMin, distanceM, sport, zone, poolUnit }) {
  return [
    { label: 'Duration', text: formatDuration(durationMin) },
    distanceM && { label: 'Distance', text: formatDistance(distanceM, sport, { poolUnit }) },
    sport !== 'strength' && { label: 'Main set', text: `Zone ${zone}` },
  ].filter(Boolean);
}

/** What a session prescribes: its totals, purpose, intensity profile and steps. */
const WorkoutDetails = ({ session }) => {
  const navigation = useNavigation();
  const actions = useActions();
  const units = useUnits();
  const thresholds = getSessionThresholds(useTraining(), session, { today: useToday() });
  if (session.isUnknown) {
    const title = `${session.title}, ${formatDuration(session.durationMin)}`;
    return <Banner tone="warning" title={title} message={session.description} />;
  }

  const stepRows = describeSteps(session, thresholds, units);
  const hasRpeTarget = stepRows.some(({ targetText }) => targetText.includes('RPE'));

  function openSwaps(movementId) {
    navigation.navigate('SwapExercise', { sessionId: session.id, movementId });
  }

  function createUndoHandler({ movementId }) {
    const { adjustmentId } =
      session.reasons.find((reason) => movementId && reason.movementId === movementId) ?? {};
    return adjustmentId && (() => actions.undoAdjustment({ adjustmentId }));
  }

  return (
    <>
      <Card>
        <MetricGrid metrics={listPlannedMetrics(session)} columnCount={3} />
        <IntensityProfile steps={session.steps} sport={session.sport} height={48} />
        <AppText color="secondaryText">{session.description}</AppText>
      </Card>
      <Section title="Steps">
        <ListCard>
          {stepRows.map((step, stepIndex) =>
            step.exerciseId ? (
              <ExerciseRow
                key={stepIndex}
                step={step}
                onSwap={canSwapExercises(session) ? openSwaps : undefined}
                onUndoSwap={createUndoHandler(step)}
              />
            ) : (
              <StepRow key={stepIndex} step={step} isSportShown={session.sport === 'brick'} />
            ),
          )}
        </ListCard>
        {session.sport !== 'strength' && (
          <AppText variant="caption" color="secondaryText">
            {ZONES_EXPLANATION}
            {hasRpeTarget && ` ${RPE_EXPLANATION}`}
          </AppText>
        )}
      </Section>
    </>
  );
};

export default WorkoutDetails;
