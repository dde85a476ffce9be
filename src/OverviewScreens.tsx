import { BundleContents } from './BundleContents';
import type { Component } from './inspect/model';
import { InstallsOn } from './InstallsOn';
import { Manifest } from './Manifest';
import { ManifestComponent } from './ManifestComponent';
import { NativeLibraries } from './NativeLibraries';
import { Overview } from './Overview';
import { Permissions } from './Permissions';
import { Stack, type OfPackage } from './Routes';
import { Signers } from './Signers';
import { Warnings } from './Warnings';

export type OverviewRoutes = {
  Overview: OfPackage;
  Warnings: OfPackage;
  Permissions: OfPackage;
  InstallsOn: OfPackage;
  Signers: OfPackage;
  Manifest: OfPackage;
  /** `position` is its place among the report's components. */
  ManifestComponent: OfPackage & Pick<Component, 'type' | 'name'> & { position: number };
  NativeLibraries: OfPackage;
  BundleContents: OfPackage;
};

export const overviewScreens = (
  <>
    <Stack.Screen name="Overview" component={Overview} />
    <Stack.Screen name="Warnings" component={Warnings} />
    <Stack.Screen name="Permissions" component={Permissions} />
    <Stack.Screen name="InstallsOn" component={InstallsOn} />
    <Stack.Screen name="Signers" component={Signers} />
    <Stack.Screen name="Manifest" component={Manifest} />
    <Stack.Screen name="ManifestComponent" component={ManifestComponent} />
    <Stack.Screen name="NativeLibraries" component={NativeLibraries} />
    <Stack.Screen name="BundleContents" component={BundleContents} />
  </>
);
