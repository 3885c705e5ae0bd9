import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

it('renders its children again after an error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockImplementation(() => <Text>Trips</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Back to my trips' }));

  expect(screen.getByText('Trips')).toBeVisible();
});
