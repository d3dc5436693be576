// Bricks: a ride from the library, followed at once by a run of 10 to 30 minutes.
import { BIKE_EASY_TEMPLATES } from './bikeEasy.js';
import { BIKE_RACE_TEMPLATES } from './bikeRace.js';
import { FUELLING_NOTE } from './bikeSets.js';
import { defineBrickTemplates } from './defineTemplates.js';
import { RUN_WALK_SET } from './runSets.js';

const RIDE_TEMPLATES = [...BIKE_EASY_TEMPLATES, ...BIKE_RACE_TEMPLATES];
const RACE_PACE = { label: 'Run at race pace', zone: 'race' };

export const BRICK_TEMPLATES = defineBrickTemplates(RIDE_TEMPLATES, [
  {
    id: 'brick-easy',
    purpose: 'long',
    title: 'Easy brick',
    description: `Lay out your run kit first, and run as soon as you stop. ${FUELLING_NOTE}`,
    durationsMin: [25, 360],
    rideTemplateId: 'bike-long-fuelling',
    run: {},
  },
  {
    id: 'brick-run-walk',
    purpose: 'long',
    title: 'Brick with a run-walk',
    audience: 'beginner',
    description:
      'Heavy legs after the ride are normal, and they pass. Practise fuelling as you ride.',
    durationsMin: [25, 360],
    rideTemplateId: 'bike-long-fuelling',
    run: {
      easyTemplateId: 'run-walk-4-1',
      filler: { ...RUN_WALK_SET, label: 'Run-walk off the bike', workMin: 3 },
    },
  },
  {
    id: 'brick-quick-feet',
    purpose: 'long',
    title: 'Race-position brick',
    description: `Ride low, then stand tall and run with short, quick steps. ${FUELLING_NOTE}`,
    durationsMin: [70, 360],
    rideTemplateId: 'bike-long-position',
    run: { sets: [{ label: 'Run with quick, short steps', counts: [1, 2], workMin: 5, zone: 2 }] },
  },
  {
    id: 'brick-sprint',
    purpose: 'longRacePace',
    goal: 'sprint',
    title: 'Sprint race-pace brick',
    description: 'Change quickly and go straight to race pace. Practise fuelling on the bike.',
    durationsMin: [40, 360],
    rideTemplateId: 'bike-long-sprint',
    run: { sets: [{ ...RACE_PACE, counts: [3, 5], workMin: 2, restMin: 1 }] },
  },
  {
    id: 'brick-olympic',
    purpose: 'longRacePace',
    goal: 'olympic',
    title: 'Olympic race-pace brick',
    description: `Check your pace early in the run: it is faster than it feels. ${FUELLING_NOTE}`,
    durationsMin: [40, 360],
    rideTemplateId: 'bike-long-olympic',
    run: { sets: [{ ...RACE_PACE, counts: [2, 4], workMin: 4, restMin: 1 }] },
  },
  {
    id: 'brick-half',
    purpose: 'longRacePace',
    goal: 'half',
    title: '70.3 race-pace brick',
    description: `If race pace is a strain on the run, the ride was too hard. ${FUELLING_NOTE}`,
    durationsMin: [50, 360],
    rideTemplateId: 'bike-long-half',
    run: { leadShare: 0.5, sets: [{ ...RACE_PACE, counts: [2, 4], workMin: 4 }] },
  },
  {
    id: 'brick-full',
    purpose: 'longRacePace',
    goal: 'full',
    title: 'Full-distance race-pace brick',
    description: `Ride so that race pace on the run feels like holding back. ${FUELLING_NOTE}`,
    durationsMin: [40, 360],
    rideTemplateId: 'bike-long-full',
    run: {
      sets: [{ ...RACE_PACE, counts: [3, 5], workMin: 5 }],
    },
  },
  {
    id: 'brick-tempo',
    purpose: 'longRacePace',
    goal: 'fitness',
    title: 'Strong-finish brick',
    description: `Finish the ride firmly and carry that effort into the run. ${FUELLING_NOTE}`,
    durationsMin: [35, 360],
    rideTemplateId: 'bike-long-tempo-finish',
    run: { sets: [{ label: 'Run at tempo', counts: [2, 3], workMin: 4, zone: 3 }] },
  },
  ...['sprint', 'olympic', 'half'].map((goal) => ({
    id: `brick-rehearsal-${goal}`,
    purpose: 'longRacePace',
    goal,
    title: 'Dress-rehearsal brick',
    description: `Wear your race kit, lay out a transition and time it. ${FUELLING_NOTE}`,
    durationsMin: [55, 360],
    levels: [6, 9],
    rideTemplateId: `bike-long-finish-${goal}`,
    run: { sets: [{ ...RACE_PACE, counts: [1, 3], workMin: 5 }] },
  })),
  {
    id: 'brick-rehearsal-full',
    purpose: 'longRacePace',
    goal: 'full',
    title: 'Dress-rehearsal brick',
    description: `Wear your race kit, and walk to drink as at an aid station. ${FUELLING_NOTE}`,
    durationsMin: [55, 360],
    levels: [7, 9],
    rideTemplateId: 'bike-long-steady-full',
    run: {
      sets: [{ ...RACE_PACE, counts: [2, 3], workMin: 7, restMin: 1, restLabel: 'Walk and drink' }],
    },
  },
]);
