import {number, object, string} from 'yup';
import {ONE_SIZE} from '../formatting/text';
import {
  codeSchema,
  emailSchema,
  MAX_CODE_LENGTH,
  nameSchema,
} from './fieldSchemas';

const MAX_TEXT_LENGTH = 4000;
const MAX_SIZE_COUNT = 50;
const MAX_LIFESPAN_DAYS = 36500;
// A comma before a space always separates, so "42, 42,5" is two sizes.
const SIZE_SEPARATOR_PATTERN = /;|,(?=\s|$)/;
const HALF_SIZE_PATTERN = /^\d+,5$/;

const textSchema = string().trim().max(MAX_TEXT_LENGTH);

/**
 * @typedef {object} RecordForm
 * @property {import('yup').ObjectSchema} schema
 * @property {(record?: object) => object} toValues Without a record, the values of a new one.
 * @property {(values: object) => object} toFields The fields that the API takes.
 */

/** Returns the request fields that `values` changed, so that a save cannot undo another's edit. */
export function getChangedFields(form, initialValues, values) {
  const initialFields = form.toFields(initialValues);
  return Object.fromEntries(
    Object.entries(form.toFields(values)).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialFields[name]),
    ),
  );
}

export function parseSizes(text = '') {
  const sizes = text
    .split(SIZE_SEPARATOR_PATTERN)
    .flatMap(part =>
      HALF_SIZE_PATTERN.test(part.trim()) ? part : part.split(','),
    )
    .map(size => size.trim());
  return [...new Set(sizes.filter(Boolean))];
}

export function listNamedSizes({sizes}) {
  return sizes.length === 1 && sizes[0] === ONE_SIZE ? [] : sizes;
}

/** @type {RecordForm} */
export const itemForm = {
  schema: object({
    name: nameSchema.required(),
    sku: codeSchema.required(),
    sizes: string()
      .test(
        'sizeCount',
        'too_many',
        text => parseSizes(text).length <= MAX_SIZE_COUNT,
      )
      .test('sizeLength', 'too_long', text =>
        parseSizes(text).every(size => size.length <= MAX_CODE_LENGTH),
      ),
    lifespanDays: number().required().integer().min(1).max(MAX_LIFESPAN_DAYS),
    certificateNumber: codeSchema,
  }),
  toValues: item => ({
    name: item?.name ?? '',
    sku: item?.sku ?? '',
    category: item?.category ?? 'other',
    sizes: item ? listNamedSizes(item).join(', ') : '',
    lifespanDays: item?.lifespanDays ?? null,
    requiresReturn: item?.requiresReturn ?? true,
    certificateNumber: item?.certificateNumber ?? '',
    certificateExpiresOn: item?.certificateExpiresOn ?? null,
  }),
  toFields: values => ({
    ...values,
    sizes: parseSizes(values.sizes),
    certificateNumber: values.certificateNumber.trim() || null,
  }),
};

const buildCoordinateSchema = (otherName, limit) =>
  number()
    .nullable()
    .min(-limit)
    .max(limit)
    .test(
      'paired',
      'coordinate_missing',
      (value, {parent}) =>
        Number.isFinite(value) || !Number.isFinite(parent[otherName]),
    );

/** @type {RecordForm} */
export const pointForm = {
  schema: object({
    name: nameSchema.required(),
    code: codeSchema.required(),
    lat: buildCoordinateSchema('lng', 90),
    lng: buildCoordinateSchema('lat', 180),
  }),
  toValues: ({name = '', code = '', lat = null, lng = null} = {}) => ({
    name,
    code,
    lat,
    lng,
  }),
  toFields: values => values,
};

/** @type {RecordForm} */
export const operatorForm = {
  schema: object({
    name: nameSchema.required(),
    email: emailSchema.required(),
  }),
  toValues: ({name = '', email = '', role = 'operator'} = {}) => ({
    name,
    email,
    role,
  }),
  toFields: values => values,
};

/** @type {RecordForm} */
export const organisationForm = {
  schema: object({
    name: nameSchema.required(),
    declarationText: textSchema.required(),
    returnDeclarationText: textSchema.required(),
    consentText: textSchema.required(),
  }),
  toValues: organisation => ({
    name: organisation.name,
    timeZone: organisation.timeZone,
    language: organisation.language,
    faceMatchingEnabled: organisation.faceMatchingEnabled,
    declarationText: organisation.declarationText,
    returnDeclarationText: organisation.returnDeclarationText,
    consentText: organisation.consentText,
  }),
  toFields: values => values,
};
