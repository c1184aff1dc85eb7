import { act, screen } from '@testing-library/react-native';
import { renderWithDiary } from '../../../../testing/diary';
import { SyncRow } from './SyncRow';

it('does not say that everything is synced while part of the diary is missing', async () => {
  const { diary } = await renderWithDiary(<SyncRow />);
  await screen.findByText('Everything is synced');
  await act(() => diary.store.transact([], async ({ meta }) => void (meta.complete = false)));
  expect(screen.getByText('Your diary is still arriving')).toBeTruthy();
});
