import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {CodeEntryScreen} from '../screens/auth/CodeEntryScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {BindingScreen} from '../screens/binding/BindingScreen';
import {ChangePointScreen} from '../screens/binding/PointBindingScreen';
import {selectCanRecordMovements} from '../store/deviceSlice';
import {selectIsAdmin, selectIsSignedIn} from '../store/sessionSlice';
import {useReducedMotion} from '../theme';
import {adminRoutes, adminTabRoutes} from './routes/admin';
import {adminInventoryRoutes} from './routes/adminInventory';
import {adminPeopleRoutes} from './routes/adminPeople';
import {adminReportsRoutes} from './routes/adminReports';
import {handoverRoutes} from './routes/handover';
import {historyRoutes, operatorTabRoutes, settingsRoutes} from './routes/tabs';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

const ADMIN_ROUTES = [
  ...adminRoutes,
  ...adminInventoryRoutes,
  ...adminPeopleRoutes,
  ...adminReportsRoutes,
];

// Each phase opens on its first route. Without tabs, Admin and Settings are pushed screens.
const PHASES = {
  signedOut: {
    routes: [
      {name: 'SignIn', component: SignInScreen},
      {name: 'CodeEntry', component: CodeEntryScreen},
    ],
    adminRoutes: [],
  },
  binding: {
    routes: [
      {name: 'Binding', component: BindingScreen},
      {name: 'ChangePoint', component: ChangePointScreen},
      ...operatorTabRoutes.filter(route => route.name === 'Settings'),
      ...settingsRoutes,
    ],
    adminRoutes: [...adminTabRoutes, ...ADMIN_ROUTES],
  },
  working: {
    routes: [
      {name: 'Tabs', component: TabNavigator},
      ...handoverRoutes,
      ...historyRoutes,
    ],
    adminRoutes: ADMIN_ROUTES,
  },
};

function selectPhaseName(state) {
  if (!selectIsSignedIn(state)) {
    return 'signedOut';
  }
  return selectCanRecordMovements(state) ? 'working' : 'binding';
}

/** Registers only the routes that the session and the device allow, so no screen guards itself. */
export function RootNavigator() {
  const phaseName = useSelector(selectPhaseName);
  const isAdmin = useSelector(selectIsAdmin);
  const isMotionReduced = useReducedMotion();
  const phase = PHASES[phaseName];
  const routes = isAdmin
    ? [...phase.routes, ...phase.adminRoutes]
    : phase.routes;
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}>
      {/* A new key also removes the routes that two phases share, which would have no screen below them. */}
      <Stack.Group navigationKey={phaseName}>
        {routes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
