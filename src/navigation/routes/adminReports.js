import {ExportsScreen} from '../../screens/admin/exports/ExportsScreen';
import {AssignmentsScreen} from '../../screens/admin/overview/AssignmentsScreen';
import {InactiveEmployeesScreen} from '../../screens/admin/overview/InactiveEmployeesScreen';
import {LowStockScreen} from '../../screens/admin/overview/LowStockScreen';
import {OverviewScreen} from '../../screens/admin/overview/OverviewScreen';
import {UnequippedScreen} from '../../screens/admin/overview/UnequippedScreen';
import {DepartmentRequirementsScreen} from '../../screens/admin/requirements/DepartmentRequirements';
import {RequirementsScreen} from '../../screens/admin/requirements/RequirementsScreen';

export const adminReportsRoutes = [
  {name: 'AdminOverview', component: OverviewScreen},
  {name: 'AdminUnequipped', component: UnequippedScreen},
  {name: 'AdminAssignments', component: AssignmentsScreen},
  {name: 'AdminLowStock', component: LowStockScreen},
  {name: 'AdminInactiveEmployees', component: InactiveEmployeesScreen},
  {name: 'AdminRequirements', component: RequirementsScreen},
  {
    name: 'AdminDepartmentRequirements',
    component: DepartmentRequirementsScreen,
  },
  {name: 'AdminExports', component: ExportsScreen},
];
