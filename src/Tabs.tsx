import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Home } from './Home';
import { Icon, type IconName } from './ui/Icon';
import { Settings } from './Settings';
import { useAppTheme } from './Theme';

const Tab = createBottomTabNavigator<{ Open: undefined; Settings: undefined }>();

const tab = (label: string, icon: IconName) => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ color }: { color: string }) => <Icon name={icon} size={24} color={color} />,
});

export function Tabs() {
  const { colors, fonts } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarStyle: { height: 42 + 18 * fontScale + bottom, borderTopWidth: 0 },
        tabBarLabelStyle: { fontSize: 13, fontFamily: fonts.default.fontFamily },
      }}
    >
      <Tab.Screen name="Open" component={Home} options={tab('Open', 'folder-open')} />
      <Tab.Screen name="Settings" component={Settings} options={tab('Settings', 'setting')} />
    </Tab.Navigator>
  );
}
