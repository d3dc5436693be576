import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getWorkout } from '../../src/workouts/workoutCache.js';
import { getTemplate, WORKOUT_TEMPLATES } from '../../src/workouts/catalog.js';
import { listRequiredEquipment } from '../../src/workouts/exerciseCatalog.js';
import { createOpenWaterPrescription } from '../../src/workouts/openWater.js';
import { createEasyPrescription } from '../../src/workouts/replacements.js';
import {
  describeSubstitution,
  getSubstitution,
  substituteEquipment,
} from '../../src/workouts/substitution.js';
import { EQUIPMENT_SETS, filterTemplates, listExercises } from './support.js';

function createEquipmentWithout(...missingNames) {
  return EQUIPMENT_SETS.find((equipment) =>
    Object.entries(equipment).every(([name, isOwned]) => isOwned !== missingNames.includes(name)),
  );
}

function substituteTemplate(templateId, equipment, rotation) {
  return substituteEquipment({ templateId, durationMin: 60, level: 7 }, equipment, rotation);
}

function getMovementPatterns(prescription) {
  return new Set(
    listExercises(getWorkout(prescription).steps).map((exercise) => exercise.movementPattern),
  );
}

const NO_POOL = createEquipmentWithout('pool');
const NO_GYM = createEquipmentWithout('gym');

const SUBSTITUTIONS = [
  ['swim', ['pool'], 'dryland', 30],
  ['strength', ['gym'], 'strength', 30],
  ['bike', ['bike'], 'bike', 240],
  ['bike', ['bike', 'trainer'], 'bike', 180],
  ['bike', ['bike', 'trainer', 'gym'], 'strength', 40],
  ['brick', ['bike', 'trainer', 'gym'], 'strength', 40],
];

for (const [plannedSport, missingEquipment, sport, maxDurationMin] of SUBSTITUTIONS) {
  test(`${plannedSport} without ${missingEquipment.join(', ')} is ${sport} up to ${maxDurationMin} min`, () => {
    const substitution = getSubstitution(plannedSport, createEquipmentWithout(...missingEquipment));
    assert.deepEqual(substitution, { sport, maxDurationMin });
  });
}

test('a run needs no equipment', () => {
  assert.deepEqual(getSubstitution('run', EQUIPMENT_SETS[0]), {
    sport: 'run',
    maxDurationMin: Infinity,
  });
});

test('in all 64 equipment sets, no template or exercise needs what the athlete lacks', () => {
  for (const equipment of EQUIPMENT_SETS) {
    const isOwned = (name) => equipment[name];
    for (const { id } of WORKOUT_TEMPLATES) {
      const prescription = substituteTemplate(id, equipment);
      const template = getTemplate(prescription.templateId);
      const { steps } = getWorkout({ ...prescription, hasNoBand: !equipment.band });
      const exerciseEquipment = listExercises(steps).flatMap(listRequiredEquipment);
      assert.ok([...template.equipment, ...exerciseEquipment].every(isOwned), id);
      assert.ok(template.anyOfEquipment.length === 0 || template.anyOfEquipment.some(isOwned), id);
    }
  }
});

test('an easy template needs the same equipment as the template that it replaces', () => {
  for (const { id, equipment, easyTemplateId = id } of WORKOUT_TEMPLATES) {
    assert.deepEqual(getTemplate(easyTemplateId).equipment, equipment, id);
  }
});

test('substituting a second time returns the same object', () => {
  for (const equipment of EQUIPMENT_SETS) {
    for (const { id } of WORKOUT_TEMPLATES) {
      const prescription = substituteTemplate(id, equipment);
      assert.equal(substituteEquipment(prescription, equipment), prescription);
    }
  }
});

test('a substitute keeps the level, caps the duration and names what it replaces', () => {
  assert.deepEqual(substituteTemplate('swim-threshold-100s', NO_POOL), {
    templateId: 'dryland-threshold-repeats',
    durationMin: 30,
    level: 7,
    replacedTemplateId: 'swim-threshold-100s',
  });
});

test('a trainer ride keeps its template and is capped at 240 minutes', () => {
  const ride = { templateId: 'bike-long', durationMin: 300, level: 3 };
  assert.deepEqual(substituteEquipment(ride, createEquipmentWithout('bike')), {
    ...ride,
    durationMin: 240,
  });
});

for (const purpose of ['technique', 'endurance', 'threshold', 'speed']) {
  test(`dryland keeps the purpose ${purpose}`, () => {
    for (const { id } of filterTemplates({ sport: 'swim', purpose })) {
      assert.equal(getTemplate(substituteTemplate(id, NO_POOL).templateId).purpose, purpose);
    }
  });
}

test('without a pool, an open-water swim is dryland', () => {
  assert.equal(getWorkout(substituteTemplate('swim-open-water-easy', NO_POOL)).sport, 'dryland');
});

test('without open water, sighting is practised in the pool', () => {
  assert.equal(
    substituteTemplate('swim-open-water-easy', createEquipmentWithout('openWater')).templateId,
    'swim-pool-sighting',
  );
});

test('bodyweight has the movement patterns of the gym session', () => {
  for (const { id } of filterTemplates({ purpose: 'strength' })) {
    const gymPatterns = getMovementPatterns({ templateId: id, durationMin: 45, level: 7 });
    assert.deepEqual(getMovementPatterns(substituteTemplate(id, NO_GYM)), gymPatterns);
  }
});

test('a rotation through the gym templates uses every bodyweight template', () => {
  const templateIds = filterTemplates({ purpose: 'strength' }).map(
    ({ id }, rotationIndex) => substituteTemplate(id, NO_GYM, { rotationIndex }).templateId,
  );
  assert.equal(new Set(templateIds).size, filterTemplates({ purpose: 'bodyweight' }).length);
});

test('bodyweight says so in its title', () => {
  for (const { title } of filterTemplates({ purpose: 'bodyweight' }))
    assert.match(title, /^Bodyweight/);
});

test('every substitute can avoid the previous template', () => {
  for (const { id } of WORKOUT_TEMPLATES) {
    const { templateId, replacedTemplateId } = substituteTemplate(id, EQUIPMENT_SETS[0]);
    if (!replacedTemplateId) continue;
    const next = substituteTemplate(id, EQUIPMENT_SETS[0], { excludedTemplateIds: [templateId] });
    assert.notEqual(next.templateId, templateId);
  }
});

const DESCRIPTIONS = [
  ['swim-threshold-100s', ['pool'], { text: 'Replaces Threshold 100s: you have no pool' }],
  [
    'swim-open-water-tempo',
    ['openWater'],
    { text: 'Replaces Open-water tempo: you have no open water' },
  ],
  ['gym-hills', ['gym'], { text: 'Replaces a gym workout: you have no gym' }],
  ['bike-easy', ['bike'], { text: 'On the trainer: you have no bike', titlePrefix: 'Trainer' }],
  [
    'bike-easy',
    ['bike', 'trainer'],
    { text: 'On a gym bike: you have no bike or trainer', titlePrefix: 'Gym bike' },
  ],
  [
    'bike-easy',
    ['bike', 'trainer', 'gym'],
    { text: 'Replaces Easy ride: you have no bike, trainer or gym' },
  ],
  ['bike-easy', ['trainer', 'gym'], null],
];

for (const [templateId, missingNames, expectedDescription] of DESCRIPTIONS) {
  test(`describeSubstitution of ${templateId} without ${missingNames.join(', ')}`, () => {
    const equipment = createEquipmentWithout(...missingNames);
    assert.deepEqual(
      describeSubstitution(substituteTemplate(templateId, equipment), equipment),
      expectedDescription,
    );
  });
}

for (const sport of ['swim', 'bike', 'run']) {
  test(`createEasyPrescription gives a zone 2 ${sport} session`, () => {
    const workout = getWorkout(createEasyPrescription(sport, 30));
    assert.deepEqual([workout.sport, workout.zone, workout.hardMin], [sport, 2, 0]);
  });
}

test('createEasyPrescription sizes a swim for swimPaceSec', () => {
  assert.equal(createEasyPrescription('swim', 30, { swimPaceSec: 95 }).swimPaceSec, 95);
});

test('createOpenWaterPrescription keeps the purpose of dryland', () => {
  const dryland = substituteTemplate('swim-threshold-100s', NO_POOL);
  assert.deepEqual(createOpenWaterPrescription(dryland, { isBeginner: false }), {
    templateId: 'swim-open-water-tempo',
    durationMin: 30,
    level: 7,
  });
});
