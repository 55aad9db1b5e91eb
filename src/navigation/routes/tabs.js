import {HistoryScreen} from '../../screens/tabs/history/HistoryScreen';
import {MovementDetailScreen} from '../../screens/tabs/history/MovementDetail';
import {PasskeysScreen} from '../../screens/tabs/settings/PasskeysScreen';
import {SettingsScreen} from '../../screens/tabs/settings/SettingsScreen';
import {StockScreen} from '../../screens/tabs/stock/StockScreen';

export const operatorTabRoutes = [
  {name: 'History', component: HistoryScreen},
  {name: 'Stock', component: StockScreen},
  {name: 'Settings', component: SettingsScreen},
];

export const settingsRoutes = [{name: 'Passkeys', component: PasskeysScreen}];

export const historyRoutes = [
  {name: 'MovementDetail', component: MovementDetailScreen},
  ...settingsRoutes,
];
