import type { BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CameraView } from './CameraView';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

interface QrScannerProps {
  isTorchOn: boolean;
  /** Called several times a second for as long as a code is in view. */
  onDetect: (qrText: string) => void;
  onError: () => void;
}

/** Fills its parent with the back camera's preview, and keeps the display on. */
export function QrScanner({ isTorchOn, onDetect, onError }: QrScannerProps): ReactNode {
  // Releasing fails when a browser refused the lock or the Android activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // On the web, `CameraView` keeps calling its first `onBarcodeScanned`.
  const onDetectRef = useRef(onDetect);
  useEffect(() => {
    onDetectRef.current = onDetect;
  });
  return (
    <CameraView
      testID="qr-camera"
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onDetectRef.current(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
