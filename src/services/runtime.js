// The entry point's `device` and `services`. They are module state because stores use them outside React.
let runtime = null;

export const setRuntime = ({ device, services }) => {
  runtime = { device, services };
};

export const getDevice = () => runtime.device;

export const getServices = () => runtime.services;

export const getApi = () => runtime.services.api;
