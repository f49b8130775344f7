import Clipboard from '@react-native-clipboard/clipboard';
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
import { storage } from './storage';
import { viewCapture } from './viewCapture';

const clipboard = { copyText: async text => Clipboard.setString(text) };

/** The phone's implementation of the interface in docs/device.md. */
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
