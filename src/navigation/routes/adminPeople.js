import {DataRequestsScreen} from '../../screens/admin/dataRequests/DataRequestsScreen';
import {EmployeeScreen} from '../../screens/admin/employees/EmployeeDetail';
import {EmployeesScreen} from '../../screens/admin/employees/EmployeesScreen';
import {FaceEnrolmentScreen} from '../../screens/admin/enrolment/FaceEnrolmentScreen';
import {ImportScreen} from '../../screens/admin/imports/ImportScreen';

export const adminPeopleRoutes = [
  {name: 'AdminEmployees', component: EmployeesScreen},
  {name: 'AdminEmployee', component: EmployeeScreen},
  {
    name: 'AdminFaceEnrolment',
    component: FaceEnrolmentScreen,
    // From iOS 26 the back swipe starts anywhere, so it would take a stroke of the consent signature.
    options: {gestureEnabled: false},
  },
  {name: 'AdminDataRequests', component: DataRequestsScreen},
  {name: 'AdminImport', component: ImportScreen},
];
