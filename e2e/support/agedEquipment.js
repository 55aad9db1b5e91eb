import {openBoundApp} from './app';
import {identifyByFace} from './handover';
import {createKitSite} from './kitSite';
import {recordMovement} from './siteData';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Gives `employee` an overdue helmet, gloves that are due soon, and new boots. */
export async function issueAgedEquipment({deviceClient, kitLines}, employee) {
  const [helmet, gloves, boots] = kitLines;
  const agesInDays = [
    [helmet, 737],
    [gloves, 24],
    [boots, 110],
  ];
  for (const [line, ageDays] of agesInDays) {
    await recordMovement(deviceClient, {
      employeeId: employee.id,
      createdAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
      lines: [line],
    });
  }
}

/** Takes a new install to Employee PPE of an employee with aged equipment. */
export async function openAgedEquipment(page, admin) {
  const site = await createKitSite(admin);
  await issueAgedEquipment(site, site.employee);
  await openBoundApp(page, admin);
  await identifyByFace(page);
  return site;
}
