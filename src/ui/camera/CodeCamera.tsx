import { useEffect, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  useCodeScanner,
} from 'react-native-vision-camera';
import { useInFront } from '../useInFront';
import type { CodeCameraProps, OpenSettings } from './types';

export const openSettings: OpenSettings = () => Linking.openSettings();

/** The back camera, filling its parent and reading QR codes. */
export function CodeCamera({ torch, onRead, onReport }: CodeCameraProps) {
  const device = useCameraDevice('back');
  const { hasPermission, requestPermission } = useCameraPermission();
  const [asked, setAsked] = useState(false);
  const inFront = useInFront();
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned([code]) {
      if (code?.value) onRead(code.value);
    },
  });

  useEffect(() => {
    const answered = () => setAsked(true);
    requestPermission().then(answered, answered);
  }, [requestPermission]);

  useEffect(() => {
    if (!hasPermission) onReport({ status: asked ? 'denied' : 'starting' });
    else if (!device) onReport({ status: 'absent' });
    else onReport({ status: 'live', hasTorch: device.hasTorch });
  }, [asked, device, hasPermission, onReport]);

  if (!hasPermission || !device) return null;
  return (
    <Camera
      device={device}
      isActive={inFront}
      codeScanner={codeScanner}
      torch={torch ? 'on' : 'off'}
      enableZoomGesture
      onError={() => onReport({ status: 'failed' })}
      style={StyleSheet.absoluteFill}
    />
  );
}
