import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular';
import AntDesign from '@expo/vector-icons/AntDesign';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NavigationContainer, type ParamListBase, type RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { About } from './About';
import { BundleContents } from './BundleContents';
import { DexClass } from './DexClass';
import { DexDetails } from './DexDetails';
import { DexFiles } from './DexFiles';
import { DexPackages } from './DexPackages';
import { DexSearch } from './DexSearch';
import { Extract } from './Extract';
import { FileBrowser } from './FileBrowser';
import { Manifest } from './Manifest';
import { NativeLibraries } from './NativeLibraries';
import { NoticeBar, showNotice } from './ui/Notices';
import { OpeningDialogs } from './OpeningDialogs';
import { Overview } from './Overview';
import { releaseLeftPackages, shelf } from './Packages';
import { PackageScope } from './PackageScreen';
import { Permissions } from './Permissions';
import { navigator, packageIdOf, type Routes } from './Routes';
import { ScreenBoundary } from './ui/ScreenBoundary';
import { Tabs } from './Tabs';
import { MONOSPACE, navigationThemeFor, themeFor } from './Theme';
import { Warnings } from './Warnings';

const Stack = createNativeStackNavigator<Routes>();

// All are loaded at the start, so that no screen waits for one later.
const FONTS = { [MONOSPACE]: RobotoMono_400Regular, ...AntDesign.font, ...MaterialCommunityIcons.font };

function screenLayout({ route, children }: { route: RouteProp<ParamListBase>; children: ReactElement }) {
  const packageId = packageIdOf(route);
  return (
    <ScreenBoundary onBack={route.name === 'Tabs' ? undefined : () => navigator.goBack()}>
      {packageId ? <PackageScope packageId={packageId}>{children}</PackageScope> : children}
    </ScreenBoundary>
  );
}

function removeStaleCache(): void {
  try {
    shelf.removeStale(Date.now());
  } catch {
    showNotice('Old files could not be removed from the cache');
  }
}

export function App() {
  const theme = themeFor(useColorScheme() === 'dark' ? 'dark' : 'light');
  const [fontsLoaded, fontError] = useFonts(FONTS);
  useEffect(removeStaleCache, []);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={theme}>
          <NavigationContainer
            ref={navigator}
            theme={navigationThemeFor(theme)}
            documentTitle={{ enabled: false }}
            onStateChange={releaseLeftPackages}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="About" component={About} />
              <Stack.Screen name="Overview" component={Overview} />
              <Stack.Screen name="Warnings" component={Warnings} />
              <Stack.Screen name="Permissions" component={Permissions} />
              <Stack.Screen name="Manifest" component={Manifest} />
              <Stack.Screen name="NativeLibraries" component={NativeLibraries} />
              <Stack.Screen name="DexFiles" component={DexFiles} />
              <Stack.Screen name="DexDetails" component={DexDetails} />
              <Stack.Screen name="DexPackages" component={DexPackages} />
              <Stack.Screen name="DexSearch" component={DexSearch} />
              <Stack.Screen name="DexClass" component={DexClass} />
              <Stack.Screen name="BundleContents" component={BundleContents} />
              <Stack.Screen name="FileBrowser" component={FileBrowser} />
              <Stack.Group screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}>
                <Stack.Screen name="Extract" component={Extract} />
              </Stack.Group>
            </Stack.Navigator>
          </NavigationContainer>
          <OpeningDialogs />
          <NoticeBar />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
