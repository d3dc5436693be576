import { render, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import IntensityProfile from '../../src/components/IntensityProfile.js';
import { LIGHT_PALETTE } from '../../src/theme/palettes.js';

const BRICK_STEPS = [
  { sport: 'bike', repeatCount: 2, steps: [{ durationSec: 300, targetZone: 4 }] },
  { sport: 'run', durationSec: 600, targetZone: 2 },
];

function renderBars() {
  render(<IntensityProfile steps={BRICK_STEPS} sport="brick" height={40} />);
  return screen.UNSAFE_getAllByType(Rect).map((rect) => rect.props);
}

test('each repetition is a bar, placed by its start and as tall as its zone', () => {
  expect(renderBars()).toMatchObject([
    { x: 0, height: 4 },
    { x: 250, height: 4 },
    { x: 500, height: 2 },
  ]);
});

test('each bar of a brick has the colour of its leg', () => {
  const { bike, run } = LIGHT_PALETTE;
  expect(renderBars().map((bar) => bar.fill)).toEqual([bike, bike, run]);
});
