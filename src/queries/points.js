import {useMutation} from '@tanstack/react-query';
import {usePlatform} from '../context/ServicesContext';
import {useRecord, useSaveRecord} from './records';
import {usePagedList} from './serverQueries';

export function usePoints({q, active} = {}) {
  return usePagedList({
    queryKey: ['points', 'list'],
    path: '/points',
    query: {q, active},
  });
}

export function usePoint(id) {
  return useRecord('points', id);
}

export function useSavePoint(id) {
  return useSaveRecord('points', id);
}

/** `mutate(renderPng)` opens the share sheet with the base64 PNG that `renderPng` resolves to. */
export function useSharePointQrCode(point) {
  const {files, share} = usePlatform();
  return useMutation({
    mutationFn: async renderPng => {
      const fileName = `kitpoint-${point.code.replace(/[^\w-]+/g, '-')}.png`;
      const uri = await files.writeTemporary(fileName, await renderPng());
      try {
        await share.shareFile({uri, fileName, mimeType: 'image/png'});
      } finally {
        await files.discardTemporary(uri);
      }
    },
  });
}
