import {NAMESPACES} from '../translations';
import {formatItemName} from './text';

// Keyed by the name of the yup test that failed.
const VALIDATION_KEYS = {
  required: 'common:validation.required',
  optionality: 'common:validation.required',
  nullable: 'common:validation.required',
  email: 'common:validation.email',
  integer: 'common:validation.integer',
  typeError: 'common:validation.number',
};

const LENGTH_KEYS = {
  min: 'common:validation.tooShort',
  max: 'common:validation.tooLong',
};
const RANGE_KEYS = {
  min: 'common:validation.tooSmall',
  max: 'common:validation.tooLarge',
};

/** Looks in the namespace that `t` is bound to, then in `common`, then in the others. */
function findMessage(code, details, t) {
  const keys = [
    `errors.${code}`,
    ...['common', ...NAMESPACES].map(
      namespace => `${namespace}:errors.${code}`,
    ),
  ];
  // `replace` keeps server-sent details from being read as i18next options.
  const message = t(keys, {
    replace: {
      item: formatItemName(details?.itemName, details?.size),
      ...details,
    },
    count: details?.count,
    defaultValue: '',
  });
  return message || null;
}

/** Returns users' text for an error, chosen by `error.code` and never by `error.message`. */
export function getErrorMessage(error, t) {
  return (
    findMessage(error?.code, error?.details, t) ?? t('common:errors.unknown')
  );
}

/** Returns users' text for one code of a server error's `details.fields`. */
export function getFieldErrorMessage(code, t) {
  return findMessage(code, null, t) ?? t('common:validation.invalid');
}

/** Returns users' text for a yup ValidationError. A rule's own message is read as an error code. */
export function getValidationMessage({message, type, params = {}}, t) {
  const customMessage = findMessage(message, params, t);
  if (customMessage) {
    return customMessage;
  }
  const limitKeys = typeof params.value === 'number' ? RANGE_KEYS : LENGTH_KEYS;
  const key =
    VALIDATION_KEYS[type] ?? limitKeys[type] ?? 'common:validation.invalid';
  return t(key, {limit: params.min ?? params.max});
}
