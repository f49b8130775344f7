import html2canvas from 'html2canvas-pro';

const JPEG_QUALITY = 0.95;

// react-native-web paints an image as a CSS background, which html2canvas rasterizes in CSS pixels.
// The transparent <img> beside it is drawn at full resolution.
const revealImageElements = (_document, element) => {
  for (const image of element.querySelectorAll('img')) {
    const background = image.previousElementSibling;
    Object.assign(image.style, {
      opacity: 1,
      objectFit: getComputedStyle(background).backgroundSize,
    });
    background.remove();
  }
};

export const viewCapture = {
  captureView: async ({ current: element }, { width, height }) => {
    const bounds = element.getBoundingClientRect();
    const scale = width / bounds.width;
    const capture = await html2canvas(element, {
      scale,
      logging: false,
      ignoreElements: other =>
        document.body.contains(other) &&
        !other.contains(element) &&
        !element.contains(other),
      onclone: revealImageElements,
    });
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    // html2canvas rounds its size up, which adds blank rows.
    const paintedHeight = Math.floor(bounds.height * scale);
    canvas
      .getContext('2d')
      .drawImage(capture, 0, 0, width, paintedHeight, 0, 0, width, height);
    const type = 'image/jpeg';
    return { uri: canvas.toDataURL(type, JPEG_QUALITY), type, width, height };
  },
};
