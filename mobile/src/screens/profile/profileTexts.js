// The titles and one-line summaries of what Profile can edit.
import capitalize from 'lodash/capitalize.js';
import moment from 'moment';

import { GOAL_LABELS } from '../../utils/labels.js';
import { EQUIPMENT_LABELS, listOwnedEquipment } from '../planForm/equipmentTexts.js';

const SECTION_TITLES = {
  race: 'Race',
  schedule: 'Schedule',
  equipment: 'Equipment',
  limiter: 'Limiter',
  thresholds: 'Thresholds',
};

/** From race day on, an edit of the race sets the next goal. */
function isRaceDateReached({ date }, today) {
  return date !== null && date <= today;
}

export function getSectionTitle(section, race, today) {
  return section === 'race' && isRaceDateReached(race, today)
    ? 'Next goal'
    : SECTION_TITLES[section];
}

export function summarizeRace(race, today) {
  if (race.distance === 'fitness') return 'Fitness, with no race';
  const dateText = moment(race.date).format('ddd D MMM YYYY');
  if (isRaceDateReached(race, today)) return `Choose what follows your race on ${dateText}`;
  return `${GOAL_LABELS[race.distance]} · ${dateText}`;
}

export function summarizeSchedule({ sessionsPerWeek, restDay, longDay }) {
  return `${sessionsPerWeek} sessions · ${moment.weekdaysShort(restDay)} off · ${moment.weekdaysShort(longDay)} long`;
}

export function summarizeEquipment({ equipment }) {
  const labels = listOwnedEquipment(equipment).map((name) => EQUIPMENT_LABELS[name]);
  return capitalize(labels.join(', ')) || 'None';
}
