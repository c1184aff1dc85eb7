import { AppState } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { shareFile } from './shareFile';

const files = new Map();
const file = { name: 'my days.csv', type: 'text/csv', text: 'date,mood' };
const inside = folder => [...files.keys()].filter(path => path.startsWith(folder));

beforeEach(() => {
  files.clear();
  FileSystem.writeFile.mockImplementation(async (path, text) => void files.set(path, text));
  FileSystem.exists.mockImplementation(async folder => inside(folder).length > 0);
  FileSystem.unlink.mockImplementation(async folder => inside(folder).map(p => files.delete(p)));
});

it('shares the text and leaves no copy', async () => {
  let shared;
  Share.open.mockImplementationOnce(async ({ url }) => {
    shared = files.get(decodeURI(url.replace('file://', '')));
  });
  await shareFile(file);
  expect(shared).toBe(file.text);
  expect(files.size).toBe(0);
});

it('reports a failure and leaves no copy', async () => {
  Share.open.mockRejectedValueOnce(new Error('No app can take it'));
  await expect(shareFile(file)).rejects.toThrow('No app can take it');
  expect(files.size).toBe(0);
});

it('keeps the file until she is back from the app that she chose', async () => {
  AppState.currentState = 'background';
  const listening = new Promise(resolve =>
    AppState.addEventListener.mockImplementationOnce((_event, listener) => {
      resolve(listener);
      return { remove() {} };
    }),
  );
  const sharing = shareFile(file);
  const onChange = await listening;
  expect(files.size).toBe(1);
  onChange('active');
  await sharing;
  expect(files.size).toBe(0);
});
