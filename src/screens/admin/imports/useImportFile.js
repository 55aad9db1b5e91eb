import {useEffect, useState} from 'react';
import {usePlatform} from '../../../context/ServicesContext';
import {
  useCommitImport,
  usePickSpreadsheet,
  usePreviewImport,
} from '../../../queries/imports';

/** The picked file, its preview, and the import of it. */
export function useImportFile(kind) {
  const {files} = usePlatform();
  const picker = usePickSpreadsheet();
  const preview = usePreviewImport(kind);
  const commit = useCommitImport(kind);
  const [file, setFile] = useState(null);

  useEffect(() => {
    // The picker's copy holds personal data, so it goes as soon as it is no longer shown.
    return file ? () => files.discardTemporary(file.uri) : undefined;
  }, [file, files]);

  function previewFile(pickedFile) {
    if (pickedFile) {
      setFile(pickedFile);
      commit.reset();
      preview.mutate(pickedFile);
    }
  }

  return {
    file,
    // The data can change between the preview and the import, so the import may report errors too.
    report: commit.data ?? preview.data,
    isImported: commit.data?.errorCount === 0,
    isImporting: commit.isPending,
    previewError: preview.error,
    actionError: picker.error ?? commit.error,
    pickFile: () => picker.mutate(undefined, {onSuccess: previewFile}),
    retryPreview: () => preview.mutate(file),
    importFile: () => commit.mutate(file),
  };
}
