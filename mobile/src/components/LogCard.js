import { useServices } from '../store/hooks.js';
import { describeLogSource } from '../utils/activitySources.js';
import { listLogFigures } from '../utils/logFigures.js';
import AppText from './AppText.js';
import Card from './Card.js';
import FigureGrid from './FigureGrid.js';

/** The actual figures of a resolved log, any `extraFigures`, and their source. */
const LogCard = ({ log, extraFigures = [] }) => {
  const { healthSource } = useServices();
  const figures = [...listLogFigures(log), ...extraFigures];
  return (
    <Card>
      {figures.length > 0 && <FigureGrid figures={figures} />}
      <AppText variant="caption" color="secondaryText">
        {describeLogSource(log, healthSource.name)}
      </AppText>
    </Card>
  );
};

export default LogCard;
