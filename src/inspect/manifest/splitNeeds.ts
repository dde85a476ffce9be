import { childrenNamed, type XmlElement } from '../../formats/resources/binaryXml';
import type { AttributeReader } from './attributeReader';

const PLAY_REQUIRES_SPLITS = 'com.android.vending.splits.required';

export interface SplitNeeds {
  /** By `isSplitRequired`. */
  anySplit: boolean;
  /** By a note of Google Play's, which Android does not enforce. */
  anySplitForPlay: boolean;
  requiredTypes: string[];
  providedTypes: string[];
}

export function readSplitNeeds(root: XmlElement, read: AttributeReader): SplitNeeds {
  const [application] = childrenNamed(root, 'application');
  const types = (name: 'requiredSplitTypes' | 'splitTypes') => read.textOrId(root, name)?.match(/[^,\s]+/g) ?? [];
  return {
    anySplit: [root, application].some((element) => read.boolean(element, 'isSplitRequired').value),
    anySplitForPlay: childrenNamed(application, 'meta-data').some(
      (element) => read.text(element, 'name').value === PLAY_REQUIRES_SPLITS && read.boolean(element, 'value').value,
    ),
    requiredTypes: types('requiredSplitTypes'),
    providedTypes: types('splitTypes'),
  };
}

export const requiresSplits = ({ anySplit, anySplitForPlay, requiredTypes }: SplitNeeds): boolean =>
  anySplit || anySplitForPlay || requiredTypes.length > 0;

/** What Android finds missing when a base is installed with these splits. Null where nothing is. */
export function missingSplits(base: SplitNeeds, splits: SplitNeeds[]): { every: boolean; types: string[] } | null {
  if (!base.anySplit && base.requiredTypes.length === 0) return null;
  const all = [base, ...splits];
  const provided = new Set(all.flatMap((apk) => apk.providedTypes));
  const types = [...new Set(all.flatMap((apk) => apk.requiredTypes))].filter((type) => !provided.has(type));
  const every = splits.length === 0;
  return every || types.length > 0 ? { every, types } : null;
}
