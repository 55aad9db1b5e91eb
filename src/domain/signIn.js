import {object, string} from 'yup';
import {emailSchema} from './fieldSchemas';
import {parseServerUrl} from './serverUrl';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_MS = 30_000;

export const signInSchema = object({
  email: emailSchema.required(),
});

/** A failed rule's message is the code of the error that `parseServerUrl` threw. */
export function createServerSchema({allowsCleartext}) {
  return object({
    address: string()
      .required()
      .test('serverUrl', (address, context) => {
        try {
          return (
            !address || Boolean(parseServerUrl(address, {allowsCleartext}))
          );
        } catch (error) {
          return context.createError({message: error.code});
        }
      }),
  });
}

/** Keeps the digits of typed or pasted text, such as "481 902". */
export function extractCode(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
