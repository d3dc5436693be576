import Banner from './Banner.js';
import { listPlanWarningMessages } from '../utils/planWarningMessages.js';

/** A banner for each of the engine's `warnings` about a plan. */
const PlanWarnings = ({ warnings, units }) =>
  listPlanWarningMessages(warnings, units).map((message) => (
    <Banner key={message} tone="warning" message={message} />
  ));

export default PlanWarnings;
