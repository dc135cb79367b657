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
  function noteMessage({ appointmentId, seq, senderRole, body, attachment, sentAt, withdrawnAt }) {
    const thread = findThread(appointmentId);
    const lastSeq = thread?.lastMessage?.seq ?? 0;
    if (!thread || seq !== lastSeq + 1) return seq <= lastSeq;
    return amend(thread, {
      activeAt: sentAt,
      lastMessage: { seq, senderRole, body, attachment, sentAt, withdrawnAt },
      unreadCount: thread.unreadCount + (senderRole === 'doctor' ? 1 : 0),
    });
  }

  /** Likewise, for the patient having read a thread up to `seq`. `held` are its messages on the phone. */
  function noteRead(appointmentId, seq, held = []) {
    const thread = findThread(appointmentId);
    if (!thread || seq <= thread.readSeq) return Boolean(thread) && !isFetching();
    const passed = held.filter(one => one.seq > thread.readSeq && one.seq <= seq);
    const read = passed.filter(one => one.senderRole === 'doctor' && !one.withdrawnAt);
    const isAllRead = seq >= (thread.lastMessage?.seq ?? 0);
    const unreadCount = isAllRead ? 0 : Math.max(0, thread.unreadCount - read.length);
    const isSure = isAllRead || passed.length === seq - thread.readSeq;
    return amend(thread, { unreadCount, readSeq: seq }) && isSure;
  }

  /** Takes a withdrawn message out of its thread's preview. The counts wait for a refresh. */
  function noteWithdrawal({ appointmentId, seq, senderRole, sentAt, withdrawnAt }) {
    const thread = findThread(appointmentId);
    if (thread?.lastMessage?.seq === seq)
      amend(thread, { lastMessage: { seq, senderRole, body: null, sentAt, withdrawnAt } });
  }

  return { listThreads, findThread, refreshThreads, noteMessage, noteRead, noteWithdrawal };
}
