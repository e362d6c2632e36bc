import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useCatchUp } from '../hooks/useTimebook.js';
import { useWording } from '../i18n/useWording.js';
import { DayScreen } from '../screens/DayScreen.js';
import { JobOrderFormScreen } from '../screens/JobOrderFormScreen.js';
import { JobOrderScreen } from '../screens/JobOrderScreen.js';
import { JobOrdersScreen } from '../screens/JobOrdersScreen.js';
import { PaystubFormScreen } from '../screens/PaystubFormScreen.js';
import { PaystubScreen } from '../screens/PaystubScreen.js';
import { ShiftScreen } from '../screens/ShiftScreen.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { SyncScreen } from '../screens/SyncScreen.js';
import { Tabs } from './Tabs.js';

const Stack = createStackNavigator();

const SCREENS = {
  Tabs,
  Day: DayScreen,
  Shift: ShiftScreen,
  JobOrders: JobOrdersScreen,
  JobOrder: JobOrderScreen,
  JobOrderForm: JobOrderFormScreen,
  Paystub: PaystubScreen,
  PaystubForm: PaystubFormScreen,
  Sync: SyncScreen,
  SignIn: SignInScreen,
};

// Without `flex`, a card on the web grows with its content and carries the footer off the screen.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const WITHOUT_JOB_ORDER = { routes: [{ name: 'Tabs' }, { name: 'JobOrders' }] };

export function SignedInStack({ hasJobOrder }) {
  const { t } = useWording();
  const theme = useTheme();
  const catchUp = useCatchUp();
  return (
    <NavigationContainer
      theme={theme.navigation}
      initialState={hasJobOrder ? undefined : WITHOUT_JOB_ORDER}
      onStateChange={catchUp}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
