import { PDF } from '@nogoya/rules';
import { useQuery } from '@tanstack/react-query';
import { fetchThumbnail } from '@services/downloads';

/** The path of a picture of a picked file or a document. A PDF has none. */
export function useThumbnail(file) {
  const { data } = useQuery({
    queryKey: ['thumbnail', file.id],
    queryFn: () => fetchThumbnail(file),
    enabled: Boolean(file.id) && file.mimeType !== PDF,
    staleTime: Infinity,
    meta: { saved: false },
  });
  return file.mimeType === PDF ? undefined : (file.path ?? data);
}
