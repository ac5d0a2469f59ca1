export { FormImageField } from './components/FormImageField';
export { ImageViewer } from './components/ImageViewer';
export { pickImage } from './services/pickImage';
