import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular';
import AntDesign from '@expo/vector-icons/AntDesign';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {
  NavigationContainer,
  type NavigationState,
  type ParamListBase,
  type RouteProp,
} from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { About } from './About';
import { dexScreens } from './DexScreens';
import { Extract } from './Extract';
import { AboveExtractBar } from './ExtractBar';
import { FileBrowser } from './FileBrowser';
import { NoticeBar, showNotice } from './ui/Notices';
import { OpeningDialogs } from './OpeningDialogs';
import { overviewScreens } from './OverviewScreens';
import { releaseLeftPackages, shelf } from './Packages';
import { PackageScope } from './PackageScreen';
import { navigator, packageIdOf, Stack } from './Routes';
import { ScreenBoundary } from './ui/ScreenBoundary';
import { forgetTappedControl } from './ui/Taps';
import { Tabs } from './Tabs';
import { MONOSPACE, navigationThemeFor, themeFor } from './Theme';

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

function onNavigated(state: NavigationState | undefined): void {
  forgetTappedControl();
  releaseLeftPackages(state);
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
      <KeyboardProvider>
        <SafeAreaProvider>
          <PaperProvider theme={theme}>
            <AboveExtractBar>
              <NavigationContainer
                ref={navigator}
                theme={navigationThemeFor(theme)}
                documentTitle={{ enabled: false }}
                onStateChange={onNavigated}
              >
                <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
                  <Stack.Screen name="Tabs" component={Tabs} />
                  <Stack.Screen name="About" component={About} />
                  {overviewScreens}
                  {dexScreens}
                  <Stack.Screen name="FileBrowser" component={FileBrowser} />
                  <Stack.Group screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}>
                    <Stack.Screen name="Extract" component={Extract} />
                  </Stack.Group>
                </Stack.Navigator>
              </NavigationContainer>
              <NoticeBar />
            </AboveExtractBar>
            <OpeningDialogs />
          </PaperProvider>
        </SafeAreaProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
