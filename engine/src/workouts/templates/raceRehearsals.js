// The last bricks of a half or full distance, with about half of the ride at race effort.
import { BIKE_WARM_UP, FUELLED_RIDING, FUELLING_NOTE } from './bikeSets.js';
import { defineBrickTemplates, defineEnduranceTemplates } from './defineTemplates.js';

const RACE_EFFORT = { label: 'Race effort', zone: 'race' };

// maxSetShare counts the recoveries too, so each format has half of the ride at race effort.
const FORMATS = [
  {
    name: 'blocks',
    title: 'Race-effort',
    description: 'Ride each block in your race position, and eat between them.',
    maxSetShare: 0.6,
    sets: {
      half: { ...RACE_EFFORT, counts: [2, 6], workMin: 15, restMin: 3 },
      full: { ...RACE_EFFORT, counts: [1, 7], workMin: 25, restMin: 5 },
    },
  },
  {
    name: 'unbroken',
    title: 'Race-day rehearsal',
    description: 'Wear your race kit, and hold race effort in one unbroken block.',
    maxSetShare: 0.5,
    sets: {
      half: { ...RACE_EFFORT, counts: [6, 18], workMin: 5 },
      full: { ...RACE_EFFORT, counts: [6, 34], workMin: 5 },
    },
  },
];

const RUN_COUNTS = { half: [1, 2], full: [3, 5] };

const REHEARSALS = ['half', 'full'].flatMap((goal) =>
  FORMATS.map(({ name, title, description, maxSetShare, sets }) => {
    const rideTemplateId = `bike-rehearsal-${name}-${goal}`;
    const fields = {
      purpose: 'raceRehearsal',
      goal,
      description: `${description} ${FUELLING_NOTE}`,
    };
    const ride = {
      ...fields,
      id: rideTemplateId,
      title: `${title} long ride`,
      isStrenuous: true,
      easyTemplateId: 'bike-long',
      durationsMin: [50, 360],
      warmUp: BIKE_WARM_UP,
      leadShare: 0.8,
      maxSetShare,
      sets: [sets[goal]],
      filler: FUELLED_RIDING,
    };
    const runSet = {
      label: 'Run at race pace',
      zone: 'race',
      counts: RUN_COUNTS[goal],
      workMin: 5,
    };
    const brick = {
      ...fields,
      id: `brick-rehearsal-${name}-${goal}`,
      title: `${title} brick`,
      isStrenuous: true,
      durationsMin: [60, 360],
      rideTemplateId,
      run: { sets: [runSet] },
    };
    return { ride, brick };
  }),
);

const RIDE_TEMPLATES = defineEnduranceTemplates(
  { sport: 'bike' },
  REHEARSALS.map(({ ride }) => ride),
);

export const RACE_REHEARSAL_TEMPLATES = [
  ...RIDE_TEMPLATES,
  ...defineBrickTemplates(
    RIDE_TEMPLATES,
    REHEARSALS.map(({ brick }) => brick),
  ),
];
