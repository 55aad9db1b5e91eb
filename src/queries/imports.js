import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {usePlatform, useServices} from '../context/ServicesContext';
import {checkImportFileSize} from '../domain/imports';
import {useServerMutation} from './serverQueries';
import {useShareDownload} from './sharing';

const IMPORT_TIMEOUT_MS = 120_000;

async function uploadFile(api, kind, file, dryRun) {
  checkImportFileSize(file);
  const {uri, name, type} = file;
  return api.post('/imports/{kind}', {
    params: {path: {kind}, query: {dryRun}},
    body: await api.createFormData([['file', {uri, name, type}]]),
    timeoutMs: IMPORT_TIMEOUT_MS,
  });
}

/** Resolves to the picked file, or to null if the picker is dismissed. */
export function usePickSpreadsheet() {
  const {filePicker} = usePlatform();
  return useMutation({mutationFn: () => filePicker.pickSpreadsheet()});
}

/** `mutate(file)` resolves to the report and writes nothing. */
export function usePreviewImport(kind) {
  const {api} = useServices();
  return useMutation({mutationFn: file => uploadFile(api, kind, file, true)});
}

export function useCommitImport(kind) {
  return useServerMutation({
    request: (api, file) => uploadFile(api, kind, file, false),
    invalidates: [[kind], ['overview']],
  });
}

export function useShareImportTemplate(kind) {
  const {t, i18n} = useTranslation('adminImports');
  const {mutate, isPending, error} = useShareDownload();
  const shareTemplate = () =>
    mutate({
      path: `/imports/${kind}/template`,
      query: {language: i18n.language},
      fileName: `${t(`kinds.${kind}`)}.xlsx`,
    });
  return {shareTemplate, isPending, error};
}
