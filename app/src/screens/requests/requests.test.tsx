import { queryClient } from '@api/queryClient';
import { NavigationContainer } from '@react-navigation/native';
import { useOverlays } from '@store/overlays';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithDiary } from '../../../testing/diary';
import { installMemoryApi, refuse } from '../../../testing/memoryApi';
import { AssignedRequestsPanel } from './AssignedRequestsPanel';
import { RequestForm } from './components/RequestForm';
import { DeletionsPanel } from './DeletionsPanel';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <NavigationContainer>{children}</NavigationContainer>
  </QueryClientProvider>
);
const page = items => ({ items, cursor: '', more: false });
const created_at = '2026-03-01T10:00:00Z';

let api;
beforeEach(async () => {
  api = installMemoryApi();
  api.route('POST /care-requests', ({ body }) => ({ ...body, id: 'r1', status: 'submitted' }));
  await api.signIn();
});

const concern = () => screen.getByLabelText('Your goal or concern');
const press = name => act(async () => void fireEvent.press(screen.getByText(name)));
const showForm = (ports?, kind = 'nutrition') =>
  renderWithDiary(<RequestForm kind={kind} onSent={() => {}} />, {}, { wrapper, ports });

it('sends nothing without consent, and keeps her words through a failure', async () => {
  await showForm();
  fireEvent.changeText(concern(), 'More iron');
  await press('Submit request');
  await screen.findByText('Your consent is needed to send this request.');
  expect(api.callsTo('POST /care-requests')).toEqual([]);

  await press(/^I consent/);
  api.once('POST /care-requests', () => refuse(503, 'unavailable', 'Try again soon.'));
  await press('Submit request');
  await screen.findByText('Try again soon.');
  expect(concern().props.value).toBe('More iron');

  await press('Submit request');
  await waitFor(() => expect(concern().props.value).toBe(''));
  expect(api.callsTo('POST /care-requests')[1].body).toEqual({
    kind: 'nutrition',
    concern: 'More iron',
    contact_pref: 'message',
    consent: true,
  });
});

it('keeps her words but not her consent when she leaves, and neither once they are sent', async () => {
  const { ports, unmount } = await showForm();
  fireEvent.changeText(concern(), 'More iron');
  await press(/^I consent/);
  unmount();

  const other = await showForm(ports, 'psychological');
  expect(concern().props.value).toBe('');
  other.unmount();

  const again = await showForm(ports);
  expect(concern().props.value).toBe('More iron');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  await press(/^I consent/);
  await press('Submit request');
  await waitFor(() => expect(concern().props.value).toBe(''));
  again.unmount();

  await showForm(ports);
  expect(concern().props.value).toBe('');
});

it('says so, and drops the card, when a request was given to someone else', async () => {
  const request = {
    id: 'r1',
    kind: 'nutrition',
    concern: 'More iron',
    status: 'assigned',
    created_at,
  };
  api.route('GET /professional/care-requests', () => page([]));
  api.once('GET /professional/care-requests', () => page([request]));
  api.route('PATCH /care-requests/:id', () => refuse(404, 'not_found', 'Not found.'));
  await renderWithDiary(<AssignedRequestsPanel />, {}, { wrapper });
  await screen.findByText('More iron');
  await press('Accept');
  await screen.findByText('No open requests');
  expect(useOverlays.getState().toast).toEqual({ message: 'Not found.', failed: true });
});

it('erases an account only after the admin confirms', async () => {
  const request = { id: 'd1', user_id: 'abcdefgh', status: 'pending', requested_at: created_at };
  api.route('GET /admin/deletion-requests', () => page([request]));
  api.route('PATCH /admin/deletion-requests/:id', () => request);
  await renderWithDiary(<DeletionsPanel />, {}, { wrapper });
  await screen.findByText('Account abcdefgh');
  for (const [confirmed, calls] of [
    [false, 0],
    [true, 1],
  ]) {
    await press('Complete deletion');
    await act(async () => useOverlays.getState().question.answer(confirmed));
    expect(api.callsTo('PATCH /admin/deletion-requests/d1')).toHaveLength(calls);
  }
  await waitFor(() => expect(useOverlays.getState().toast.message).toBe('Account erased'));
});
