// Fields that several swim entries share.
import { EXTRA_TEMPO } from './enduranceDefaults.js';

export const DRILL = { zone: 2, isDrill: true, targetText: 'Form before pace' };

export const DRILL_WARM_UP = {
  ...DRILL,
  label: 'Catch-up out, swim back',
  count: 4,
  distanceM: 50,
  restSec: 15,
};

export const BUILD_WARM_UP = {
  label: 'Build',
  count: 4,
  distanceM: 50,
  zone: 2,
  restSec: 15,
  targetText: 'Start easy, finish brisk',
};

const EASY_50 = { label: 'Relaxed freestyle', distanceM: 50, zone: 2, restSec: 30 };

export const BEGINNER_SWIM = {
  audience: 'beginner',
  easyTemplateId: 'swim-short-repeats',
  leadSet: EASY_50,
  tempoSet: { ...EXTRA_TEMPO, distanceM: 50, restSec: 30 },
  longFiller: { label: 'A little further', distanceM: 100, zone: 2, restSec: 40 },
  filler: EASY_50,
};
