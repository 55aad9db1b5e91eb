import * as yup from 'yup';
import {nameSchema} from './fieldSchemas';

export const MAX_REQUIRED_QTY = 10;

export const newDepartmentSchema = yup.object({
  department: nameSchema.required(),
  items: yup.array().min(1, 'too_few'),
});

export function addRequirement(requirements, item) {
  return [
    {
      itemId: item.id,
      itemName: item.name,
      category: item.category,
      isItemActive: item.active,
      qty: 1,
    },
    ...requirements,
  ];
}

export function setRequiredQty(requirements, itemId, qty) {
  return requirements.map(requirement =>
    requirement.itemId === itemId ? {...requirement, qty} : requirement,
  );
}

export function removeRequirement(requirements, itemId) {
  return requirements.filter(requirement => requirement.itemId !== itemId);
}
