import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { phoneNumber } from '../phoneSwitches';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { Gradient } from './Gradient';
import { Image, imageCache } from './Image';
import { links } from './links';
import { location } from './location';
import { Map } from './Map';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { share } from './share';
import { viewCapture } from './viewCapture';

const clipboard = { copyText: text => navigator.clipboard.writeText(text) };

const { getItem, setItem, removeMany, getAllKeys } = createAsyncStorage(
  `wrenway-phone-${phoneNumber}`,
);
const storage = { getItem, setItem, removeMany, getAllKeys };

/** The browser's stand-ins for the phone. docs/device.md describes the interface. */
export const device = {
  camera,
  clipboard,
  DatePicker,
  files,
  Gradient,
  Image,
  imageCache,
  links,
  location,
  Map,
  network,
  photoPicker,
  share,
  storage,
  viewCapture,
};
