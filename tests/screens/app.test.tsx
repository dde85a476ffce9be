// The Android forms of the screens on the in-memory device: what the user sees when something fails.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { device as anyDevice } from '../../src/device';
import type { MemoryDevice } from '../../src/device/memory';
import * as permissions from '../../src/inspect/permissions/permissions';
import { useOpening } from '../../src/Opening';
import { releaseLeftPackages } from '../../src/Packages';
import { navigator } from '../../src/Routes';
import { STORE_KEY, useSaved } from '../../src/Store';
import { writeApk } from '../../support/writers/apk';
import { noise } from '../../support/writers/byteWriter';

jest.mock('../../src/device', () => ({ device: new (jest.requireActual('../../src/device/memory').MemoryDevice)() }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));

const device = anyDevice as MemoryDevice;
const APK = writeApk({
  permissions: ['CAMERA'],
  files: ['a.txt', 'b.txt'].map((path) => ({ path: `assets/${path}`, data: '123456' })),
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const sees = (text: string | RegExp) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole(/button|checkbox|tab/, { name }).pop()!);
    await settle();
  }
}

async function open(bytes = APK) {
  device.offer('app.apk', bytes);
  await tap('Open package');
}

async function extractAssets() {
  await open();
  await tap(/^Files,/, 'Select assets', 'Extract', 'Choose folder');
}

beforeEach(async () => {
  jest.useFakeTimers();
  const working = {
    cacheCapacity: Infinity,
    folderCapacity: Infinity,
    clipboardCapacity: Infinity,
    folderWritable: true,
    writesFail: false,
  };
  Object.assign(device, working, { nextPick: null, folderPickCancelled: false });
  device.written.clear();
  useSaved.getState().clearHistory();
  useOpening.setState({ refused: null });
  render(<App />);
  await settle();
});

afterEach(async () => {
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  releaseLeftPackages(undefined);
});

test('every screen of the sample is drawn, and leaving it empties the cache', async () => {
  await tap('Try a sample');
  const visits: [(string | RegExp)[], string | RegExp][] = [
    [[/^Permissions,/], 'Take photos and record video.'],
    [[/^Components,/, 'XML'], /android:versionCode/],
    [[/^Components,/, /MainActivity/], 'public final class'],
    [[/^16KB,/], /max-page-size/],
    [[/^DEX files,/, /^classes2.dex/], 'Holds'],
    [[/^DEX files,/, /Which libraries/, 'Search classes'], 'Find a class'],
    [[/^Included files,/, /Expansion data/], 'Total size'],
    [[/^Files,/], 'manifest.json'],
  ];
  for (const [taps, sign] of visits) {
    await tap(...taps);
    sees(sign);
    while (navigator.getCurrentRoute()?.name !== 'Overview') await act(async () => navigator.goBack());
  }
  await tap('Back');
  expect([device.cached.size, device.openHandles]).toEqual([0, 0]);
});

test('a cancelled pick does nothing', async () => {
  await tap('Open package');
  sees('No files opened yet');
  expect(screen.queryByText('OK')).toBeNull();
});

test('a copy that does not fit says so', async () => {
  device.cacheCapacity = 100;
  await open();
  sees('Not enough storage');
  sees(/needs .* and 100 B is free/);
});

test('a recent file reopens after Clear cache, and a revoked one offers to be removed', async () => {
  await open();
  await tap('Back', 'Settings');
  device.cached.set('leftover', { bytes: noise(2048), modifiedAt: Date.now() });
  await tap(/Clear cache/);
  sees('Cache cleared: 2.0 KB freed');
  await tap('Open', /app\.apk/);
  sees('Version code');

  await tap('Back');
  device.originals.clear();
  await tap(/app\.apk/);
  sees('File no longer available');
  await tap('Remove from history');
  sees('No files opened yet');
});

test('a screen reader can remove a history entry', async () => {
  await open();
  await tap('Back');
  fireEvent(screen.getByRole('button', { name: /app\.apk/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  sees('No files opened yet');
});

test('a failed write is a short notice, and the package still opens', async () => {
  device.writesFail = true;
  await open();
  sees('History and settings could not be saved');
  sees('Version code');
  expect(device.stored.get(STORE_KEY)).not.toContain('app.apk');
});

test('an unwritable folder fails the job, and another can be chosen', async () => {
  device.folderWritable = false;
  await extractAssets();
  sees('Cannot write to that folder');
  device.folderWritable = true;
  await tap('Choose folder');
  sees('2 files extracted');
});

test('low storage fails the job, and lists the partial files', async () => {
  device.folderCapacity = 8;
  await extractAssets();
  for (const text of [
    'Not enough storage. 1 file extracted',
    'Left incomplete',
    'assets/b.txt',
    'Written before it stopped',
    'assets/a.txt',
  ])
    sees(text);
});

test('Cancel says that it waits for the current file, which is kept', async () => {
  const folder = (await device.pickFolder())!;
  const slowly = new Promise((resolve) => setTimeout(resolve, 5000));
  jest
    .spyOn(device, 'pickFolder')
    .mockResolvedValueOnce({ ...folder, createFolder: (name) => slowly.then(() => folder.createFolder(name)) });
  await extractAssets();
  await tap('Cancel');
  sees('Stopping after the current file…');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  sees('Cancelled. 1 file extracted');
  expect([...device.written.keys()]).toEqual(['assets/', 'assets/a.txt']);
});

test('a cancelled folder pick leaves the sheet as it was', async () => {
  device.folderPickCancelled = true;
  await extractAssets();
  expect(screen.getByRole('button', { name: 'Choose folder' })).toBeEnabled();
});

test('a clipboard that cannot take the XML says so', async () => {
  await open();
  await tap(/^Components,/, 'XML', 'Copy XML');
  expect(device.clipboard).toContain('android.permission.CAMERA');
  device.clipboardCapacity = 10;
  await tap('Copy XML');
  sees('XML was not copied: the clipboard could not take it all');
});

test('a screen that throws shows a message and a way back', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(permissions, 'describePermission').mockImplementation(() => {
      throw new Error('broken on purpose');
    }),
  ];
  await open();
  await tap(/^Permissions,/);
  sees('broken on purpose');
  await tap('Go back');
  sees('Version code');
  spies.forEach((spy) => spy.mockRestore());
});
