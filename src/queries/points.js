import {useMutation} from '@tanstack/react-query';
import {usePlatform} from '../context/ServicesContext';
import {useRecord, useSaveRecord} from './records';
import {MAX_PAGE_SIZE, usePagedList} from './serverQueries';
import {shareTemporaryFile} from './sharing';

export function usePoints({q, active} = {}) {
  return usePagedList({
    queryKey: ['points', 'list'],
    path: '/points',
    query: {q, active},
  });
}

export function useAllPoints() {
  return usePagedList({
    queryKey: ['points', 'all'],
    path: '/points',
    query: {limit: MAX_PAGE_SIZE},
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
  const platform = usePlatform();
  return useMutation({
    mutationFn: async renderPng => {
      const fileName = `kitpoint-${point.code.replace(/[^\w-]+/g, '-')}.png`;
      const uri = await platform.files.writeTemporary(
        fileName,
        await renderPng(),
      );
      await shareTemporaryFile(platform, {uri, fileName});
    },
  });
}
