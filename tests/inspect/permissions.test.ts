import { HEALTH_PERMISSIONS } from '../../src/inspect/permissions/healthPermissions';
import { classifyPermission, describePermission } from '../../src/inspect/permissions/permissions';
import {
  DANGEROUS_PERMISSIONS,
  NORMAL_PERMISSIONS,
  SPECIAL_ACCESS_PERMISSIONS,
} from '../../src/inspect/permissions/permissionTable';
import { flatReportOf } from '../../support/engine';
import { writeApk } from '../../support/writers/apk';
import { element } from '../../support/writers/binaryXml';

test.each([
  ['INTERNET', 'network', false],
  ['BLUETOOTH_SCAN', 'network', true],
  ['NEARBY_WIFI_DEVICES', 'network', true],
  ['READ_MEDIA_IMAGES', 'storage', true],
  ['MANAGE_EXTERNAL_STORAGE', 'storage', false],
  ['CAMERA', 'camera', true],
  ['ACCESS_BACKGROUND_LOCATION', 'location', true],
  ['GET_ACCOUNTS', 'contacts', true],
  ['READ_SMS', 'phone', true],
  ['READ_CALL_LOG', 'phone', true],
  ['RECORD_AUDIO', 'other', true],
  ['FOREGROUND_SERVICE_MICROPHONE', 'other', false],
  ['health.READ_SYMPTOM_FEVER', 'other', true],
  ['health.WRITE_DEVICE_UDI', 'other', false],
  ['MADE_UP_CAMERA', 'other', false],
])('%s is in %s (sensitive: %s)', (name, group, sensitive) => {
  expect(classifyPermission(`android.permission.${name}`)).toMatchObject({ group, sensitive });
});

test('the table has every level of API 37', () => {
  const tables = [DANGEROUS_PERMISSIONS, HEALTH_PERMISSIONS, SPECIAL_ACCESS_PERMISSIONS, NORMAL_PERMISSIONS];
  expect(tables.map((table) => Object.keys(table).length)).toEqual([51, 217, 12, 105]);
});

test('special access is marked, is not sensitive, and says where it is granted', () => {
  const name = 'android.permission.SYSTEM_ALERT_WINDOW';
  expect(classifyPermission(name)).toMatchObject({ specialAccess: true, sensitive: false });
  expect(describePermission(name, [])).toBe('Draw over other apps. You grant it in Settings.');
});

test('a name that only looks like one of Android’s is not taken for it', () => {
  for (const name of ['CAMERA', 'evil.permission.CAMERA', 'constructor']) {
    expect(classifyPermission(name)).toMatchObject({ group: 'other', sensitive: false });
    expect(describePermission(name, [])).toContain('not known');
  }
});

test('a repeated request is one row with the widest reach, and a declaration is no request', async () => {
  const name = 'android.permission.READ_SMS';
  const elements = [
    element('uses-permission', { name, maxSdkVersion: 18 }),
    element('uses-permission-sdk-23', { name }),
    element('uses-permission', { name: 'a.B', maxSdkVersion: 28 }),
    element('permission', { name: 'own.P', protectionLevel: 2 }),
  ];
  const report = await flatReportOf(writeApk({ elements }));
  expect(report.permissions.map((p) => [p.name, p.maxSdkVersion])).toEqual([
    [name, null],
    ['a.B', 28],
  ]);
  expect(report.declaredPermissions).toEqual([{ name: 'own.P', protectionLevel: 'signature' }]);
});

test.each<[string[], number, string[]]>([
  [
    [],
    3,
    [
      'WRITE_EXTERNAL_STORAGE',
      'READ_PHONE_STATE',
      'READ_EXTERNAL_STORAGE',
      'ACCESS_MEDIA_LOCATION',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_IMAGES',
    ],
  ],
  [[], 4, []],
  [['ACCESS_FINE_LOCATION'], 28, ['ACCESS_COARSE_LOCATION', 'ACCESS_BACKGROUND_LOCATION']],
  [['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'], 29, []],
  [['READ_CONTACTS'], 15, ['READ_CALL_LOG']],
  [['WRITE_CONTACTS'], 16, []],
  [['BLUETOOTH_ADMIN', 'BLUETOOTH_SCAN'], 30, ['BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
  [['BODY_SENSORS'], 32, ['BODY_SENSORS_BACKGROUND']],
  [['WRITE_EXTERNAL_STORAGE', 'BLUETOOTH'], 33, ['READ_EXTERNAL_STORAGE']],
])('to %j at target %i Android adds %j', async (permissions, targetSdkVersion, added) => {
  const report = await flatReportOf(writeApk({ permissions, sdk: { targetSdkVersion } }));
  expect(report.impliedPermissions).toEqual(added.map((name) => `android.permission.${name}`));
  expect(report.permissions).toHaveLength(permissions.length);
});

test('a request that has expired adds nothing, and does not stand in for an addition', async () => {
  const until = (name: string, maxSdkVersion: number) =>
    element('uses-permission', { name: `android.permission.${name}`, maxSdkVersion });
  const elements = [
    until('WRITE_EXTERNAL_STORAGE', 35),
    until('ACCESS_FINE_LOCATION', 36),
    until('ACCESS_COARSE_LOCATION', 28),
  ];
  expect((await flatReportOf(writeApk({ elements }))).impliedPermissions).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

test.each([
  ['com.google.android.gms.permission.AD_ID', 'advertising id'],
  ['android.permission.ACCESS_ADSERVICES_TOPICS', 'adverts'],
  ['com.android.vending.BILLING', 'purchases'],
  ['me.everything.badger.permission.BADGE_COUNT_READ', 'badge'],
  ['android.permission.READ_PRIVILEGED_PHONE_STATE', 'Reserved for the system'],
])('%s is described, and is neither sensitive nor in a group', (name, words) => {
  expect(describePermission(name, [])).toContain(words);
  expect(classifyPermission(name)).toMatchObject({ group: 'other', sensitive: false });
});
