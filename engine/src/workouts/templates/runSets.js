// Fields that several run entries share.
import { COOL_DOWN, EXTRA_TEMPO, SHORT_WARM_UP } from './enduranceDefaults.js';

export const RUN_WARM_UP = [
  ...SHORT_WARM_UP,
  { label: 'Build, with three short pick-ups', workMin: 5, zone: 2 },
];

export const RUN_WALK_SET = { label: 'Easy running', zone: 2, restMin: 1, restLabel: 'Walk' };

export const BEGINNER_RUN = {
  audience: 'beginner',
  easyTemplateId: 'run-walk-4-1',
  restLabel: 'Walk',
  warmUp: [{ label: 'Warm-up', workMin: 5, zone: 1, targetText: 'Brisk walk' }],
  coolDown: { ...COOL_DOWN, targetText: 'Walk' },
  tempoSet: { ...EXTRA_TEMPO, workMin: 2, restMin: 1 },
  filler: { ...RUN_WALK_SET, workMin: 4 },
};
