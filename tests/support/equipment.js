import {createDraft} from '../../src/domain/movementDraft';

/** Inputs for the kit and draft rules. "Today" is 10 January 2027. */
export const CALENDAR = {today: '2027-01-10', timeZone: 'UTC'};

export const GLOVES = {
  id: 'gloves',
  sku: 'GLV-C5',
  name: 'Cut gloves',
  category: 'hands',
  sizes: ['S', 'M', 'L'],
  lifespanDays: 30,
  requiresReturn: false,
  active: true,
};

export const HELMET = {
  id: 'helmet',
  sku: 'HLM-01',
  name: 'Safety helmet',
  category: 'head',
  sizes: ['One size'],
  lifespanDays: 730,
  requiresReturn: true,
  active: true,
};

export const PAST_DUE = {
  issuedAt: '2026-12-04T06:00:00Z',
  dueAt: '2027-01-03T06:00:00Z',
};

/** An assignment that is in date, with two thirds of its lifespan elapsed. */
export function buildHeldAssignment(item, fields) {
  return {
    id: `held-${item.id}`,
    itemId: item.id,
    size: item.sizes[0],
    qty: 1,
    issuedAt: '2026-11-11T06:00:00Z',
    dueAt: '2027-02-09T06:00:00Z',
    ...fields,
  };
}

export function buildEquipment({employee, ...fields} = {}) {
  return {
    employee: {id: 'marta', active: true, lastSizes: {}, ...employee},
    assignments: [],
    requirements: [],
    items: [GLOVES, HELMET],
    stock: [
      {itemId: GLOVES.id, size: 'M', qty: 20},
      {itemId: HELMET.id, size: 'One size', qty: 20},
    ],
    calendar: CALENDAR,
    ...fields,
  };
}

export function buildOutLine(fields) {
  return {
    id: 'out',
    direction: 'out',
    itemId: GLOVES.id,
    size: 'M',
    qty: 1,
    ...fields,
  };
}

export function buildDraft(fields) {
  return {
    ...createDraft({
      type: 'issue',
      employeeId: 'marta',
      operatorId: 'dana',
      identification: {identMethod: 'manual'},
      lines: [buildOutLine()],
    }),
    ...fields,
  };
}
