import { AppState } from 'react-native';
import { File, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { StorageError } from '../inspect/open/storage';
import { androidCache } from './androidCache';
import { pickAndroidFolder } from './androidFolder';
import { commonDevice, pickDocument } from './common';
import type { Device } from './types';

async function pause(): Promise<void> {
  if (AppState.currentState !== 'active') {
    // Timers stop in the background. A trip to native code still lets events in, such as the app's return.
    await getInfoAsync(`${Paths.cache.uri}no-such-file`).catch(() => {});
    return;
  }
  await new Promise<void>((resolve) => {
    const resume = () => {
      clearTimeout(timer);
      leaving.remove();
      resolve();
    };
    const timer = setTimeout(resume, 0);
    const leaving = AppState.addEventListener('change', resume);
  });
}

async function sizeOf(uri: string): Promise<number | null> {
  let info;
  try {
    // `exists` would be false for a document that has no MIME type.
    info = new File(uri).info();
  } catch {
    throw new StorageError('unavailable');
  }
  if (!info.exists) throw new StorageError('unavailable');
  // A provider that does not know the size reports 0.
  return info.size || null;
}

export const device: Device = {
  ...commonDevice,
  cache: androidCache,
  pickFolder: pickAndroidFolder,
  pause,
  sizeOf,
  async pickPackage() {
    const asset = await pickDocument();
    return asset && { uri: asset.uri, name: asset.name };
  },
};
