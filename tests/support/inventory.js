import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {createTestPlatform} from '../../dev/testing/createTestPlatform';
import {createId} from '../../src/domain/ids';
import {adminInventoryRoutes} from '../../src/navigation/routes/adminInventory';
import {renderScreen} from './renderApp';
import {startServices} from './startServices';

const Stack = createNativeStackNavigator();

export function buildStockLevel(overrides) {
  return {
    pointId: 'point-1',
    pointName: 'North Gate Store',
    itemId: 'item-1',
    itemName: 'Cut gloves',
    sku: 'GLV-C5',
    category: 'hands',
    size: 'M',
    qty: 10,
    minimumQty: null,
    countedAt: null,
    isLow: false,
    ...overrides,
  };
}

/** Builds a movement as `GET /movements/{id}` returns it. */
export function buildServerMovement(overrides) {
  const {itemId, itemName, category, size, pointId, pointName} =
    buildStockLevel();
  const line = {itemId, itemName, category, size, qty: 2, direction: 'out'};
  return {
    id: createId(),
    type: 'issue',
    status: 'applied',
    employeeId: 'employee-1',
    employeeName: 'Marta Silva',
    employeeBadgeNo: '00417',
    isEmployeeDeleted: false,
    pointId,
    pointName,
    deviceName: 'Counter tablet',
    operatorId: 'operator-1',
    operatorName: 'Dana Reyes',
    uploadedBy: 'operator-1',
    identMethod: 'manual',
    faceScore: null,
    handedOverAt: '2026-03-10T06:42:00Z',
    receivedAt: '2026-03-10T06:43:00Z',
    lat: null,
    lng: null,
    accuracyM: null,
    declaration: 'I received this equipment.',
    signatureId: 'signature-1',
    photos: [],
    lines: [{id: createId(), ...line}],
    hasOverdueMedia: false,
    rejectionCode: null,
    rejectionDetails: null,
    resolvedAt: null,
    ...overrides,
  };
}

export function buildRejectedMovement() {
  const {itemId, itemName, size} = buildStockLevel();
  return buildServerMovement({
    status: 'rejected',
    rejectionCode: 'out_of_stock',
    rejectionDetails: {
      itemId,
      itemName,
      size,
      availableQty: 1,
      requestedQty: 2,
    },
  });
}

/** Opens the route `name` for an administrator. `handlers` are the fake server's, by route. */
export async function renderInventoryRoute(name, params, handlers) {
  const app = await startServices({
    platform: createTestPlatform(),
    role: 'admin',
  });
  Object.entries(handlers).forEach(([route, handler]) =>
    app.server.on(route, handler),
  );
  return renderScreen(
    <Stack.Navigator
      initialRouteName={name}
      screenOptions={{headerShown: false}}>
      {adminInventoryRoutes.map(route => (
        <Stack.Screen key={route.name} {...route} initialParams={params} />
      ))}
    </Stack.Navigator>,
    {app},
  );
}
