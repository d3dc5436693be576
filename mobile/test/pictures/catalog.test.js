import { EXERCISES } from '@tercet/engine';

import { EXERCISE_EQUIPMENT } from '../../../engine/src/workouts/exercises/equipment.js';
import { PICTURES } from '../../src/pictures/poses/index.js';

const HOME_EXERCISES = EXERCISES.filter(({ equipment }) =>
  equipment.every((equipmentId) => EXERCISE_EQUIPMENT[equipmentId].requires !== 'gym'),
);

test('every exercise that requires no gym has a picture', () => {
  const undrawnExercises = HOME_EXERCISES.filter(({ pictureId }) => !PICTURES[pictureId]);
  expect(undrawnExercises.map(({ id }) => id)).toEqual([]);
});

test('every picture is the pictureId of an exercise', () => {
  const pictureIds = EXERCISES.map(({ pictureId }) => pictureId);
  expect(Object.keys(PICTURES).filter((id) => !pictureIds.includes(id))).toEqual([]);
});

test.each(HOME_EXERCISES)('the picture of $id shows exactly its equipment', (exercise) => {
  const { fixtures = [], grip = [] } = PICTURES[exercise.pictureId];
  const shownIds = fixtures.concat(grip).map(({ equipmentId }) => equipmentId);
  const expectedIds = exercise.equipment.map((id) => (id === 'largeBottles' ? 'bottles' : id));
  expect(new Set(shownIds)).toEqual(new Set(expectedIds));
});

test('every picture has a start pose and an end pose, unless the position does not change', () => {
  const singlePoseIds = Object.keys(PICTURES).filter((id) => PICTURES[id].poses.length === 1);
  expect(singlePoseIds.sort()).toEqual(['arm-circles', 'belly-breathing', 'chair-catch']);
});
