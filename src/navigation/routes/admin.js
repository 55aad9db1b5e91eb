import {CatalogScreen} from '../../screens/admin/catalog/CatalogScreen';
import {ItemScreen} from '../../screens/admin/catalog/ItemDetail';
import {DeviceScreen} from '../../screens/admin/devices/DeviceDetail';
import {DevicesScreen} from '../../screens/admin/devices/DevicesScreen';
import {AdminMenuScreen} from '../../screens/admin/menu/AdminMenuScreen';
import {OperatorScreen} from '../../screens/admin/operators/OperatorDetail';
import {OperatorsScreen} from '../../screens/admin/operators/OperatorsScreen';
import {AuditLogScreen} from '../../screens/admin/organisation/AuditLogScreen';
import {OrganisationScreen} from '../../screens/admin/organisation/OrganisationScreen';
import {PointScreen} from '../../screens/admin/points/PointDetail';
import {PointsScreen} from '../../screens/admin/points/PointsScreen';

export const adminTabRoutes = [{name: 'Admin', component: AdminMenuScreen}];

export const adminRoutes = [
  {name: 'AdminCatalog', component: CatalogScreen},
  {name: 'AdminItem', component: ItemScreen},
  {name: 'AdminPoints', component: PointsScreen},
  {name: 'AdminPoint', component: PointScreen},
  {name: 'AdminDevices', component: DevicesScreen},
  {name: 'AdminDevice', component: DeviceScreen},
  {name: 'AdminOperators', component: OperatorsScreen},
  {name: 'AdminOperator', component: OperatorScreen},
  {name: 'AdminOrganisation', component: OrganisationScreen},
  {name: 'AdminAuditLog', component: AuditLogScreen},
];
