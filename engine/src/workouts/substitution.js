// Replaces a workout that needs equipment which the athlete lacks.
import isEqual from 'lodash/isEqual.js';

import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { getTemplate, listTemplates } from './catalog.js';
import { rotateTemplates } from './selectTemplate.js';

const RIDE_SPORTS = ['bike', 'brick'];

/** The purpose of the dryland that replaces a swim, by the swim's purpose. Others are endurance. */
const DRYLAND_PURPOSES = {
  technique: 'technique',
  learnToSwim: 'technique',
  threshold: 'threshold',
  test: 'threshold',
  speed: 'speed',
  opener: 'speed',
};

const listBodyweightTemplates = memoizeByIdentity((gymTemplate) =>
  listTemplates('strength', 'bodyweight').filter(({ movementPatterns }) =>
    isEqual(movementPatterns, gymTemplate.movementPatterns),
  ),
);

// The first row that fits applies: the template has one of `sports`, its equipment includes any
// `needs`, and all of `missing` is unavailable. `listSubstitutes` returns its replacements, which
// have the fields of `substitute`. A row without them keeps the template and moves it to `location`.
const SUBSTITUTIONS = [
  {
    sports: ['swim'],
    missing: ['pool'],
    missingText: 'pool',
    maxDurationMin: 30,
    substitute: { sport: 'dryland' },
    listSubstitutes: ({ purpose }) =>
      listTemplates('dryland', DRYLAND_PURPOSES[purpose] ?? 'endurance'),
  },
  {
    sports: ['swim'],
    needs: 'openWater',
    missing: ['openWater'],
    missingText: 'open water',
    maxDurationMin: Infinity,
    substitute: { sport: 'swim', purpose: 'poolSighting' },
    listSubstitutes: () => listTemplates('swim', 'poolSighting'),
  },
  {
    sports: ['strength'],
    needs: 'gym',
    missing: ['gym'],
    missingText: 'gym',
    // The two lists rotate apart, so the replaced title would name an unrelated theme.
    replacedText: 'a gym workout',
    maxDurationMin: 30,
    substitute: { sport: 'strength', purpose: 'bodyweight' },
    listSubstitutes: listBodyweightTemplates,
  },
  {
    sports: RIDE_SPORTS,
    missing: ['bike', 'trainer', 'gym'],
    missingText: 'bike, trainer or gym',
    maxDurationMin: 40,
    substitute: { sport: 'strength', purpose: 'legCircuit' },
    listSubstitutes: () => listTemplates('strength', 'legCircuit'),
  },
  {
    sports: RIDE_SPORTS,
    missing: ['bike', 'trainer'],
    missingText: 'bike or trainer',
    maxDurationMin: 180,
    location: { titlePrefix: 'Gym bike', text: 'On a gym bike' },
  },
  {
    sports: RIDE_SPORTS,
    missing: ['bike'],
    missingText: 'bike',
    maxDurationMin: 240,
    location: { titlePrefix: 'Trainer', text: 'On the trainer' },
  },
];

const listRowsOfMissingEquipment = memoizeByIdentity((equipment) =>
  SUBSTITUTIONS.filter((row) => row.missing.every((name) => !equipment[name])),
);

/** Without template.equipment, `needs` is not checked. */
function findSubstitution(template, equipment) {
  return listRowsOfMissingEquipment(equipment).find(
    ({ sports, needs }) =>
      sports.includes(template.sport) &&
      (!template.equipment || !needs || template.equipment.includes(needs)),
  );
}

function createSubstitution(sport, equipment) {
  const row = findSubstitution({ sport }, equipment);
  return {
    sport: row?.substitute?.sport ?? sport,
    maxDurationMin: row?.maxDurationMin ?? Infinity,
  };
}

const getSubstitutionsBySport = memoizeByIdentity(() => ({}));

/** Returns a shared `{ sport, maxDurationMin }`: what sport becomes with equipment. */
export function getSubstitution(sport, equipment) {
  return (getSubstitutionsBySport(equipment)[sport] ??= createSubstitution(sport, equipment));
}

/**
 * Returns prescription itself when equipment allows it. Otherwise returns a copy with a capped
 * durationMin and, unless the workout only moves indoors, new templateId and replacedTemplateId.
 * `rotation` is `{ rotationIndex, excludedTemplateIds }`.
 */
export function substituteEquipment(prescription, equipment, rotation = {}) {
  const template = getTemplate(prescription.templateId, prescription.sport);
  const row = findSubstitution(template, equipment);
  if (!row) return prescription;
  const durationMin = Math.min(prescription.durationMin, row.maxDurationMin);
  if (row.location) {
    return durationMin < prescription.durationMin ? { ...prescription, durationMin } : prescription;
  }
  // In V8, a spread that adds a field gives each copy its own hidden class, which is slow.
  return Object.assign({}, prescription, {
    templateId: rotateTemplates(row.listSubstitutes(template), rotation).id,
    durationMin,
    replacedTemplateId: template.id,
  });
}

/** Returns the row whose substitutes include template. */
function findAppliedRow({ sport, purpose }) {
  return SUBSTITUTIONS.find(
    ({ substitute }) => substitute?.sport === sport && (substitute.purpose ?? purpose) === purpose,
  );
}

/** Returns `{ text, titlePrefix? }` saying what a session replaces and why, or null. */
export function describeSubstitution(prescription, equipment) {
  const { replacedTemplateId } = prescription;
  // Only a ride without a bike has another location.
  if (!replacedTemplateId && equipment.bike) return null;
  const template = getTemplate(prescription.templateId, prescription.sport);
  const appliedRow = replacedTemplateId && !template.isUnknown && findAppliedRow(template);
  if (appliedRow) {
    const { title } = getTemplate(replacedTemplateId, appliedRow.sports[0]);
    const { replacedText = title, missingText } = appliedRow;
    return { text: `Replaces ${replacedText}: you have no ${missingText}` };
  }
  const { location, missingText } = findSubstitution(template, equipment) ?? {};
  if (!location) return null;
  return {
    text: `${location.text}: you have no ${missingText}`,
    titlePrefix: location.titlePrefix,
  };
}

/** Tells whether `equipment.band` changes any session, given the rest of equipment. */
export function isBandRelevant({ pool, gym }) {
  return !pool || !gym;
}
