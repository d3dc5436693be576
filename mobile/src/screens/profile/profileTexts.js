// The titles and one-line summaries of what Profile can edit.
import {
  formatDuration,
  formatRaceLegs,
  formatShortDate,
  getPlanWeeklyHours,
  getWeeks,
} from '@tercet/engine';
import capitalize from 'lodash/capitalize.js';
import compact from 'lodash/compact.js';
import max from 'lodash/max.js';

import { preventLineBreaks } from '../../utils/format.js';
import { GOAL_LABELS, UNIT_LABELS } from '../../utils/labels.js';
import { summarizeCalendar } from '../planForm/calendarTexts.js';
import { EQUIPMENT_LABELS, listRelevantEquipment } from '../planForm/equipmentTexts.js';
import { formatShortWeekday } from '../planForm/weekdays.js';

const SECTION_TITLES = {
  race: 'Race',
  volume: 'Hours and ability',
  schedule: 'Schedule',
  equipment: 'Equipment',
  limiter: 'Limiter',
  thresholds: 'Thresholds',
  units: 'Units',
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

function summarizeCustomLegs({ customSwimM, customBikeKm, customRunKm }, units) {
  const legs = { swimM: customSwimM, bikeKm: customBikeKm, runKm: customRunKm };
  return Object.entries(formatRaceLegs(legs, units))
    .map(([sport, distanceText]) => `${distanceText} ${sport}`)
    .join(' · ');
}

export function summarizeRace(race, today, units) {
  if (race.distance === 'fitness') return 'Fitness, with no race';
  const dateText = `${formatShortDate(race.date)} ${race.date.slice(0, 4)}`;
  if (isRaceDateReached(race, today)) return `Choose what follows your race on ${dateText}`;
  const raceText = `${GOAL_LABELS[race.distance]} · ${dateText}`;
  return race.distance === 'custom' ? `${raceText}\n${summarizeCustomLegs(race, units)}` : raceText;
}

/** A second line gives this week's hours when recovery, a taper or an adaptation changes them. */
export function summarizeVolume(training, { today }) {
  const currentMin = Math.round(getPlanWeeklyHours(training, { today }) * 60);
  const [week, ...laterWeeks] = getWeeks(training, { fromDate: today }, { today });
  const peakMin = max(laterWeeks.map(({ fullWeekDurationMin }) => fullWeekDurationMin));
  const peakText = peakMin > currentMin ? ` · rising to ${formatDuration(peakMin)}` : '';
  const weekMin = week?.fullWeekDurationMin ?? currentMin;
  const { maxWeeklyHours } = training.profile;
  const lines = compact([
    `${formatDuration(currentMin)} a week${peakText}`,
    weekMin !== currentMin && `This week: ${formatDuration(weekMin)}`,
    maxWeeklyHours && `Your limit: ${formatDuration(Math.round(maxWeeklyHours * 60))}`,
  ]);
  return preventLineBreaks(lines.join('\n'));
}

export function summarizeSchedule(profile) {
  const { sessionsPerWeek, restDay, longDay } = profile;
  const daysText = `${formatShortWeekday(restDay)} off · ${formatShortWeekday(longDay)} long`;
  return `${sessionsPerWeek} sessions · ${daysText}\n${summarizeCalendar(profile)}`.trim();
}

export function summarizeEquipment(profile) {
  const names = listRelevantEquipment(profile).filter((name) => profile.equipment[name]);
  return capitalize(names.map((name) => EQUIPMENT_LABELS[name]).join(', ')) || 'None';
}

export function summarizeUnits({ distanceUnit, poolUnit }) {
  return `${UNIT_LABELS[distanceUnit]} · swims in ${UNIT_LABELS[poolUnit].toLowerCase()}`;
}
