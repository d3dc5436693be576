// The workout library. Plans and logs store template ids, so an id is never renamed or removed.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';

import { BIKE_EASY_TEMPLATES } from './templates/bikeEasy.js';
import { BIKE_HARD_TEMPLATES } from './templates/bikeHard.js';
import { BIKE_RACE_TEMPLATES } from './templates/bikeRace.js';
import { BODYWEIGHT_TEMPLATES } from './templates/bodyweight.js';
import { BRICK_TEMPLATES } from './templates/brick.js';
import { DRYLAND_TEMPLATES } from './templates/dryland.js';
import { GYM_TEMPLATES } from './templates/gym.js';
import { LEG_CIRCUIT_TEMPLATES } from './templates/legCircuits.js';
import { PICK_UP_TEMPLATES } from './templates/pickUps.js';
import { RACE_REHEARSAL_TEMPLATES } from './templates/raceRehearsals.js';
import { RUN_EASY_TEMPLATES } from './templates/runEasy.js';
import { RUN_HARD_TEMPLATES } from './templates/runHard.js';
import { RUN_RACE_TEMPLATES } from './templates/runRace.js';
import { RUN_WALK_TEMPLATES } from './templates/runWalkLadder.js';
import { SWIM_EASY_TEMPLATES } from './templates/swimEasy.js';
import { SWIM_HARD_TEMPLATES } from './templates/swimHard.js';
import { SWIM_LADDER_TEMPLATES } from './templates/swimLadder.js';
import { SWIM_RACE_TEMPLATES } from './templates/swimRace.js';

export const WORKOUT_TEMPLATES = [
  ...SWIM_EASY_TEMPLATES,
  ...SWIM_HARD_TEMPLATES,
  ...SWIM_RACE_TEMPLATES,
  ...BIKE_EASY_TEMPLATES,
  ...BIKE_HARD_TEMPLATES,
  ...BIKE_RACE_TEMPLATES,
  ...RUN_EASY_TEMPLATES,
  ...RUN_HARD_TEMPLATES,
  ...RUN_RACE_TEMPLATES,
  ...BRICK_TEMPLATES,
  ...SWIM_LADDER_TEMPLATES,
  ...RUN_WALK_TEMPLATES,
  ...PICK_UP_TEMPLATES,
  ...RACE_REHEARSAL_TEMPLATES,
  ...GYM_TEMPLATES,
  ...BODYWEIGHT_TEMPLATES,
  ...LEG_CIRCUIT_TEMPLATES,
  ...DRYLAND_TEMPLATES,
];

// With no prototype, an id such as 'constructor' is unknown like any other.
const templatesById = Object.create(null);
for (const template of WORKOUT_TEMPLATES) templatesById[template.id] = template;

function createGroup(templates) {
  return {
    templates,
    beginnerTemplates: templates.filter(({ audience }) => audience !== 'experienced'),
    experiencedTemplates: templates.filter(({ audience }) => audience !== 'beginner'),
  };
}

const groupsBySportAndPurpose = mapValues(groupBy(WORKOUT_TEMPLATES, 'sport'), (templates) =>
  mapValues(groupBy(templates, 'purpose'), createGroup),
);

/** By sport: the title of an unknown template, and the easy template whose other fields it takes. */
const PLACEHOLDERS = {
  swim: { title: 'Swim', templateId: 'swim-easy' },
  bike: { title: 'Ride', templateId: 'bike-easy' },
  run: { title: 'Run', templateId: 'run-easy' },
  brick: { title: 'Brick', templateId: 'brick-easy' },
  strength: { title: 'Strength', templateId: 'bodyweight-foundations' },
  dryland: { title: 'Dryland', templateId: 'dryland-endurance-steady' },
};

function createPlaceholder(id, sport = 'run') {
  const { title, templateId } = PLACEHOLDERS[sport];
  const description = 'Update Tercet to see the steps of this workout.';
  return {
    ...templatesById[templateId],
    id,
    title,
    description,
    easyTemplateId: id,
    isUnknown: true,
  };
}

/**
 * Returns the template with templateId. An id from a newer app gives a placeholder with `isUnknown`,
 * whose sport is right only when the caller passes the session's.
 */
export function getTemplate(templateId, sport) {
  return templatesById[templateId] ?? createPlaceholder(templateId, sport);
}

function getGroup(sport, purpose) {
  const group = groupsBySportAndPurpose[sport]?.[purpose];
  if (!group) throw new RangeError(`No template has sport ${sport} and purpose ${purpose}`);
  return group;
}

export function listTemplates(sport, purpose) {
  return getGroup(sport, purpose).templates;
}

/** Returns listTemplates without the templates that are written for the other audience. */
export function listAudienceTemplates(sport, purpose, isBeginner) {
  const group = getGroup(sport, purpose);
  return isBeginner ? group.beginnerTemplates : group.experiencedTemplates;
}
