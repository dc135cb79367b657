import PersonScreen from './person/PersonScreen';
import { PhotosScreen } from './Photos';

export default [
  { name: 'Person', component: PersonScreen },
  { name: 'RecordPhotos', component: PhotosScreen },
];
