import { serverAddress } from '@platform/serverAddress';
import NetInfo from '@react-native-community/netinfo';
import { checkConnection, useConnection, watchConnection } from './connection';

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ status: 200 }));
  useConnection.setState({ online: true });
  stop = watchConnection();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

it('points netinfo at our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${serverAddress}/health` }),
  );
});

it.each([
  ['refuses the connection', () => Promise.reject(new TypeError('Network request failed'))],
  ['is down behind its proxy', async () => ({ status: 502 })],
])('is offline while the server %s, and notices its return', async (_name, reply) => {
  fetch.mockImplementationOnce(reply);
  await checkConnection();
  expect(useConnection.getState().online).toBe(false);
  await jest.advanceTimersByTimeAsync(3_000);
  expect(useConnection.getState().online).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

it('believes the newest probe when an older one fails late', async () => {
  let fail;
  fetch.mockImplementationOnce(() => new Promise((_resolve, reject) => (fail = reject)));
  const older = checkConnection();
  await checkConnection();
  fail(new Error('Timed out'));
  await older;
  expect(useConnection.getState().online).toBe(true);
});
