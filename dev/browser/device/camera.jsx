import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../../src/services/session';
import { drawPortrait, PORTRAIT_COUNT } from '../../art/portraits';
import { DEMO_MEMBERS } from '../../demo/members';

const JPEG_QUALITY = 0.9;
const PICTURE_STYLE = { width: '100%', height: '100%', objectFit: 'cover' };
const MIRRORED_STYLE = { ...PICTURE_STYLE, transform: 'scaleX(-1)' };

/** Resolves to the webcam's stream, or to null on a computer without one. */
const openWebcam = async () => {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  if (!devices.some(({ kind }) => kind === 'videoinput')) return null;
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'user', width: { ideal: 1280 } },
  });
};

const closeWebcam = stream =>
  stream?.getTracks().forEach(track => track.stop());

const requestPermission = async () => {
  // Some browsers reject the permission name.
  const permission = await navigator.permissions
    .query({ name: 'camera' })
    .catch(() => null);
  if (permission && permission.state !== 'prompt') return permission.state;
  try {
    closeWebcam(await openWebcam());
    return 'granted';
  } catch (error) {
    if (error.name === 'NotAllowedError') return 'denied';
    throw error;
  }
};

/** A demo member gets her own portrait, so that her selfie matches her profile photo. */
const buildDrawingUri = account => {
  const [memberKey] = account.email.split('@');
  const portraitIndex =
    DEMO_MEMBERS[memberKey]?.portraitIndex ??
    parseInt(account.id, 16) % PORTRAIT_COUNT;
  return `data:image/svg+xml,${encodeURIComponent(drawPortrait(portraitIndex, { isSelfie: true }))}`;
};

/** `source` is a video or image element. */
const captureFrame = source => {
  const width = source.videoWidth ?? source.naturalWidth;
  const height = source.videoHeight ?? source.naturalHeight;
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas.getContext('2d').drawImage(source, 0, 0, width, height);
  const type = 'image/jpeg';
  return { uri: canvas.toDataURL(type, JPEG_QUALITY), type, width, height };
};

const Viewfinder = ({ ref, style, onReady, onError }) => {
  const account = useAccount();
  const source = useRef(null);
  const [hasWebcam, setHasWebcam] = useState(true);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => captureFrame(source.current),
  }));

  useEffect(() => {
    let isActive = true;
    const streamPromise = openWebcam();
    streamPromise.then(stream => {
      if (!isActive) return;
      if (stream) source.current.srcObject = stream;
      else setHasWebcam(false);
    }, onError);
    return () => {
      isActive = false;
      streamPromise.then(closeWebcam, () => {});
    };
  }, [onError]);

  return (
    <View aria-hidden style={style}>
      {hasWebcam ? (
        <video
          ref={source}
          autoPlay
          muted
          playsInline
          onPlaying={onReady}
          style={MIRRORED_STYLE}
        />
      ) : (
        <img
          ref={source}
          alt=""
          src={buildDrawingUri(account)}
          onLoad={onReady}
          style={PICTURE_STYLE}
        />
      )}
    </View>
  );
};

export const camera = { requestPermission, Viewfinder };
