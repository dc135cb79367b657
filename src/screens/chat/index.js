import AlbumScreen from './AlbumScreen';
import PickDocumentScreen from './PickDocumentScreen';
import SendFilesScreen from './SendFilesScreen';
import ThreadScreen from './thread/ThreadScreen';

export default [
  // No `getId`: it moves a buried thread to the top, which freezes the native stack.
  { name: 'Thread', component: ThreadScreen },
  // A swipe leads to the photo before, and iOS would take it for Back.
  { name: 'Album', component: AlbumScreen, options: { gestureEnabled: false } },
  { name: 'PickDocument', component: PickDocumentScreen },
  { name: 'SendFiles', component: SendFilesScreen },
];
