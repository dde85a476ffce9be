import { FormatError } from '../../formats/errors';
import type { AppDetails, Conflict } from '../model';

/** What an XAPK's manifest.json says. It is only a claim: Android goes by the APK inside. */
export interface XapkClaims {
  fields: Partial<AppDetails>;
  iconPath: string | null;
}

export const NO_CLAIMS: XapkClaims = { fields: {}, iconPath: null };

function parseObject(bytes: Uint8Array): Record<string, unknown> {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new FormatError('it is not valid JSON in UTF-8');
  }
  if (typeof json !== 'object' || json === null || Array.isArray(json))
    throw new FormatError('it is not a JSON object');
  return json as Record<string, unknown>;
}

/** `skip` is told of each field that has a value of the wrong kind. */
export function parseXapkManifest(bytes: Uint8Array, skip: (key: string) => void): XapkClaims {
  const json = parseObject(bytes);
  // Any number may be written as a string, and a version name as a number.
  const text = (key: string, pattern = /./): string | null => {
    const value = json[key] ?? '';
    const trimmed = typeof value === 'object' || typeof value === 'boolean' ? null : String(value).trim();
    if (trimmed !== null && pattern.test(trimmed)) return trimmed;
    if (trimmed !== '') skip(key);
    return null;
  };
  const whole = (key: string) => text(key, /^\d{1,19}$/)?.replace(/^0+(?=\d)/, '') ?? null;
  const number = (digits: string | null) => (digits === null ? null : Number(digits));
  const versionCodeText = whole('version_code');
  const fields: Partial<Record<keyof AppDetails, unknown>> = {
    packageName: text('package_name'),
    label: text('name'),
    versionName: text('version_name'),
    versionCode: number(versionCodeText),
    versionCodeText,
    // Packers write 0 for a level that they do not know.
    minSdk: number(whole('min_sdk_version')) || null,
    targetSdk: number(whole('target_sdk_version')) || null,
  };
  return {
    fields: Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
    iconPath: text('icon'),
  };
}

/** Packers often write a translated name, or levels of their own, so those are shown but not warned of. */
const COMPARED = [
  ['packageName', 'Package', true],
  ['versionName', 'Version name', true],
  ['versionCodeText', 'Version code', true],
  ['label', 'Name', false],
  ['minSdk', 'Min SDK', false],
  ['targetSdk', 'Target SDK', false],
] as const;

export function findConflicts({ fields }: XapkClaims, base: AppDetails): Conflict[] {
  return COMPARED.flatMap(([key, field, isWarning]) => {
    const [claimed, actual] = [fields[key], base[key]].map((value) => String(value ?? '').trim());
    if (!claimed || !actual || claimed === actual) return [];
    return [{ text: `${field}: manifest.json says ${claimed}, but the APK inside says ${actual}.`, isWarning }];
  });
}
