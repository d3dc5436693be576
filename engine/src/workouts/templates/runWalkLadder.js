// Run-walk for an athlete who cannot yet run 20 minutes: one run and one brick for each interval.
import { BIKE_EASY_TEMPLATES } from './bikeEasy.js';
import { defineBrickTemplates, defineEnduranceTemplates } from './defineTemplates.js';
import { BEGINNER_RUN, RUN_WALK_SET } from './runSets.js';

/** The minutes of running between two walks, in the order of progression. */
export const RUN_INTERVALS_MIN = [1, 2, 3, 4, 6, 8, 11, 15, 20];

/** sport is run or brick, and intervalMin one of RUN_INTERVALS_MIN. */
export function getRunWalkTemplateId(sport, intervalMin) {
  return `${sport}-walk-every-${intervalMin}`;
}

function createRunEntry(intervalMin) {
  const id = getRunWalkTemplateId('run', intervalMin);
  return {
    ...BEGINNER_RUN,
    id,
    easyTemplateId: id,
    title: `Run-walk, ${intervalMin} min at a time`,
    description:
      'Run slowly enough to speak in whole sentences, and take every walk. Stop if anything hurts.',
    durationsMin: [15, 180],
    // Three minutes leave room for an eight-minute interval in the shortest session.
    warmUp: [{ ...BEGINNER_RUN.warmUp[0], workMin: 3 }],
    filler: { ...RUN_WALK_SET, workMin: intervalMin },
  };
}

// For a session that is too short for the athlete's interval and a walk.
const UNBROKEN_RUN_ENTRY = {
  ...createRunEntry(1),
  id: 'run-walk-unbroken',
  easyTemplateId: 'run-walk-unbroken',
  title: 'Short run without a break',
  description: 'Walk first and last, and in between run slowly enough to speak in whole sentences.',
  filler: { label: RUN_WALK_SET.label, workMin: 1, zone: 2 },
};

function createBrickEntry(intervalMin) {
  return {
    id: getRunWalkTemplateId('brick', intervalMin),
    purpose: 'runWalk',
    audience: 'beginner',
    title: 'Brick with a run-walk',
    description:
      'Heavy legs after the ride are normal, and they pass. Practise fuelling as you ride.',
    durationsMin: [25, 360],
    rideTemplateId: 'bike-long-fuelling',
    run: {
      easyTemplateId: getRunWalkTemplateId('run', intervalMin),
      coolDown: BEGINNER_RUN.coolDown,
      filler: { ...RUN_WALK_SET, label: 'Run-walk off the bike', workMin: intervalMin },
    },
  };
}

export const RUN_WALK_TEMPLATES = [
  ...defineEnduranceTemplates({ sport: 'run', purpose: 'runWalk' }, [
    ...RUN_INTERVALS_MIN.map(createRunEntry),
    UNBROKEN_RUN_ENTRY,
  ]),
  ...defineBrickTemplates(BIKE_EASY_TEMPLATES, RUN_INTERVALS_MIN.map(createBrickEntry)),
];
