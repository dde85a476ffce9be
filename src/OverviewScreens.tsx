import { BundleContents } from './BundleContents';
import { Manifest } from './Manifest';
import { NativeLibraries } from './NativeLibraries';
import { Overview } from './Overview';
import { Permissions } from './Permissions';
import { Stack, type OfPackage } from './Routes';
import { Warnings } from './Warnings';

export type OverviewRoutes = {
  Overview: OfPackage;
  Warnings: OfPackage;
  Permissions: OfPackage;
  Manifest: OfPackage;
  NativeLibraries: OfPackage;
  BundleContents: OfPackage;
};

export const overviewScreens = (
  <>
    <Stack.Screen name="Overview" component={Overview} />
    <Stack.Screen name="Warnings" component={Warnings} />
    <Stack.Screen name="Permissions" component={Permissions} />
    <Stack.Screen name="Manifest" component={Manifest} />
    <Stack.Screen name="NativeLibraries" component={NativeLibraries} />
    <Stack.Screen name="BundleContents" component={BundleContents} />
  </>
);
