export { Camera, useCameraDevice } from 'react-native-vision-camera';
