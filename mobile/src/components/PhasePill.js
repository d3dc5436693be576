import Pill from './Pill.js';

const PHASE_BADGES = {
  base: { label: 'Base', color: 'swim' },
  build: { label: 'Build', color: 'warning' },
  peak: { label: 'Peak', color: 'brand' },
  taper: { label: 'Taper', color: 'strength' },
  recovery: { label: 'Recovery', color: 'success' },
};

/** A week's phase. */
const PhasePill = ({ phase }) => <Pill {...PHASE_BADGES[phase]} />;

export default PhasePill;
