import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { addCleanup } from '../../test/support/setup/cleanup';

test('a render error shows a message with Retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  addCleanup(() => consoleError.mockRestore());
  function FailingScreen() {
    throw new Error('render failed');
  }

  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
