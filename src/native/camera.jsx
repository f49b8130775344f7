import { fromByteArray } from 'base64-js';
import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useIsInForeground } from '../services/appState';
import { buildJpegPhoto } from './jpegPhoto';

const OUTPUT_OPTIONS = {
  targetResolution: CommonResolutions.FHD_4_3,
  containerFormat: 'jpeg',
};
const JPEG_QUALITY_PERCENT = 85;

// A selfie is never written to disk, so nothing remains of it after a crash or a retake.
const capturePhoto = async photoOutput => {
  const capture = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  try {
    // toImageAsync applies the sensor's orientation.
    const image = await capture.toImageAsync();
    const jpeg = await image.toEncodedImageDataAsync(
      'jpg',
      JPEG_QUALITY_PERCENT,
    );
    return buildJpegPhoto(fromByteArray(new Uint8Array(jpeg.buffer)), jpeg);
  } finally {
    capture.dispose();
  }
};

const Viewfinder = ({ ref, style, onReady, onError }) => {
  const photoOutput = usePhotoOutput(OUTPUT_OPTIONS);
  const isActive = useIsInForeground();
  useImperativeHandle(ref, () => ({
    capturePhoto: () => capturePhoto(photoOutput),
  }));
  return (
    <View style={[styles.frame, style]}>
      <Camera
        device="front"
        outputs={[photoOutput]}
        isActive={isActive}
        orientationSource="interface"
        // Android's default surface view cannot be clipped to rounded corners.
        implementationMode="compatible"
        resizeMode="cover"
        onPreviewStarted={onReady}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

export const camera = {
  requestPermission: async () => {
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    return isGranted ? 'granted' : 'denied';
  },
  Viewfinder,
};

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
