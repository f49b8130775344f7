import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RENDER_WIDTH } from '../../../../common/schemas/postcards';
import { getDevice } from '../../../services/runtime';
import { ServiceError } from '../../../services/ServiceError';
import { PostcardCanvas } from '../templates/PostcardCanvas';

const PHOTO_TIMEOUT_MS = 20_000;
const LAYOUT_SETTLE_MS = 150;

/** `waitForPhoto` resolves to true once the photo has loaded, or to false on an error or timeout. */
const createPhotoLoadTracker = () => {
  let status = 'loading';
  let onSettled = null;
  const setStatus = nextStatus => {
    status = nextStatus;
    onSettled?.();
  };
  return {
    handleLoad: () => setStatus('loaded'),
    handleError: () => setStatus('failed'),
    waitForPhoto: async () => {
      let timer;
      if (status === 'loading')
        await new Promise(resolve => {
          onSettled = resolve;
          timer = setTimeout(resolve, PHOTO_TIMEOUT_MS);
        });
      clearTimeout(timer);
      return status === 'loaded';
    },
  };
};

/** Text shrinks over several layout passes. Resolves to the layout once it has stopped changing. */
const waitForStableLayout = async layoutRef => {
  let layout;
  do {
    layout = layoutRef.current;
    await new Promise(resolve => setTimeout(resolve, LAYOUT_SETTLE_MS));
  } while (layout !== layoutRef.current);
  return layout;
};

const OffscreenCanvas = ({ ref, ...canvasProps }) => {
  const { scale: pixelRatio } = useWindowDimensions();
  const viewRef = useRef(null);
  const layoutRef = useRef(null);
  const [photoLoad] = useState(createPhotoLoadTracker);

  const renderImage = async () => {
    if (!(await photoLoad.waitForPhoto()))
      throw new ServiceError({
        code: 'postcardPhotoUnavailable',
        message: 'Postcard photo did not load',
      });
    const layout = await waitForStableLayout(layoutRef);
    if (!layout || !viewRef.current)
      throw new ServiceError({
        code: 'renderFailed',
        message: 'Postcard canvas is unmounted or has no layout',
      });
    return getDevice().viewCapture.captureView(viewRef, {
      width: RENDER_WIDTH,
      height: Math.floor((RENDER_WIDTH * layout.height) / layout.width),
    });
  };
  useImperativeHandle(ref, () => ({ renderImage }));

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={({ nativeEvent }) => {
        layoutRef.current = nativeEvent.layout;
      }}
      style={styles.offscreen}
    >
      <PostcardCanvas
        {...canvasProps}
        width={RENDER_WIDTH / pixelRatio}
        onPhotoLoad={photoLoad.handleLoad}
        onPhotoError={photoLoad.handleError}
      />
    </View>
  );
};

/**
 * An offscreen copy of the preview, RENDER_WIDTH physical pixels wide, so that the capture is not
 * upscaled on a small screen. `ref.renderImage()` resolves to a photo.
 */
export const PostcardRenderer = props => {
  const { template, photo } = props;
  // Each template mounts the photo again, so the load state starts over.
  return (
    <OffscreenCanvas key={`${template} ${photo.id ?? photo.uri}`} {...props} />
  );
};

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', top: 0, right: '100%' },
});
