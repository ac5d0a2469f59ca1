export { pickedImageSchema, type PickedImage } from '@/lib/services/mediaStore';
export { discardPickedImage } from '@/platform/imageFiles';

export { FormImageField } from './components/FormImageField';
export { ImageViewer } from './components/ImageViewer';
export { pickImage } from './services/pickImage';
