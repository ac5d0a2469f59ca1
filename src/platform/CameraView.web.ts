import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import readerAsset from 'zxing-wasm/reader/zxing_reader.wasm';

// A browser without its own BarcodeDetector would otherwise load the QR decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerAsset).uri } });

export { CameraView } from 'expo-camera';
