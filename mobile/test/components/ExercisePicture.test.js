import { getExercise } from '@tercet/engine';
import { render, screen } from '@testing-library/react-native';
import { Path, Text } from 'react-native-svg';

import ExercisePicture from '../../src/components/ExercisePicture.js';
import { LIGHT_PALETTE } from '../../src/theme/palettes.js';

const renderPicture = (exerciseId) =>
  render(<ExercisePicture exercise={getExercise(exerciseId)} />);

test('the picture is an image labelled with the name of the exercise', () => {
  renderPicture('paused-squat');
  expect(screen.getByRole('img', { name: 'Picture: Paused bodyweight squat' })).toBeVisible();
});

test('an exercise whose pictureId is null renders nothing', () => {
  renderPicture('leg-press');
  expect(screen.toJSON()).toBeNull();
});

test.each([
  ['band-double-pull', [1, 2, 3]],
  ['arm-circles', []],
])('the poses of %s have the numbers %j', (exerciseId, expectedNumbers) => {
  renderPicture(exerciseId);
  expect(screen.UNSAFE_queryAllByType(Text).map(({ props }) => props.children)).toEqual(
    expectedNumbers,
  );
});

test('the band has the colour of the palette', () => {
  renderPicture('band-row');
  const fills = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill);
  expect(fills).toContain(LIGHT_PALETTE.picture.band);
});
