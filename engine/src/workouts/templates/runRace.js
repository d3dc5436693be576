// Runs at the pace of the athlete's race, and race-week openers.
import { RACE_GOALS } from '../goals.js';
import { defineEnduranceTemplates } from './defineTemplates.js';

const RACE_PACE = { label: 'Race pace', zone: 'race' };
const LONG_RUN = { purpose: 'longRacePace', easyTemplateId: 'run-long', leadShare: 0.9 };

export const RUN_RACE_TEMPLATES = defineEnduranceTemplates({ sport: 'run', leadShare: 0.7 }, [
  {
    id: 'run-race-sprint',
    purpose: 'racePace',
    goal: 'sprint',
    title: 'Sprint race-pace repeats',
    description: 'Learn the rhythm of your race, so that you can find it without a watch.',
    durationsMin: [15, 90],
    sets: [{ ...RACE_PACE, counts: [3, 6], workMin: 3, restMin: 2 }],
  },
  {
    id: 'run-race-olympic',
    purpose: 'racePace',
    goal: 'olympic',
    title: 'Olympic race-pace repeats',
    description: 'Each repeat is about a tenth of your race. Make the first one the slowest.',
    durationsMin: [15, 90],
    sets: [{ ...RACE_PACE, counts: [2, 6], workMin: 5, restMin: 2 }],
  },
  {
    id: 'run-race-half',
    purpose: 'racePace',
    goal: 'half',
    title: '70.3 race-pace run',
    description: 'On fresh legs this pace feels too easy. Practise holding back.',
    durationsMin: [15, 90],
    sets: [{ ...RACE_PACE, counts: [2, 6], workMin: 5 }],
  },
  {
    id: 'run-race-full',
    purpose: 'racePace',
    goal: 'full',
    title: 'Full-distance pace with lifts',
    description: 'Short lifts keep your stride lively. Drop straight back to race pace after each.',
    durationsMin: [15, 90],
    sets: [
      {
        label: 'Race pace with lifts',
        counts: [3, 8],
        efforts: [
          { ...RACE_PACE, workMin: 5 },
          { label: 'Lift', workMin: 2, zone: 3 },
        ],
      },
    ],
  },
  {
    ...LONG_RUN,
    id: 'run-long-sprint',
    goal: 'sprint',
    title: 'Long run with sprint race pace',
    description: 'Run easily, then find race pace on tired legs.',
    durationsMin: [20, 180],
    sets: [{ ...RACE_PACE, counts: [2, 6], workMin: 2, restMin: 2 }],
  },
  {
    ...LONG_RUN,
    id: 'run-long-olympic',
    goal: 'olympic',
    title: 'Long run with Olympic race pace',
    description: 'The late repeats feel like the second half of your race. Stay tall.',
    durationsMin: [25, 180],
    sets: [{ ...RACE_PACE, counts: [1, 4], workMin: 6, restMin: 2 }],
  },
  {
    ...LONG_RUN,
    id: 'run-long-half',
    goal: 'half',
    title: 'Long run with 70.3 race pace',
    description: 'Take your race drink or gel before each block, to learn how it sits at pace.',
    durationsMin: [30, 180],
    sets: [{ ...RACE_PACE, counts: [1, 4], workMin: 10, restMin: 3 }],
  },
  {
    ...LONG_RUN,
    id: 'run-long-full',
    goal: 'full',
    title: 'Long run at full-distance pace',
    description: 'Rehearse the marathon: race shoes, race food and a walk at every aid station.',
    durationsMin: [25, 180],
    sets: [
      {
        label: 'Race pace with lifts',
        counts: [3, 9],
        restMin: 1,
        restLabel: 'Walk and drink',
        efforts: [
          { ...RACE_PACE, workMin: 7 },
          { label: 'Lift', workMin: 2, zone: 3 },
        ],
      },
    ],
  },
  {
    ...LONG_RUN,
    id: 'run-long-tempo-finish',
    title: 'Long run with a strong finish',
    description: 'Keep the early part truly easy, so that the finish is firm and never a struggle.',
    durationsMin: [15, 120],
    leadShare: 1,
    sets: [{ label: 'Tempo finish', counts: [1, 4], workMin: 5, zone: 3 }],
  },
  ...RACE_GOALS.map((goal) => ({
    id: `run-opener-${goal}`,
    purpose: 'opener',
    goal,
    title: 'Run openers',
    description: 'A few minutes at race pace in your race shoes. Feeling sluggish now is normal.',
    durationsMin: [15, 40],
    sets: [
      { ...RACE_PACE, counts: [3, 4], workMin: 1, restMin: 1 },
      { label: 'Pick-ups', counts: [2, 3], workSec: 15, zone: 4, restSec: 45 },
    ],
  })),
]);
