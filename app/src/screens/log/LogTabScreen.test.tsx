import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderWithDiary } from '../../../testing/diary';
import { LogTabScreen } from './LogTabScreen';

const navigation = { addListener: () => () => {} };
const open = () =>
  renderWithDiary(<LogTabScreen navigation={navigation} />, {}, { wrapper: NavigationContainer });

/** The clock moves and no timer fires, as while a phone has the app suspended. */
function resumeAfterMidnight() {
  jest.setSystemTime(new Date(2026, 4, 13, 0, 1));
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 4, 12, 23, 50) });
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

it('is on the new day when the app resumes at 00:01', async () => {
  await open();
  expect(screen.getByText('Tuesday 12 May 2026')).toBeTruthy();
  await resumeAfterMidnight();
  expect(screen.getByText('Wednesday 13 May 2026')).toBeTruthy();
});

it('keeps the date of a log being edited when the app resumes at 00:01', async () => {
  await open();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'Late words'));
  await resumeAfterMidnight();
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeTruthy();
  expect(screen.getByLabelText('Note').props.value).toBe('Late words');
});
