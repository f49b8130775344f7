import { App } from '../../App';
import { device } from '../../src/native';
import { createServices } from '../../src/services/createServices';
import { createAppPushGateway } from '../push/appGateway';
import { LocalNotice } from '../push/LocalNotice';

// The default address of `npm run dev`. Android reaches it after `adb reverse tcp:3000 tcp:3000`.
const baseUrl = 'http://127.0.0.1:3000';
const push = createAppPushGateway({ baseUrl });
const services = createServices({ baseUrl, device, push });

export const DebugApp = () => (
  <>
    <App device={device} services={services} />
    <LocalNotice gateway={push} />
  </>
);
