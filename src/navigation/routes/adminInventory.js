import {AdminMovementScreen} from '../../screens/admin/movements/MovementDetail';
import {MovementsScreen} from '../../screens/admin/movements/MovementsScreen';
import {ReviewScreen} from '../../screens/admin/movements/ReviewScreen';
import {PointStockScreen} from '../../screens/admin/stock/PointStockScreen';
import {StockLedgerScreen} from '../../screens/admin/stock/StockLedger';
import {StockLevelScreen} from '../../screens/admin/stock/StockLevelDetail';

export const adminInventoryRoutes = [
  {name: 'AdminPointStock', component: PointStockScreen},
  {name: 'AdminStockLevel', component: StockLevelScreen},
  {name: 'AdminStockLedger', component: StockLedgerScreen},
  {name: 'AdminMovements', component: MovementsScreen},
  {name: 'AdminMovement', component: AdminMovementScreen},
  {name: 'AdminReview', component: ReviewScreen},
];
