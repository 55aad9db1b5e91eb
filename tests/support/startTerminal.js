import {selectSyncStatus} from '../../src/store/syncSlice';
import {
  buildEmployee,
  buildIssueInput,
  buildItem,
  buildStock,
  IMAGE_BASE64,
} from './builders';
import {restartServices, startServices} from './startServices';

/** Fakes the clock and timers, and leaves real what `fetch` bodies and sql.js depend on. */
export function installFakeClock(now) {
  jest.useFakeTimers({
    now,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}

/** Yields to the event loop until `condition` holds, without moving a fake clock. */
export async function waitUntil(condition) {
  for (let attempt = 0; attempt < 10_000; attempt += 1) {
    if (await condition()) {
      return;
    }
    await new Promise(resolve => setImmediate(resolve));
  }
  throw new Error(`Condition never held: ${condition}`);
}

/** Starts an approved device whose site has one employee, and one item with `stockQty` in stock. */
export async function startTerminal({stockQty = 6, data, ...options} = {}) {
  const employee = buildEmployee();
  const item = buildItem();
  const stock = [buildStock(item, {qty: stockQty})];
  const terminal = await startServices({
    ...options,
    data: {employees: [employee], items: [item], stock, ...data},
  });

  async function addPhotos(movementId, photoCount) {
    const uri = `data:image/jpeg;base64,${IMAGE_BASE64}`;
    return Promise.all(
      Array.from({length: photoCount}, () =>
        terminal.services.drafts.addPhoto(movementId, uri),
      ),
    );
  }

  return Object.assign(terminal, {
    employee,
    item,
    addPhotos,
    /** Confirms an issue and returns its id, without waiting for it to be sent. */
    async issue({qty = 1, photoCount = 0} = {}) {
      const input = buildIssueInput(employee, item, {qty});
      const photos = await addPhotos(input.id, photoCount);
      return terminal.services.movements.confirm({...input, photos});
    },
    /** Confirms an issue and returns its id once the sync tasks are idle. */
    async issueAndSync(issueOptions) {
      const movementId = await terminal.issue(issueOptions);
      await terminal.waitUntilIdle();
      return movementId;
    },
    async queueIssuesOffline(movementCount) {
      terminal.platform.network.setOnline(false);
      const movementIds = [];
      while (movementIds.length < movementCount) {
        movementIds.push(await terminal.issue());
      }
      return movementIds;
    },
    async reconnect() {
      terminal.platform.network.setOnline(true);
      await terminal.waitUntilIdle();
    },
    async restart() {
      terminal.services = await restartServices(terminal);
    },
    async advanceTime(durationMs) {
      jest.advanceTimersByTime(durationMs);
      await terminal.waitUntilIdle();
    },
    waitUntilIdle: () => terminal.services.sync.waitUntilIdle(),
    select: selector => selector(terminal.services.store.getState()),
    getSyncStatus: () => terminal.select(selectSyncStatus),
    getMovement: id => terminal.services.history.getMovement(id),
    getSyncState: async id => (await terminal.getMovement(id)).syncState,
    getStockQty: async () =>
      (await terminal.services.roster.getPointStock()).stock[0].qty,
    getStoredIds: () => terminal.server.data.movements.map(({id}) => id),
    countRequests: route => terminal.server.getRequests(route).length,
  });
}
