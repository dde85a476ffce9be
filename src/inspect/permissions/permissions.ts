import { HEALTH_PERMISSIONS } from './healthPermissions';
import type { Declared, DeclaredPermission, Permission, PermissionGroup } from '../model';
import { DANGEROUS_PERMISSIONS, NORMAL_PERMISSIONS, SPECIAL_ACCESS_PERMISSIONS } from './permissionTable';

const ANDROID = 'android.permission.';

type Level = 'dangerous' | 'special' | 'normal';

/** Tried in order, on Android's own names only. */
const GROUP_RULES: [PermissionGroup, RegExp][] = [
  ['other', /^health\.|^FOREGROUND_SERVICE/],
  ['storage', /STORAGE|^READ_MEDIA_|^ACCESS_MEDIA_LOCATION$|^MANAGE_MEDIA$/],
  ['network', /^INTERNET$|NETWORK|WIFI|^BLUETOOTH/],
  ['camera', /^CAMERA$/],
  ['location', /LOCATION/],
  ['contacts', /CONTACTS|_ACCOUNTS$|^(READ|WRITE)_PROFILE$|^USE_CREDENTIALS$/],
  ['phone', /PHONE|CALL|_SMS$|_MMS$|WAP_PUSH|CELL_BROADCASTS|HANDOVER|^USE_SIP$|VOICEMAIL/],
];

const entriesOf = (table: Record<string, string>, level: Level) =>
  Object.entries(table).map(([key, description]) => {
    const name = key.startsWith('com.') ? key : ANDROID + key;
    const group = GROUP_RULES.find(([, pattern]) => pattern.test(key))?.[0] ?? 'other';
    return [name, { level, group, description }] as const;
  });

const KNOWN = new Map([
  ...entriesOf(DANGEROUS_PERMISSIONS, 'dangerous'),
  ...entriesOf(HEALTH_PERMISSIONS, 'dangerous'),
  ...entriesOf(SPECIAL_ACCESS_PERMISSIONS, 'special'),
  ...entriesOf(NORMAL_PERMISSIONS, 'normal'),
]);

export function classifyPermission(name: string, maxSdkVersion: Declared<number> = { value: null }): Permission {
  const known = KNOWN.get(name);
  return {
    name,
    group: known?.group ?? 'other',
    sensitive: known?.level === 'dangerous',
    specialAccess: known?.level === 'special',
    maxSdkVersion,
  };
}

/** One row for each name. The widest request wins, so a repeat cannot make a permission look expired. */
export function mergePermissions(requests: Permission[]): Permission[] {
  const merged = new Map<string, Permission>();
  const reach = (permission: Permission) => permission.maxSdkVersion.value ?? Infinity;
  for (const request of requests) {
    const earlier = merged.get(request.name);
    if (!earlier || reach(request) > reach(earlier)) merged.set(request.name, request);
  }
  return [...merged.values()];
}

export function describePermission(name: string, declared: DeclaredPermission[]): string {
  const known = KNOWN.get(name);
  if (known) return known.level === 'special' ? `${known.description} You grant it in Settings.` : known.description;
  if (declared.some((permission) => permission.name === name)) return 'Declared by this package itself.';
  return name.startsWith(ANDROID)
    ? 'Not in this app’s table. It may be reserved for system apps, retired or very new.'
    : 'Defined by another app or by the phone’s maker, so its effect is not known here.';
}
