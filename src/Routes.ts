import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

interface OfPackage {
  packageId: string;
}

export type Routes = {
  Tabs: undefined;
  About: undefined;
  Overview: OfPackage;
  Warnings: OfPackage;
  Permissions: OfPackage;
  Manifest: OfPackage;
  NativeLibraries: OfPackage;
  DexFiles: OfPackage;
  DexDetails: OfPackage & { fileId: string };
  DexPackages: OfPackage & { fileId?: string };
  DexSearch: OfPackage;
  /** Without a file, the definition that Android uses. */
  DexClass: OfPackage & { className: string; fileId?: string };
  BundleContents: OfPackage;
  FileBrowser: OfPackage;
  /** `entries` are places in the zip directory. Without params, the sheet shows the last job. */
  Extract: (OfPackage & { entries: number[] }) | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const navigator = createNavigationContainerRef<Routes>();

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();

export const packageIdOf = ({ params }: { params?: object }): string | undefined =>
  (params as Partial<OfPackage> | undefined)?.packageId;
