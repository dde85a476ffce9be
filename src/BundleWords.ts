import type { BundleItem } from './inspect/model';

export function describeAside(aside: NonNullable<BundleItem['aside']>): string {
  switch (aside.why) {
    case 'waiting':
      return 'Not read yet.';
    case 'unreadable':
      return 'Its manifest could not be read.';
    case 'alternative':
      return 'An alternative for other devices. In no total.';
    case 'foreign':
      return `Belongs to ${aside.packageName}. In no total.`;
  }
}
