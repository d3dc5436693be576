// Fields that several bike entries share.
import { SHORT_WARM_UP } from './enduranceDefaults.js';

export const BIKE_WARM_UP = [
  ...SHORT_WARM_UP,
  { label: 'Build, with three short fast spins', workMin: 5, zone: 2 },
];

export const FUELLED_RIDING = { label: 'Steady riding and fuelling', workMin: 1, zone: 2 };

export const FUELLING_NOTE =
  'Practise race fuelling: a bottle and about 60 g of carbohydrate an hour, some every 20 minutes.';
