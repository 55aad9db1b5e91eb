import {EmployeeSearchScreen} from '../../screens/identification/EmployeeSearchScreen';
import {FaceCaptureScreen} from '../../screens/identification/FaceCaptureScreen';
import {EmployeeEquipmentScreen} from '../../screens/movement/EmployeeEquipmentScreen';
import {MovementWizardScreen} from '../../screens/movement/MovementWizardScreen';
import {ReceiptScreen} from '../../screens/movement/ReceiptScreen';

export const handoverRoutes = [
  {name: 'FaceCapture', component: FaceCaptureScreen},
  {name: 'EmployeeSearch', component: EmployeeSearchScreen},
  {name: 'EmployeeEquipment', component: EmployeeEquipmentScreen},
  {
    name: 'MovementWizard',
    component: MovementWizardScreen,
    // A signature stroke from left to right must not swipe the screen away.
    options: {gestureEnabled: false},
  },
  {name: 'Receipt', component: ReceiptScreen, options: {animation: 'fade'}},
];
