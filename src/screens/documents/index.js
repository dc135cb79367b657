import CameraScreen from './CameraScreen';
import DocumentScreen from './DocumentScreen';

export default [
  { name: 'Camera', component: CameraScreen },
  { name: 'Document', component: DocumentScreen },
];
