import { hex32 } from '../bytes';

interface ValueNames {
  /** Groups of bits that together hold one of several values: the mask, and a name for each value. */
  fields?: [mask: number, names: Record<number, string>][];
  /** A name for each single bit, by its position. */
  bits?: Record<number, string>;
}

const ALL_BITS = -1;
const numbered = (names: string): Record<number, string> => ({ ...names.split(' ') });
const oneOf = (names: Record<number, string>): ValueNames => ({ fields: [[ALL_BITS, names]] });

// prettier-ignore
const NAMED_ATTRIBUTES = new Map(Object.entries<ValueNames>({
  launchMode: oneOf(numbered('standard singleTop singleTask singleInstance singleInstancePerTask')),
  documentLaunchMode: oneOf(numbered('none intoExisting always never')),
  installLocation: oneOf(numbered('auto internalOnly preferExternal')),
  appCategory: oneOf(numbered('game audio video image social news maps productivity accessibility')),
  pageSizeCompat: oneOf({ 32: 'enabled', 64: 'disabled' }),
  screenOrientation: oneOf({
    [-1]: 'unspecified',
    ...numbered('landscape portrait user behind sensor nosensor sensorLandscape sensorPortrait reverseLandscape ' +
      'reversePortrait fullSensor userLandscape userPortrait fullUser locked'),
  }),
  windowSoftInputMode: {
    fields: [
      [0x0f, { 1: 'stateUnchanged', 2: 'stateHidden', 3: 'stateAlwaysHidden', 4: 'stateVisible', 5: 'stateAlwaysVisible' }],
      [0xf0, { 0x10: 'adjustResize', 0x20: 'adjustPan', 0x30: 'adjustNothing' }],
    ],
  },
  protectionLevel: {
    fields: [[0x0f, numbered('normal dangerous signature signatureOrSystem internal')]],
    bits: { 4: 'privileged', 5: 'development', 6: 'appop', 7: 'pre23', 8: 'installer', 9: 'verifier', 10: 'preinstalled' },
  },
  configChanges: {
    bits: {
      ...numbered('mcc mnc locale touchscreen keyboard keyboardHidden navigation orientation screenLayout uiMode ' +
        'screenSize smallestScreenSize density layoutDirection colorMode grammaticalGender'),
      28: 'fontWeightAdjustment', 30: 'fontScale',
    },
  },
  foregroundServiceType: {
    bits: {
      ...numbered('dataSync mediaPlayback phoneCall location connectedDevice mediaProjection camera microphone ' +
        'health remoteMessaging systemExempted shortService fileManagement mediaProcessing'),
      30: 'specialUse',
    },
  },
  usesPermissionFlags: { bits: { 16: 'neverForLocation' } },
}));

/** Spells an enum or a set of flags, with unknown bits left as a number. Null where nothing has a name. */
export function nameAttributeValue(attribute: string, data: number): string | null {
  const { fields = [], bits = {} } = NAMED_ATTRIBUTES.get(attribute) ?? {};
  const names: string[] = [];
  let rest = data | 0;
  for (const [mask, values] of fields) {
    const name = values[rest & mask];
    if (name === undefined) continue;
    names.push(name);
    rest &= ~mask;
  }
  for (const [position, name] of Object.entries(bits)) {
    const bit = 1 << Number(position);
    if (rest & bit) names.push(name);
    rest &= ~bit;
  }
  if (names.length === 0) return null;
  return (rest === 0 ? names : [...names, hex32(rest)]).join('|');
}
