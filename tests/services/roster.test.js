import {
  buildEmployee,
  buildRequirement,
  IMAGE_BASE64,
} from '../support/builders';
import {replyWithError} from '../support/replies';
import {startServices} from '../support/startServices';
import {startTerminal} from '../support/startTerminal';

const PHOTO = {uri: `data:image/jpeg;base64,${IMAGE_BASE64}`};

describe('searching', () => {
  const employees = [
    buildEmployee({badgeNo: '00420', name: 'Ana Conceição', hasFace: true}),
    buildEmployee({badgeNo: '420', name: 'José Müller'}),
    buildEmployee({badgeNo: 'x-7', name: 'Łukasz Søren'}),
    buildEmployee({badgeNo: 'X-7', name: 'Ирина Петрова'}),
  ];
  let roster;

  beforeEach(async () => {
    roster = (await startServices({data: {employees}})).services.roster;
  });

  async function searchBadges(text, options) {
    const results = await roster.searchEmployees(text, options);
    return results.map(({badgeNo}) => badgeNo);
  }

  test.each([
    ['CONCEICAO', '00420'],
    ['josé', '420'],
    ['  muller   jose ', '420'],
    ['lukasz soren', 'x-7'],
    ['ИРИНА', 'X-7'],
  ])('"%s" ignores case, accents and word order', async (text, badgeNo) => {
    expect(await searchBadges(text)).toEqual([badgeNo]);
  });

  test('an exact badge number comes first', async () => {
    expect(await searchBadges('420')).toEqual(['420', '00420']);
  });

  test.each(['%', '_', "' OR 1 --"])('"%s" is plain text', async text => {
    expect(await searchBadges(text)).toEqual([]);
  });

  test('onlyWithoutFace leaves out enrolled employees, even by exact badge', async () => {
    expect(await searchBadges('00420', {onlyWithoutFace: true})).toEqual([]);
  });

  test.each(['00420', '420', 'x-7', 'X-7'])(
    'the scanned badge "%s" finds its own holder',
    async badgeNo => {
      expect((await roster.findByBadge(badgeNo)).badgeNo).toBe(badgeNo);
    },
  );

  test('part of a scanned badge finds nobody', async () => {
    expect(await roster.findByBadge('42')).toBeNull();
  });
});

describe("an employee's equipment", () => {
  let terminal;

  beforeEach(async () => {
    terminal = await startTerminal();
  });

  const getEquipment = () =>
    terminal.services.roster.getEmployeeEquipment(terminal.employee.id);

  test("lists only their department's requirements", async () => {
    const required = buildRequirement(terminal.employee, terminal.item);
    const other = buildRequirement({departmentKey: 'paint'}, terminal.item);
    terminal.server.data.requirements = [required, other];

    await terminal.services.sync.syncNow();

    expect((await getEquipment()).requirements).toEqual([required]);
  });

  test('remembers a size taken offline', async () => {
    await terminal.queueIssuesOffline(1);

    const {lastSizes} = (await getEquipment()).employee;
    expect(lastSizes).toEqual({[terminal.item.id]: 'M'});
  });
});

describe('matching a face', () => {
  test('fetches a candidate who is not in the snapshot yet', async () => {
    const {services, server} = await startServices();
    const employee = buildEmployee();
    server.data.employees = [employee];
    server.on('POST /faces/match', () => ({
      candidates: [{employeeId: employee.id}],
    }));

    await services.roster.matchFace(PHOTO);

    expect(await services.roster.findByBadge(employee.badgeNo)).toEqual(
      employee,
    );
  });

  test('deletes the photo also when the request fails', async () => {
    const {services, server, platform} = await startServices();
    const discardTemporary = jest.spyOn(platform.files, 'discardTemporary');
    server.on('POST /faces/match', () =>
      replyWithError(422, 'no_face_detected'),
    );

    await expect(services.roster.matchFace(PHOTO)).rejects.toMatchObject({
      code: 'no_face_detected',
    });

    expect(discardTemporary).toHaveBeenCalledWith(PHOTO.uri);
  });
});
