import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { pagesOf, queryClient, refresh } from './queryClient';
import { refreshRecord } from './record';

const LIST = ['documents', 'list'];
const keyOf = id => ['documents', 'one', id];

export const useDocuments = () => useInfiniteQuery({ queryKey: LIST, ...pagesOf('/documents') });

export const useDocument = id =>
  useQuery({ queryKey: keyOf(id), queryFn: () => api.get(`/documents/${id}`), staleTime: 0 });

/** Lets the viewer open, even offline, a document that was met in a list or a message. */
export function rememberDocument(document) {
  queryClient.setQueryData(keyOf(document.id), document);
}

export const refreshDocuments = () => Promise.all([refresh(LIST), refreshRecord()]);

export const useRenameDocument = id =>
  useMutation({
    mutationFn: changes => api.patch(`/documents/${id}`, changes),
    onSuccess(document) {
      rememberDocument(document);
      refreshDocuments();
    },
  });

export async function deleteDocument(id) {
  await api.delete(`/documents/${id}`).catch(error => {
    // The answer to an earlier try may have been lost.
    if (error.status !== 404) throw error;
  });
  refreshDocuments();
}

export const forgetDocument = id => queryClient.removeQueries({ queryKey: keyOf(id) });

export const fetchLink = async id => (await api.post(`/documents/${id}/link`)).url;
