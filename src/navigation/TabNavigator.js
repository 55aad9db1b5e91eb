import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSelector} from 'react-redux';
import {TabBarEdgeContext} from '../components';
import {HomeScreen} from '../screens/tabs/home/HomeScreen';
import {selectIsAdmin} from '../store/sessionSlice';
import {useIsWide} from '../theme';
import {adminTabRoutes} from './routes/admin';
import {operatorTabRoutes} from './routes/tabs';
import {TAB_ICONS, TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_ORDER = Object.keys(TAB_ICONS);

function getTabRoutes(isAdmin) {
  const routes = [
    {name: 'Home', component: HomeScreen},
    ...operatorTabRoutes,
    ...(isAdmin ? adminTabRoutes : []),
  ];
  return routes.sort(
    (first, second) =>
      TAB_ORDER.indexOf(first.name) - TAB_ORDER.indexOf(second.name),
  );
}

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

export function TabNavigator() {
  const isAdmin = useSelector(selectIsAdmin);
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  return (
    <TabBarEdgeContext.Provider value={tabBarPosition}>
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{headerShown: false, tabBarPosition}}>
        {getTabRoutes(isAdmin).map(route => (
          <Tab.Screen key={route.name} {...route} />
        ))}
      </Tab.Navigator>
    </TabBarEdgeContext.Provider>
  );
}
