import { checkFileSize, PDF } from '@nogoya/rules';
import pLimit from 'p-limit';
import { create } from 'zustand';
import {
  appendFile,
  fileSize,
  moveFile,
  privatePath,
  removeFile,
  sliceFile,
  sweep,
} from '@device/files';
import { randomId } from '@device/random';
import { useSession } from '@store/session';
import { UNSENT } from '@store/vault';
import { drawPage, WHOLE_SHOT } from './pages';
import { workPath } from './workFiles';

// The pages photographed so far for each destination. A cheap phone often kills an app that has its
// camera open, so they are on disk. A page is `{ id, shot, turns, crop, picture }`.

const NAME = `${UNSENT}scans`;
const NONE = [];

const useScans = create(() => ({}));
const inTurn = pLimit(1);
let store;

const keyOf = ({ scanKey, taskId, appointmentId }) =>
  scanKey ?? taskId ?? appointmentId ?? 'record';
const pagesOf = preset => useScans.getState()[keyOf(preset)] ?? NONE;

export const usePages = preset => useScans(scans => scans[keyOf(preset)] ?? NONE);

/** Every set of pages. Its `scanKey`, in a preset, takes it elsewhere than it was meant to go. */
export const useUnsentScans = () =>
  Object.entries(useScans()).map(([scanKey, pages]) => ({ scanKey, count: pages.length }));

/** A page holds no path, because iOS moves the app's folder at each update. */
export const withPath = picture => ({ ...picture, path: `${store.folder}/${picture.name}` });

export const sizeOfPages = pages => pages.reduce((sum, page) => sum + page.picture.sizeBytes, 0);

function removeStrayFiles() {
  const pages = Object.values(useScans.getState()).flat();
  const wanted = pages
    .flatMap(({ shot, picture }) => [shot, picture])
    .map(one => withPath(one).path);
  return sweep(path => !wanted.includes(path), store.folder);
}

const change = (preset, work) =>
  inTurn(async () => {
    const { [keyOf(preset)]: before = NONE, ...scans } = useScans.getState();
    try {
      const pages = await work(before);
      if (pages.length > 0) scans[keyOf(preset)] = pages;
      await (Object.keys(scans).length > 0
        ? store.vault.set(NAME, scans)
        : store.vault.remove(NAME));
      useScans.setState(scans, true);
    } finally {
      await removeStrayFiles();
    }
  });

async function keep({ path, ...picture }) {
  const kept = { ...picture, name: `${randomId()}.jpg`, sizeBytes: await fileSize(path) };
  await moveFile(path, withPath(kept).path);
  return kept;
}

const drawn = async page => ({
  ...page,
  picture: await keep(await drawPage(withPath(page.shot).path, page)),
});

const withPageAt = (pages, index, page) => [
  ...pages.slice(0, index),
  page,
  ...pages.slice(index + 1),
];

/** Puts a shot in the place of the page at `index`, or after the last. */
export const putPage = (preset, index, shot) =>
  change(preset, async pages => {
    const page = { id: randomId(), shot: await keep(shot), turns: 0, crop: WHOLE_SHOT };
    return withPageAt(pages, index, await drawn(page));
  });

/** `edit(page)` gives its new `turns` or `crop`. */
export const editPage = (preset, id, edit) =>
  change(preset, pages =>
    Promise.all(pages.map(page => (page.id === id ? drawn({ ...page, ...edit(page) }) : page))),
  );

export const movePage = (preset, id, index) =>
  change(preset, pages => {
    const others = pages.filter(page => page.id !== id);
    return [
      ...others.slice(0, index),
      ...pages.filter(page => page.id === id),
      ...others.slice(index),
    ];
  });

export const removePage = (preset, id) =>
  change(preset, pages => pages.filter(page => page.id !== id));

export const discardPages = preset => change(preset, () => NONE);

/** Gives the pages end to end as one file to send, which the server binds into a PDF. */
export const joinPages = preset =>
  inTurn(async () => {
    const pages = pagesOf(preset);
    const sizeBytes = sizeOfPages(pages);
    checkFileSize(sizeBytes);
    const path = workPath('.jpg');
    for (const { picture } of pages) await appendFile(withPath(picture).path, path);
    const sizes = pages.map(({ picture: { sizeBytes, width, height } }) => ({
      sizeBytes,
      width,
      height,
    }));
    return { path, mimeType: PDF, sizeBytes, pageCount: pages.length, pages: sizes };
  });

/** Undoes `joinPages`, into the cache. */
export async function splitPages({ path, title, pages }) {
  const pictures = pages.map(page => ({ ...page, title, path: workPath('.jpg') }));
  let end = 0;
  for (const picture of pictures)
    await sliceFile(path, picture.path, end, (end += picture.sizeBytes));
  return pictures;
}

export async function startScans({ vault }) {
  const folder = privatePath(`pages-${useSession.getState().account.patientId}`);
  store = { vault, folder };
  useScans.setState((await vault.get(NAME)) ?? {}, true);
  await removeStrayFiles();
  return [
    ({ asked }) =>
      inTurn(() => {
        useScans.setState({}, true);
        return asked && removeFile(folder);
      }),
  ];
}
