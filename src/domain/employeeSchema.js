import {object} from 'yup';
import {codeSchema, nameSchema} from './fieldSchemas';

export const employeeSchema = object({
  name: nameSchema.required(),
  badgeNo: codeSchema.required(),
  department: nameSchema,
});
