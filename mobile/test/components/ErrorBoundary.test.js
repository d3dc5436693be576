import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import ErrorBoundary from '../../src/components/ErrorBoundary.js';

const getText = jest.fn();
const Child = () => <Text>{getText()}</Text>;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  getText.mockImplementation(() => {
    throw new Error('getText failed');
  });
  await renderAsync(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
});

test('a render error shows the recovery screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Try again renders the children again', () => {
  getText.mockImplementation(() => 'Recovered');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
