import { useServices, useUnits } from '../store/hooks.js';
import { describeLogSource } from '../utils/activitySources.js';
import { listLogMetrics } from '../utils/logMetrics.js';
import AppText from './AppText.js';
import Card from './Card.js';
import MetricGrid from './MetricGrid.js';

/** The actual metrics of a resolved log, any `extraMetrics`, and their source. */
const LogCard = ({ log, extraMetrics = [] }) => {
  const { healthSource } = useServices();
  const metrics = [...listLogMetrics(log, useUnits()), ...extraMetrics];
  return (
    <Card>
      {metrics.length > 0 && <MetricGrid metrics={metrics} />}
      <AppText variant="caption" color="secondaryText">
        {describeLogSource(log, healthSource.name)}
      </AppText>
    </Card>
  );
};

export default LogCard;
