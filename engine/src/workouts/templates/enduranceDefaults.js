// What a swim, bike, run or brick entry has unless it says otherwise.

export const EXTRA_TEMPO = { label: 'Extra tempo', zone: 3 };

export const RIDE_EQUIPMENT = ['bike', 'trainer', 'gym'];

export const SHORT_WARM_UP = [{ label: 'Warm-up', workMin: 5, zone: 1 }];

export const COOL_DOWN = { label: 'Cool-down', workMin: 5, zone: 1 };

export const ENDURANCE_DEFAULTS = {
  swim: {
    equipment: ['pool'],
    easyTemplateId: 'swim-easy',
    restLabel: 'Rest',
    warmUp: [],
    // With no duration, its distance follows the swimmer's pace.
    coolDown: { ...COOL_DOWN, workMin: 0 },
    leadShare: 0,
    leadSet: { label: 'Long, even strokes', distanceM: 100, zone: 2, restSec: 15 },
    tempoSet: { ...EXTRA_TEMPO, distanceM: 100, restSec: 15 },
    longFiller: { label: 'Long and steady', distanceM: 400, zone: 2, restSec: 30 },
    filler: { label: 'Aerobic freestyle', distanceM: 200, zone: 2, restSec: 20 },
    leftoverSet: { label: 'Any stroke', distanceM: 50, zone: 2, targetText: 'Relaxed' },
  },
  bike: {
    anyOfEquipment: RIDE_EQUIPMENT,
    easyTemplateId: 'bike-easy',
    restLabel: 'Easy spin',
    warmUp: SHORT_WARM_UP,
    coolDown: COOL_DOWN,
    leadShare: 0.5,
    tempoSet: { ...EXTRA_TEMPO, workMin: 1 },
    filler: { label: 'Steady riding', workMin: 1, zone: 2 },
  },
  run: {
    easyTemplateId: 'run-easy',
    restLabel: 'Easy jog',
    warmUp: SHORT_WARM_UP,
    coolDown: COOL_DOWN,
    leadShare: 0.5,
    tempoSet: { ...EXTRA_TEMPO, workMin: 1 },
    filler: { label: 'Easy running', workMin: 1, zone: 2 },
  },
};

export const BRICK_DEFAULTS = {
  sport: 'brick',
  anyOfEquipment: RIDE_EQUIPMENT,
  easyTemplateId: 'brick-easy',
};

export const BRICK_RUN_DEFAULTS = {
  ...ENDURANCE_DEFAULTS.run,
  sport: 'run',
  durationsMin: [10, 30],
  warmUp: [],
  leadShare: 0,
  filler: { label: 'Easy run off the bike', workMin: 1, zone: 2 },
};
