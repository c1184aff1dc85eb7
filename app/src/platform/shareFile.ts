import { AppState } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { TextFile } from './shareFile.types';

const folder = `${Dirs.CacheDir}/shared`;

function backInFront(): Promise<void> {
  return new Promise(resolve => {
    if (AppState.currentState === 'active') return resolve();
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export async function removeSharedFiles(): Promise<void> {
  if (await FileSystem.exists(folder)) await FileSystem.unlink(folder);
}

/** Offers the file in the share sheet and keeps no copy. Closing the sheet is not an error. */
export async function shareFile({ name, type, text }: TextFile): Promise<void> {
  const path = `${folder}/${name}`;
  try {
    await removeSharedFiles();
    await FileSystem.mkdir(folder);
    await FileSystem.writeFile(path, text);
    await Share.open({ url: `file://${encodeURI(path)}`, type, failOnCancel: false });
    // Android answers as soon as she picks an app, before that app has read the file.
    await backInFront();
  } finally {
    await removeSharedFiles();
  }
}
