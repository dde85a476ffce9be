import { parentOf } from '../dex/javaNames';
import { libraryTable } from './libraryTable';

// As in com.example.app. Fewer parts name a maker or a host, not one product.
const PRODUCT_DEPTH = 3;

const isBelow = (path: string, ancestor: string) => path.startsWith(`${ancestor}.`);

/** The top of the product that a namespace is in: `com.example.app` for `com.example.app.ui.list`. */
export function productOf(path: string): string {
  const parts = path.split('.');
  let depth = PRODUCT_DEPTH;
  while (depth < parts.length && libraryTable().isShared(parts.slice(0, depth).join('.'))) depth++;
  return parts.slice(0, depth).join('.');
}

function isInLibrary(path: string): boolean {
  return (
    path !== '' &&
    (libraryTable()
      .claims.get(path)
      ?.some(({ deep }) => deep) ||
      isInLibrary(parentOf(path)))
  );
}

/**
 * Where the app's own code is. Its id often differs from its code's namespace, so the classes that start it count too,
 * unless they are a library's, such as Unity's activity or a packer's application.
 */
export function ownNamespaces(packageName: string, entryClasses: string[]): string[] {
  const { claims } = libraryTable();
  const starts = entryClasses
    .map(parentOf)
    // An app may itself lie under a library's prefix, and its id may add a suffix such as ".debug".
    .filter((path) => !isInLibrary(path) || (isBelow(packageName, path) && !claims.has(path)));
  const seeds = [packageName, ...starts].filter((path) => path !== '');
  const roots = [...new Set(seeds.map((path) => (isInLibrary(path) ? path : productOf(path))))];
  // org.example.messenger beside org.example.ui shows that the product is org.example.
  const parents = roots.map(parentOf);
  const common = parents.filter(
    (path, i) =>
      parents.indexOf(path) < i && path.includes('.') && !libraryTable().isShared(path) && !isInLibrary(path),
  );
  const all = [...new Set([...roots, ...common])];
  return all.filter((path) => !all.some((other) => isBelow(path, other)));
}
