import { useQuery } from '@tanstack/react-query';
import { fileQuery } from '@api/documents';
import { fetchThumbnail } from '@services/files/downloads';

/** The path of a 'small' or 'large' picture of a document, or of a picked file that has one. */
export function useThumbnail(file, size, { waits } = {}) {
  const { data } = useQuery({
    ...fileQuery(file.id, size, () => fetchThumbnail(file, size)),
    enabled: Boolean(file.id) && !waits,
  });
  // Photographed pages lie end to end in their file, which therefore shows as the first.
  return file.id ? data : (file.width || file.pages) && file.path;
}
