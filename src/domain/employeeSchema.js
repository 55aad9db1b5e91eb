import {object, string} from 'yup';

const MAX_BADGE_LENGTH = 64;
const MAX_NAME_LENGTH = 200;

export const employeeSchema = object({
  name: string().trim().required().max(MAX_NAME_LENGTH),
  badgeNo: string().trim().required().max(MAX_BADGE_LENGTH),
  department: string().trim().max(MAX_NAME_LENGTH),
});
