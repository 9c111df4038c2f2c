import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { CrashBoundary } from './CrashBoundary';

const renderError = new Error('render failed');
const renderContent = jest.fn();

function Content() {
  return renderContent();
}

function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderContent.mockImplementation(() => {
    throw renderError;
  });
  return renderWithProviders(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
}

it('reports a render error', () => {
  const { services } = renderFailingContent();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

it('renders its children again after a retry', () => {
  renderFailingContent();
  renderContent.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
