import {AppError} from './AppError';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const REFUSAL_CODES = [
  'unreadable_file',
  'import_too_large',
  'payload_too_large',
  'workbook_too_large',
  'too_many_rows',
];

/** The columns of each kind of import, in the order of its template. */
export const IMPORT_FIELDS = {
  employees: {
    required: ['badgeNo', 'name'],
    optional: ['department', 'active'],
  },
  catalog: {
    required: ['sku', 'name', 'lifespanDays', 'requiresReturn'],
    optional: [
      'sizes',
      'category',
      'certificateNumber',
      'certificateExpiresOn',
    ],
  },
  stock: {required: ['point', 'sku', 'qty'], optional: ['size']},
};

/** Refuses a file that the server would refuse, before a slow upload. */
export function checkImportFileSize({size}) {
  if (size > MAX_FILE_BYTES) {
    throw new AppError(
      'import_too_large',
      `File size ${size} exceeds ${MAX_FILE_BYTES} bytes`,
    );
  }
}

/** Whether the file is the cause of `error`, so that sending it again cannot help. */
export function isFileRefused({code}) {
  return REFUSAL_CODES.includes(code);
}

/** A stock import is a count, which is worth recording even where it confirms the level. */
export function getWrittenRowCount(
  kind,
  {createdCount, updatedCount, unchangedCount},
) {
  return createdCount + updatedCount + (kind === 'stock' ? unchangedCount : 0);
}
