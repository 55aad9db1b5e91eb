import {selectSyncStatus} from '../../src/store/syncSlice';
import {
  buildEmployee,
  buildIssueInput,
  buildItem,
  buildStock,
  IMAGE_BASE64,
} from './builders';
import {restartServices, startServices} from './startServices';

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
