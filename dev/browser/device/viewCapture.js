export const viewCapture = {};
