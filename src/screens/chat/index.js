import AlbumScreen from './AlbumScreen';
import PickDocumentScreen from './PickDocumentScreen';
import SendFilesScreen from './SendFilesScreen';
import ThreadScreen from './thread/ThreadScreen';

export default [
  // No `getId`: it moves a buried thread to the top, which freezes the native stack.
  { name: 'Thread', component: ThreadScreen },
  { name: 'Album', component: AlbumScreen },
  { name: 'PickDocument', component: PickDocumentScreen },
  { name: 'SendFiles', component: SendFilesScreen },
];
