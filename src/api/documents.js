import { useInfiniteQuery, useMutation, useQueries, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { itemsOf, pagesOf, queryClient, refresh } from './queryClient';
import { RECORD, refreshRecord } from './record';

const LIST = ['documents', 'list'];
const keyOf = id => ['documents', 'one', id];

export const useDocuments = () => useInfiniteQuery({ queryKey: LIST, ...pagesOf('/documents') });

const documentQuery = id => ({ queryKey: keyOf(id), queryFn: () => api.get(`/documents/${id}`) });

export const useDocument = id => useQuery({ ...documentQuery(id), staleTime: 0 });

/** These documents, less those that are deleted while they are on screen. */
export function useRemaining(documents) {
  const queries = documents.map(({ id }) => ({ ...documentQuery(id), enabled: false }));
  const known = useQueries({ queries });
  return documents.filter((document, index) => !known[index].data?.isDeleted);
}

/** Lets the viewer open, even offline, a document that was met in a list or a message. */
export function rememberDocument(document) {
  queryClient.setQueryData(keyOf(document.id), document);
}

export const refreshDocumentList = () => refresh(LIST);

export const refreshDocuments = () => Promise.all([refreshDocumentList(), refreshRecord()]);

export const useEditDocument = id =>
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

/** Takes a deleted document out of every saved list. A viewer that is open on it finds `isDeleted`. */
export function forgetDocument(id) {
  queryClient.setQueriesData({ queryKey: keyOf(id) }, { id, isDeleted: true });
  const holdsIt = items => items.some(item => item.id === id || holdsIt(item.parts ?? []));
  const without = items =>
    items
      .filter(item => item.id !== id)
      .map(item => (item.parts ? { ...item, parts: without(item.parts) } : item));
  const cleaned = page => ({ ...page, items: without(page.items) });
  for (const queryKey of [LIST, RECORD]) {
    queryClient.setQueriesData({ queryKey }, data =>
      holdsIt(itemsOf(data)) ? { ...data, pages: data.pages.map(cleaned) } : undefined,
    );
  }
}

/** The query of a file of the phone, which `fetchPath` downloads if it is not there. */
export const fileQuery = (id, kind, fetchPath) => ({
  queryKey: ['file', id, kind],
  queryFn: fetchPath,
  staleTime: Infinity,
  meta: { saved: false },
});

export const fetchLink = async id => (await api.post(`/documents/${id}/link`)).url;

/** Those of these documents that are in the record no more. */
export const findGone = async ids => (await api.post('/record/gone', { ids })).ids;
