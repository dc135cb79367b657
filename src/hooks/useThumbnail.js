import { useQuery } from '@tanstack/react-query';
import { fetchThumbnail } from '@services/files/downloads';

/** The path of a picture of a picked file or a document. A PDF has none. */
export function useThumbnail(file) {
  const isDrawable = ['image/jpeg', 'image/png'].includes(file.mimeType);
  const { data } = useQuery({
    queryKey: ['thumbnail', file.id],
    queryFn: () => fetchThumbnail(file),
    enabled: Boolean(file.id) && isDrawable,
    staleTime: Infinity,
    meta: { saved: false },
  });
  return isDrawable ? (file.path ?? data) : undefined;
}
