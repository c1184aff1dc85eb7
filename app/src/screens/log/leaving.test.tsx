import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithDiary } from '../../../testing/diary';
import { LogTabScreen } from './LogTabScreen';

const Tabs = createBottomTabNavigator();
const Blank = () => null;
const navigation = createNavigationContainerRef();
const press = name => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

it.each([
  ['stays', async () => {}, 'Calendar'],
  ['opens another tab', () => act(async () => navigation.navigate('Insights')), 'Insights'],
  ['steps to another day', () => press('Previous day'), 'Log'],
])('a slow save moves her on only if she is still there: she %s', async (_, meanwhile, route) => {
  const { ports, saved } = await renderWithDiary(
    <NavigationContainer ref={navigation}>
      <Tabs.Navigator tabBar={Blank} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Log" component={LogTabScreen} />
        <Tabs.Screen name="Calendar" component={Blank} />
        <Tabs.Screen name="Insights" component={Blank} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'Words'));

  const { setMany } = ports.storage;
  let finishWriting;
  jest.spyOn(ports.storage, 'setMany').mockImplementationOnce(async entries => {
    await new Promise(resolve => (finishWriting = resolve));
    await setMany(entries);
  });
  await press('Save');
  await meanwhile();
  await act(async () => finishWriting());

  expect(saved.days()).toMatchObject([{ note: 'Words' }]);
  expect(navigation.getCurrentRoute().name).toBe(route);
});
