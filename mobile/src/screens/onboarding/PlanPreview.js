import { formatDuration } from '@tercet/engine';
import { useWatch } from 'react-hook-form';

import Banner from '../../components/Banner.js';
import Card from '../../components/Card.js';
import MetricGrid from '../../components/MetricGrid.js';
import PlanWarnings from '../../components/PlanWarnings.js';
import PeakHoursField from './PeakHoursField.js';
import { createPlanInput } from './planInput.js';
import { usePlanPreview } from './usePlanPreview.js';
import VolumeChart from './VolumeChart.js';

/** The first week, peak and warnings of the plan that the form's values give. */
const PlanPreview = ({ control }) => {
  const { race, profile } = createPlanInput(useWatch({ control }));
  const { weeks, peakWeek, warnings, errorMessage } = usePlanPreview({ race, profile });
  const unlimitedPlan = usePlanPreview({ race, profile: { ...profile, maxWeeklyHours: null } });
  if (errorMessage) return <Banner tone="error" message={errorMessage} />;

  const unlimitedPeakMin = unlimitedPlan.peakWeek.durationMin;
  const metrics = [
    { label: 'Week 1', text: formatDuration(weeks[0].durationMin) },
    { label: `Peak, week ${peakWeek.index}`, text: formatDuration(peakWeek.durationMin) },
  ];
  const endLabel =
    race.distance === 'fitness' ? `Week ${weeks.length}, and on` : `Race in week ${weeks.length}`;
  return (
    <>
      <Card>
        <MetricGrid metrics={metrics} />
        <VolumeChart
          weeks={weeks}
          maxDurationMin={Math.max(unlimitedPeakMin, peakWeek.durationMin)}
          endLabel={endLabel}
        />
        <PeakHoursField control={control} unlimitedPeakHours={unlimitedPeakMin / 60} />
      </Card>
      <PlanWarnings warnings={warnings} units={profile} />
    </>
  );
};

export default PlanPreview;
