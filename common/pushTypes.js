export const PUSH_TYPES = [
  'request',
  'acceptance',
  'selfie',
  'message',
  'postcard',
];
