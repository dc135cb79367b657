import { toMs } from '@nogoya/rules';

/** Keeps the list of threads, which `query` reads, in step with what the socket brings. */
export function createInbox(queryClient, query) {
  const { queryKey } = query;
  const listThreads = () =>
    queryClient.getQueryData(queryKey)?.pages.flatMap(page => page.items) ?? [];
  const findThread = id => listThreads().find(thread => thread.id === id);

  const fetchThreads = () => queryClient.fetchInfiniteQuery({ ...query, staleTime: 0 });
  const isFetching = () => queryClient.isFetching({ queryKey }) > 0;

  /** Reads the inbox again. A read that is under way may predate the cause, so it does not count. */
  async function refreshThreads() {
    if (isFetching()) await fetchThreads().catch(() => {});
    await fetchThreads();
    return listThreads();
  }

  /** Changes a listed thread without asking the server. False when only a refresh can be sure. */
  function amend(thread, changes) {
    const amended = { ...thread, ...changes };
    const rises = toMs(amended.activeAt) > toMs(thread.activeAt);
    queryClient.setQueryData(queryKey, ({ pages, pageParams }) => ({
      pageParams,
      pages: pages.map((page, index) => ({
        ...page,
        unreadCount: page.unreadCount + amended.unreadCount - thread.unreadCount,
        items: rises
          ? [...(index === 0 ? [amended] : []), ...page.items.filter(other => other !== thread)]
          : page.items.map(other => (other === thread ? amended : other)),
      })),
    }));
    return !isFetching();
  }

  /** Shows a new message in the inbox. False when the inbox has to be read again. */
  function noteMessage({ appointmentId, seq, senderRole, body, attachment, sentAt }) {
    const thread = findThread(appointmentId);
    const lastSeq = thread?.lastMessage?.seq ?? 0;
    if (!thread || seq !== lastSeq + 1) return seq <= lastSeq;
    return amend(thread, {
      activeAt: sentAt,
      lastMessage: { seq, senderRole, body, attachment, sentAt },
      unreadCount: thread.unreadCount + (senderRole === 'doctor' ? 1 : 0),
    });
  }

  /** Likewise, for the patient having read a thread up to `seq`. */
  function noteRead(appointmentId, seq) {
    const thread = findThread(appointmentId);
    if (!thread || (thread.unreadCount > 0 && seq < thread.lastMessage.seq)) return false;
    return amend(thread, { unreadCount: 0, readSeq: Math.max(seq, thread.readSeq) });
  }

  return { listThreads, findThread, refreshThreads, noteMessage, noteRead };
}
