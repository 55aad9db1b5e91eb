import {string} from 'yup';

const MAX_NAME_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const MAX_REASON_LENGTH = 500;

/** The limit of a SKU, size, badge number, certificate number or point code. */
export const MAX_CODE_LENGTH = 64;

export const nameSchema = string().trim().max(MAX_NAME_LENGTH);

export const codeSchema = string().trim().max(MAX_CODE_LENGTH);

export const emailSchema = string().trim().email().max(MAX_EMAIL_LENGTH);

export const reasonSchema = string().trim().max(MAX_REASON_LENGTH);
