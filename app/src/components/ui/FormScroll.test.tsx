import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { FormScroll } from './FormScroll';

/** Shows the keyboard over a frame that is 100 down the window and has 300 left. */
function scrollsFor({ top, height, inside = true }) {
  const ref = { current: null };
  render(<FormScroll ref={ref} />);
  ref.current = {
    scrollTo: jest.fn(),
    getNativeScrollRef: () => ({ measureInWindow: tell => tell(0, 100, 320, 300) }),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, tell, fail) => (inside ? tell(0, top, 280, height) : fail()),
    measureInWindow: tell => tell(0, 100 + top, 280, height),
  });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
  return ref.current.scrollTo.mock.calls.map(([{ y }]) => y);
}

it.each([
  ['lifts a covered field, and its hint, above the keyboard', { top: 500, height: 96 }, [328]],
  ['keeps the top of a field that is taller than the room', { top: 500, height: 400 }, [500]],
  ['leaves a field that is in view', { top: 100, height: 96 }, []],
  ['leaves a field that is not its own', { top: 500, height: 96, inside: false }, []],
])('%s', (_name, field, scrolls) => {
  expect(scrollsFor(field)).toEqual(scrolls);
});
