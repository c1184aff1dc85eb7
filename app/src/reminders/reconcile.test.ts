import notifee, { AndroidVisibility } from '@notifee/react-native';
import { cancelAllReminders, scheduleReminder } from '@platform/notifications';
import { rememberNotifications } from '../../testing/notifee';
import { reconcile } from './reconcile';

const reminder = (id, hours = 1) => ({
  id,
  at: Date.now() + hours * 3_600_000,
  title: 'Title',
  body: 'Body',
  sensitive: true,
});
const always = () => true;
let phone;
beforeEach(() => {
  phone = rememberNotifications();
});

it('changes only what differs', async () => {
  await reconcile([reminder('a'), reminder('b')], always);
  await reconcile([reminder('b'), reminder('c')], always);
  expect([...phone.held.keys()]).toEqual(['b', 'c']);
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(3);
});

it('creates the channel once for a batch', async () => {
  notifee.createChannel.mockClear();
  await reconcile(
    ['x', 'y', 'z'].map(id => reminder(id)),
    always,
  );
  expect([phone.held.size, notifee.createChannel.mock.calls.length]).toEqual([3, 1]);
});

it('sets again what an earlier start left, and what the system has dropped', async () => {
  await reconcile([reminder('dropped')], always);
  phone.held = new Map([['earlier', {}]]);
  await reconcile([reminder('earlier'), reminder('dropped')], always);
  expect([...phone.held.values()].map(({ title }) => title)).toEqual(['Title', 'Title']);
});

it('passes over one whose moment has just gone', async () => {
  await reconcile([reminder('gone', -0.01), reminder('next')], always);
  expect([...phone.held.keys()]).toEqual(['next']);
});

it('leaves nothing when she signs out half-way', async () => {
  let signOut;
  const create = notifee.createTriggerNotification.getMockImplementation();
  notifee.createTriggerNotification.mockImplementationOnce(async (...request) => {
    signOut = cancelAllReminders();
    await Promise.resolve();
    return create(...request);
  });
  await reconcile([reminder('a'), reminder('b')], () => !signOut);
  await signOut;
  expect(phone.held.size).toBe(0);
});

it("keeps a sensitive one off Android's lock screen", async () => {
  await scheduleReminder(reminder('a'));
  expect(notifee.createTriggerNotification.mock.calls[0][0].android.visibility).toBe(
    AndroidVisibility.SECRET,
  );
});
