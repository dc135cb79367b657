import pLimit from 'p-limit';
import { queryClient } from '@api/queryClient';
import { watchAppState } from '@device/appState';
import { randomId } from '@device/random';
import { CACHE } from '@store/vault';

// Android's AsyncStorage holds 6 MB in all, and cannot read back a value over about 2 MB.
const BUDGET_BYTES = 3_500_000;
const MAX_ENTRY_CHARACTERS = 1_200_000;
const SAVED_PAGES = 5;
const SAVE_DELAY_MS = 300;
const FIRST = `${CACHE}first:`;
const LATER = `${CACHE}later:`;

const firstPages = ({ pages, pageParams }, count) => ({
  pages: pages.slice(0, count),
  pageParams: pageParams.slice(0, count),
});

/** As much of a query's data as one entry may hold, or nothing. */
function fitted(data, pageCount = SAVED_PAGES) {
  const kept = data?.pages ? firstPages(data, pageCount) : data;
  if (JSON.stringify(kept).length <= MAX_ENTRY_CHARACTERS) return kept;
  return data.pages && pageCount > 1 ? fitted(data, pageCount - 1) : undefined;
}

let everythingRestored = Promise.resolve();

/** Resolves once the queries that the first screen does not need are back in memory too. */
export const whenCacheRestored = () => everythingRestored;

/**
 * Mirrors the query cache in the vault, one entry per query: a change rewrites only its own
 * entry, and a damaged one costs nothing else.
 */
export async function startSavedCache({ vault }) {
  const entries = new Map();
  const changed = new Set();
  const inTurn = pLimit(1);
  let timer;
  let isStopped = false;

  async function restore(name) {
    const saved = await vault.get(name).catch(() => null);
    if (!saved) return vault.remove(name);
    if (isStopped) return;
    const { queryKey, queryHash, data, dataUpdatedAt, isPinned, bytes } = saved;
    entries.set(queryHash, { name, bytes, isPinned, dataUpdatedAt });
    if (queryClient.getQueryData(queryKey) !== undefined) return;
    queryClient.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
    // However recent the copy, things may have happened while the app was closed.
    queryClient.getQueryCache().get(queryHash).invalidate();
    changed.delete(queryHash);
  }

  function forget(queryHash) {
    const entry = entries.get(queryHash);
    entries.delete(queryHash);
    return entry && vault.remove(entry.name);
  }

  async function makeRoom() {
    const byWorth = [...entries].sort(
      ([, a], [, b]) => b.isPinned - a.isPinned || b.dataUpdatedAt - a.dataUpdatedAt,
    );
    let total = 0;
    for (const [queryHash, { bytes }] of byWorth) {
      total += bytes;
      if (total > BUDGET_BYTES) await forget(queryHash);
    }
  }

  async function save(queryHash) {
    const { queryKey, meta, state } = queryClient.getQueryCache().get(queryHash) ?? {};
    const data = state?.data === undefined ? undefined : fitted(state.data);
    if (data === undefined) return forget(queryHash);

    const known = entries.get(queryHash);
    const entry = {
      name: known?.name ?? (meta?.saved === 'first' ? FIRST : LATER) + randomId(),
      isPinned: Boolean(meta?.saved ?? known?.isPinned),
      dataUpdatedAt: state.dataUpdatedAt,
      // Base64 adds a third, and accents a little more.
      bytes: Math.ceil(JSON.stringify(data).length * 1.45) + 500,
    };
    entries.set(queryHash, entry);
    await makeRoom();
    if (entries.has(queryHash))
      await vault.set(entry.name, { ...entry, queryKey, queryHash, data });
  }

  function saveChanged() {
    clearTimeout(timer);
    timer = null;
    for (const queryHash of changed) {
      // A copy that cannot be saved is fetched again next time.
      inTurn(() => isStopped || save(queryHash)).catch(() => {});
    }
    changed.clear();
  }

  await Promise.all((await vault.names(FIRST)).map(restore));
  everythingRestored = inTurn(async () => {
    for (const name of await vault.names(LATER)) await restore(name);
  });

  return [
    watchAppState(saveChanged),
    queryClient.getQueryCache().subscribe(({ type, action, query }) => {
      if (query.meta?.saved === false || (type !== 'removed' && action?.type !== 'success')) return;
      changed.add(query.queryHash);
      timer ??= setTimeout(saveChanged, SAVE_DELAY_MS);
    }),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
  ];
}
