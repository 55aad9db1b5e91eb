import {useMutation} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';

const MIME_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Opens the share sheet for a temporary file, and deletes the file afterwards. */
export async function shareTemporaryFile({files, share}, {uri, fileName}) {
  const extension = fileName.split('.').pop();
  try {
    await share.shareFile({uri, fileName, mimeType: MIME_TYPES[extension]});
  } finally {
    await files.discardTemporary(uri);
  }
}

/** Downloads {path, query, fileName} and opens the share sheet. */
export function useShareDownload() {
  const {api, platform} = useServices();
  return useMutation({
    mutationFn: async ({path, query, fileName}) => {
      const uri = await api.downloadFile({path, query, fileName});
      await shareTemporaryFile(platform, {uri, fileName});
    },
  });
}
