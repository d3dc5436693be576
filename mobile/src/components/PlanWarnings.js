import Banner from './Banner.js';
import { getPlanWarningMessage } from '../utils/planWarningMessages.js';

/** A banner for each of the engine's `warnings` about a plan. */
const PlanWarnings = ({ warnings }) =>
  warnings
    .map((warning) => getPlanWarningMessage(warning))
    .map((message) => <Banner key={message} tone="warning" message={message} />);

export default PlanWarnings;
