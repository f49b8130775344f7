import { App } from '../../App';
import { createServices } from '../../src/services/createServices';
import { createAppPushGateway } from '../push/appGateway';
import { LocalNotice } from '../push/LocalNotice';
import { device } from './device';
import { httpAdapter } from './device/network';
import { denyPushSwitch } from './phoneSwitches';

const baseUrl = window.location.origin;
const push = createAppPushGateway({
  baseUrl,
  isPermitted: () => !denyPushSwitch.isOn(),
});
const services = createServices({ baseUrl, device, push, httpAdapter });

export const PreviewApp = () => (
  <>
    <App device={device} services={services} />
    <LocalNotice gateway={push} />
  </>
);
