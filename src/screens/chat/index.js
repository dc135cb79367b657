import PickDocumentScreen from './PickDocumentScreen';
import SendFilesScreen from './SendFilesScreen';
import ThreadScreen from './thread/ThreadScreen';

export default [
  { name: 'Thread', component: ThreadScreen, getId: ({ params }) => params.appointmentId },
  { name: 'PickDocument', component: PickDocumentScreen },
  { name: 'SendFiles', component: SendFilesScreen },
];
