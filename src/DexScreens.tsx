import { DexClass } from './DexClass';
import { DexDetails } from './DexDetails';
import { DexDuplicates } from './DexDuplicates';
import { DexFiles } from './DexFiles';
import { DexLibraries } from './DexLibraries';
import { DexPackages } from './DexPackages';
import { DexSearch } from './DexSearch';
import { Stack, type OfPackage } from './Routes';

export type DexRoutes = {
  DexFiles: OfPackage;
  DexDetails: OfPackage & { fileId: string };
  /** Opens at a namespace where one is given. The empty one is the unnamed namespace. */
  DexPackages: OfPackage & { fileId?: string; namespace?: string };
  DexLibraries: OfPackage & { family?: string };
  DexDuplicates: OfPackage;
  /** `fileId` is the file whose packages it was opened from. */
  DexSearch: OfPackage & { fileId?: string };
  /** Without a file, the definition that Android uses. The page goes to `members`, and marks them. */
  DexClass: OfPackage & { className: string; fileId?: string; members?: string[] };
};

export const dexScreens = (
  <>
    <Stack.Screen name="DexFiles" component={DexFiles} />
    <Stack.Screen name="DexDetails" component={DexDetails} />
    <Stack.Screen name="DexPackages" component={DexPackages} />
    <Stack.Screen name="DexLibraries" component={DexLibraries} />
    <Stack.Screen name="DexDuplicates" component={DexDuplicates} />
    <Stack.Screen name="DexSearch" component={DexSearch} />
    <Stack.Screen name="DexClass" component={DexClass} />
  </>
);
