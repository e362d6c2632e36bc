import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Icon } from '../components/Icon.js';
import { SIZE, SPACE, TYPE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { ClockScreen } from '../screens/ClockScreen.js';
import { DaysScreen } from '../screens/DaysScreen.js';
import { PaystubsScreen } from '../screens/PaystubsScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { SummaryScreen } from '../screens/SummaryScreen.js';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Clock', icon: 'clock', component: ClockScreen },
  { name: 'Days', icon: 'calendar-month', component: DaysScreen },
  { name: 'Paystubs', icon: 'receipt-text', component: PaystubsScreen },
  { name: 'Summary', icon: 'clipboard-text', component: SummaryScreen },
  { name: 'Settings', icon: 'cog', component: SettingsScreen },
];

// Already on for phones. On the web it takes hidden tabs out of each frame's work, and out of the keyboard's reach.
enableScreens();

export function Tabs() {
  const { t } = useWording();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarStyle: { height: SIZE.tabBar + bottom },
    tabBarLabelStyle: styles.label,
    // Five words share the width, and larger ones would be cut.
    tabBarAllowFontScaling: false,
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                ink={focused ? 'primary' : 'onSurfaceVariant'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

// A label takes its tab's padding too, which "Resumen" needs on a 320 dp screen.
const styles = StyleSheet.create({
  label: { ...TYPE.tab, marginHorizontal: -SPACE.tight, maxWidth: SIZE.field },
});
