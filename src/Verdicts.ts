import type { NativeLib, PageSizeVerdict } from './inspect/model';
import { is64bitAbi } from './inspect/native/nativeLibs';
import type { PillSpec } from './ui/Pill';

export const VERDICTS: Record<PageSizeVerdict, PillSpec> = {
  ok: { text: '16KB OK', tone: 'good' },
  not_aligned: { text: 'Not aligned', tone: 'bad' },
  not_required: { text: 'Not required', tone: 'neutral' },
  unknown: { text: 'Unknown', tone: 'caution' },
};

export const badgeOf = ({ verdict, abi }: NativeLib): PillSpec =>
  verdict === 'not_required' && !is64bitAbi(abi)
    ? { text: 'Not required (32-bit)', tone: 'neutral' }
    : VERDICTS[verdict];
