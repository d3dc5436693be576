// The words for missing equipment, travel and time off.
import mapValues from 'lodash/mapValues.js';

import { parseWordList } from '../wordLists.js';

export const EQUIPMENT_WORDS = mapValues(
  {
    pool: 'pool, pools, lido, leisure centre',
    openWater: 'lake, beach, open water',
    bike: 'bike, bikes, bicycle',
    trainer: 'trainer, turbo',
    gym: 'gym, gyms',
    band: 'resistance band, my band',
  },
  parseWordList,
);

export const UNAVAILABLE_WORDS = parseWordList(`
  closed, closing, closure, shut, broken, broke, snapped, died, stolen, stole, lost, puncture,
  a flat, flat tyre, flat tire, unavailable, not available, not working, stopped working,
  not open, out of action, out of order, maintenance, renovation, refurbishment, repair, repairs,
  repaired, service, serviced, the shop, mechanic, no access, dont have access, cant use,
  cant get to, without, dont have a, dont have my, wont have, no pool, no gym, no bike,
  no trainer, no turbo
`);

export const TRAVEL_WORDS = parseWordList(`
  travel, travelling, traveling, trip, holiday, holidays, vacation, abroad, out of town, im away,
  be away, going away, were away, away for, away from, away until, away next, away this, away on,
  away all, hotel, flying, conference
`);

export const TIME_OFF_WORDS = parseWordList(`
  time off, days off, week off, weeks off, month off, break from training, pause
`);
