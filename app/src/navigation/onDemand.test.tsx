import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary, Text } from '@components/ui';
import { onDemand } from './onDemand';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({}),
}));

const code = { Sample: () => <Text>Sample screen</Text> };

test('a screen shows a frame while its code loads, and none the next time', async () => {
  const load = jest.fn(async () => code);
  const Sample = onDemand(load, 'Sample');
  expect(load).not.toHaveBeenCalled();
  render(<Sample />);
  expect(screen.getByRole('progressbar')).toBeTruthy();
  await screen.findByText('Sample screen');

  render(<Sample key="again" />);
  expect(screen.getByText('Sample screen')).toBeTruthy();
  expect(load).toHaveBeenCalledTimes(1);
});

test('a warmed screen is there in its first render', async () => {
  const Sample = onDemand(async () => code, 'Sample');
  await act(async () => Sample.warm());
  render(<Sample />);
  expect(screen.getByText('Sample screen')).toBeTruthy();
});

test('code that cannot be fetched is shown as a failure, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const load = jest.fn().mockRejectedValue(new Error('offline'));
  const Sample = onDemand(load, 'Sample');
  await act(async () => Sample.warm());
  render(
    <ErrorBoundary>
      <Sample />
    </ErrorBoundary>,
  );
  const retry = await screen.findByRole('button', { name: 'Try again' });
  load.mockResolvedValue(code);
  fireEvent.press(retry);
  expect(await screen.findByText('Sample screen')).toBeTruthy();
});
