import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { buildJpegPhoto } from './jpegPhoto';

export const viewCapture = {
  captureView: async (viewRef, size) => {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(viewRef, {
      format: 'jpg',
      quality: 0.92,
      // On Android a file result can be written to external storage.
      result: 'base64',
      width: size.width / pixelsPerUnit,
      height: size.height / pixelsPerUnit,
    });
    return buildJpegPhoto(base64, size);
  },
};
