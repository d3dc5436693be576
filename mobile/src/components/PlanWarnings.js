import Banner from './Banner.js';
import { listPlanWarningMessages } from '../utils/planWarningMessages.js';

/** A banner for each of the engine's `warnings` about a plan. */
const PlanWarnings = ({ warnings }) =>
  listPlanWarningMessages(warnings).map((message) => (
    <Banner key={message} tone="warning" message={message} />
  ));

export default PlanWarnings;
