import { DexClass } from './DexClass';
import { DexDetails } from './DexDetails';
import { DexFiles } from './DexFiles';
import { DexPackages } from './DexPackages';
import { DexSearch } from './DexSearch';
import { Stack, type OfPackage } from './Routes';

export type DexRoutes = {
  DexFiles: OfPackage;
  DexDetails: OfPackage & { fileId: string };
  DexPackages: OfPackage & { fileId?: string };
  DexSearch: OfPackage;
  /** Without a file, the definition that Android uses. */
  DexClass: OfPackage & { className: string; fileId?: string };
};

export const dexScreens = (
  <>
    <Stack.Screen name="DexFiles" component={DexFiles} />
    <Stack.Screen name="DexDetails" component={DexDetails} />
    <Stack.Screen name="DexPackages" component={DexPackages} />
    <Stack.Screen name="DexSearch" component={DexSearch} />
    <Stack.Screen name="DexClass" component={DexClass} />
  </>
);
