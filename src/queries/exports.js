import {useTranslation} from 'react-i18next';
import {useToday} from '../formatting';
import {useShareDownload} from './sharing';

export const EXPORT_FORMATS = ['xlsx', 'csv'];

/** Downloads a report in the app's language and opens the share sheet. */
function useShareReport() {
  const {i18n} = useTranslation();
  const today = useToday();
  const {mutate, reset, isPending, error} = useShareDownload();

  function shareReport({path, query, name, extension}, options) {
    mutate(
      {
        path,
        query: {...query, language: i18n.language},
        fileName: `${name}-${today}.${extension}`,
      },
      options,
    );
  }

  return {shareReport, reset, isPending, error};
}

/** `filters` are the query parameters of the list that the export mirrors. */
export function useShareExport() {
  const {shareReport, ...status} = useShareReport();
  const shareExport = ({kind, format, filters}, options) =>
    shareReport(
      {
        path: `/exports/${kind}`,
        query: {...filters, format},
        name: `kitpoint-${kind}`,
        extension: format,
      },
      options,
    );
  return {shareExport, ...status};
}

export function useShareEquipmentRecord() {
  const {shareReport, ...status} = useShareReport();
  const shareRecord = employee =>
    shareReport({
      path: `/employees/${employee.id}/equipment-record`,
      // A badge number is free text, and may hold a path separator.
      name: `ppe-record-${(employee.badgeNo ?? employee.id).replace(/\W+/g, '_')}`,
      extension: 'pdf',
    });
  return {shareRecord, ...status};
}
