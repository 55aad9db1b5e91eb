import {HistoryScreen} from '../../screens/history/HistoryScreen';
import {MovementDetailScreen} from '../../screens/history/MovementDetail';
import {PasskeysScreen} from '../../screens/settings/PasskeysScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {StockScreen} from '../../screens/stock/StockScreen';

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
