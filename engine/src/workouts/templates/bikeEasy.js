// Rides with no hard minutes. Every ride works on the road, a trainer or a gym bike.
import { FUELLED_RIDING, FUELLING_NOTE } from './bikeSets.js';
import { defineEnduranceTemplates } from './defineTemplates.js';

const LONG_RIDE = { purpose: 'long', easyTemplateId: 'bike-long' };

export const BIKE_EASY_TEMPLATES = defineEnduranceTemplates({ sport: 'bike' }, [
  {
    id: 'bike-recovery',
    purpose: 'recovery',
    title: 'Recovery spin',
    description:
      'A light gear and almost no pressure on the pedals. Finish fresher than you began.',
    durationsMin: [15, 120],
    filler: { label: 'Light spinning', workMin: 1, zone: 1 },
  },
  {
    id: 'bike-leg-loosener',
    purpose: 'recovery',
    title: 'Leg-loosening spin',
    description: 'Very easy riding, with a few quick-footed minutes to shake out stiffness.',
    durationsMin: [20, 120],
    easyTemplateId: 'bike-recovery',
    sets: [{ label: 'Quick feet, light gear', counts: [4, 6], workMin: 1, zone: 2, restMin: 2 }],
    filler: { label: 'Light spinning', workMin: 1, zone: 1 },
  },
  {
    id: 'bike-easy',
    purpose: 'endurance',
    title: 'Easy ride',
    description: 'Ride at an effort where you could chat, and keep the pedals turning.',
    durationsMin: [15, 180],
  },
  {
    id: 'bike-high-cadence',
    purpose: 'endurance',
    title: 'High-cadence ride',
    description: 'Spin faster in a lighter gear without bouncing. The effort stays easy.',
    durationsMin: [20, 120],
    sets: [
      {
        label: 'Cadence changes',
        counts: [4, 8],
        efforts: [
          { label: 'At 100 rpm', workMin: 2, zone: 2 },
          { label: 'At your usual cadence', workMin: 3, zone: 2 },
        ],
      },
    ],
  },
  {
    id: 'bike-cadence-ladder',
    purpose: 'endurance',
    title: 'Cadence ladder',
    description: 'Change gear at each rung, so that your legs speed up and the effort does not.',
    durationsMin: [30, 120],
    sets: [
      {
        label: 'Cadence ladder',
        counts: [2, 5],
        restMin: 1,
        efforts: [
          { label: 'At 75 rpm', workMin: 3, zone: 2 },
          { label: 'At 90 rpm', workMin: 3, zone: 2 },
          { label: 'At 100 rpm', workMin: 3, zone: 2 },
        ],
      },
    ],
  },
  {
    id: 'bike-race-position',
    purpose: 'endurance',
    title: 'Low-position ride',
    description: 'Get used to riding low, with loose shoulders. Sit up for traffic and junctions.',
    durationsMin: [35, 180],
    levels: [3, 9],
    sets: [
      {
        label: 'On the drops or aero bars',
        counts: [2, 6],
        workMin: 8,
        zone: 2,
        restMin: 2,
        restLabel: 'Sitting up',
      },
    ],
  },
  {
    id: 'bike-first-skills',
    purpose: 'endurance',
    title: 'Gears and bottle practice',
    audience: 'beginner',
    description: 'Away from traffic, practise the small skills that make race day calm.',
    durationsMin: [20, 75],
    levels: [0, 5],
    sets: [
      { label: 'Shift through your gears', counts: [2, 4], workMin: 3, zone: 2, restMin: 1 },
      { label: 'Drink while pedalling', counts: [2, 4], workMin: 1, zone: 2, restMin: 1 },
    ],
  },
  {
    id: 'bike-first-blocks',
    purpose: 'endurance',
    title: 'Easy ride with breathers',
    audience: 'beginner',
    description: 'Pedal smoothly, and use each breather to drink and relax your hands.',
    durationsMin: [20, 90],
    levels: [0, 3],
    filler: { label: 'Steady riding', workMin: 9, zone: 2, restMin: 1 },
  },
  {
    ...LONG_RIDE,
    id: 'bike-long',
    title: 'Long ride',
    description: 'Time in the saddle at a chatting effort. Drink regularly, and eat after an hour.',
    durationsMin: [15, 360],
    levels: [0, 3],
  },
  {
    ...LONG_RIDE,
    id: 'bike-long-rolling',
    isStrenuous: true,
    title: 'Long ride with easy climbs',
    description:
      'Use gentle hills or a bigger gear. Stay seated, breathe easily and eat after an hour.',
    durationsMin: [45, 360],
    levels: [1, 3],
    sets: [
      {
        label: 'Easy climbs',
        counts: [3, 10],
        efforts: [
          { label: 'At 65–75 rpm', workMin: 5, zone: 2 },
          { label: 'At your usual cadence', workMin: 10, zone: 2 },
        ],
      },
    ],
  },
  {
    ...LONG_RIDE,
    id: 'bike-long-fuelling',
    title: 'Long ride with fuelling practice',
    description: `Your stomach needs training too. ${FUELLING_NOTE}`,
    durationsMin: [15, 360],
    levels: [4, 9],
    filler: FUELLED_RIDING,
  },
  {
    ...LONG_RIDE,
    id: 'bike-long-position',
    title: 'Long ride in race position',
    description: `Stay low for each block, then sit up to eat. ${FUELLING_NOTE}`,
    durationsMin: [60, 360],
    levels: [4, 9],
    sets: [
      {
        label: 'In race position',
        counts: [2, 9],
        workMin: 18,
        zone: 2,
        restMin: 2,
        restLabel: 'Sitting up to eat',
      },
    ],
    filler: FUELLED_RIDING,
  },
]);
