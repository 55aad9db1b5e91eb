import {useQuery} from '@tanstack/react-query';
import {usePlatform} from '../context/ServicesContext';

/** The data is an <Image> URI for `path`, which is relative to the documents directory. */
export function useLocalFileUri(path) {
  const {files} = usePlatform();
  return useQuery({
    queryKey: ['file', path],
    queryFn: () => files.getDisplayUri(path),
    enabled: Boolean(path),
    staleTime: Infinity,
    gcTime: 0,
  });
}
