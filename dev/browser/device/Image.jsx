import { useEffect, useEffectEvent, useState } from 'react';
import { Image as NativeImage } from 'react-native';
import { phoneNumber } from '../phoneSwitches';
import { hasNetwork } from './network';

// Cache Storage stands in for the phone's disk cache, and objectUrls for its memory cache.
const CACHE_NAME = `wrenway-images-${phoneNumber}`;
const objectUrls = new Map();

const fetchImage = async ({ uri, headers }) => {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(uri);
  if (cachedResponse) return cachedResponse.blob();
  if (!hasNetwork()) throw new Error(`Image ${uri} is not cached`);
  const response = await fetch(uri, { headers });
  if (!response.ok)
    throw new Error(`Image ${uri} returned status ${response.status}`);
  const blob = await response.blob();
  if (blob.type.startsWith('image/')) await cache.put(uri, new Response(blob));
  return blob;
};

const clearDownloads = async () => {
  objectUrls.forEach(objectUrl => URL.revokeObjectURL(objectUrl));
  objectUrls.clear();
  await caches.delete(CACHE_NAME);
};

export const imageCache = { clearDownloads, clear: clearDownloads };

export const Image = ({ source, label, onError, ...props }) => {
  const { uri } = source;
  const [, setLoadedUri] = useState(null);

  const loadImage = useEffectEvent(async () => {
    try {
      const blob = await fetchImage(source);
      if (!objectUrls.has(uri)) objectUrls.set(uri, URL.createObjectURL(blob));
      setLoadedUri(uri);
    } catch {
      onError?.();
    }
  });

  const objectUrl = objectUrls.get(uri);
  useEffect(() => {
    if (!objectUrl) loadImage();
  }, [uri, objectUrl]);

  return (
    <NativeImage
      source={objectUrl && { uri: objectUrl }}
      {...(label && { role: 'img', 'aria-label': label })}
      {...props}
    />
  );
};
