import { queryClient } from '@api/queryClient';
import { shareFile } from '@platform/shareFile';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithDiary } from '../../../testing/diary';
import { ExportScreen } from './ExportScreen';

jest.mock('@platform/shareFile');

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <NavigationContainer>{children}</NavigationContainer>
  </QueryClientProvider>
);

it('makes no CSV until the whole diary is on the device', async () => {
  const days = [{ date: '2020-03-01', mood: 4 }];
  const { diary } = await renderWithDiary(<ExportScreen />, { days }, { wrapper });
  await act(() => diary.store.transact([], async ({ meta }) => void (meta.complete = false)));
  fireEvent.press(await screen.findByText('Export CSV'));
  await screen.findByText(/still being fetched/);
  expect(shareFile).not.toHaveBeenCalled();

  await act(() => diary.sync.markComplete());
  fireEvent.press(screen.getByText('Export CSV'));
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(shareFile.mock.lastCall[0].text).toContain('2020-03-01,,,4');
});
