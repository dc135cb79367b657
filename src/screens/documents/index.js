import AddDocumentScreen from './AddDocumentScreen';
import CameraScreen from './CameraScreen';
import DocumentScreen from './DocumentScreen';
import ScanScreen from './scan/ScanScreen';
import UnsentFileScreen from './UnsentFileScreen';

export default [
  { name: 'Camera', component: CameraScreen },
  // A crop's handle may lie on the edge, where iOS takes a drag for Back.
  { name: 'Scan', component: ScanScreen, options: { gestureEnabled: false } },
  { name: 'AddDocument', component: AddDocumentScreen },
  { name: 'Document', component: DocumentScreen },
  { name: 'UnsentFile', component: UnsentFileScreen },
];
