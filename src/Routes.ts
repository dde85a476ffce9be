import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { DexRoutes } from './DexScreens';
import type { OverviewRoutes } from './OverviewScreens';

export interface OfPackage {
  packageId: string;
}

export type Routes = OverviewRoutes &
  DexRoutes & {
    Tabs: undefined;
    About: undefined;
    FileBrowser: OfPackage;
    /** `entries` are places in the zip directory. With `jobId`, the sheet shows a job that has been started. */
    Extract: (OfPackage & { entries: number[] }) | { jobId: number };
  };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const Stack = createNativeStackNavigator<Routes>();

export const navigator = createNavigationContainerRef<Routes>();

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();

export const packageIdOf = ({ params }: { params?: object }): string | undefined =>
  (params as Partial<OfPackage> | undefined)?.packageId;
