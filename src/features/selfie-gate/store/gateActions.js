import { getApi, getServices } from '../../../services/runtime';
import {
  buildConnectionPath,
  storeConnection,
  useConnection,
} from '../../connections/store/useConnection';

const advanceGate = async (connectionId, stepPath, body) => {
  try {
    const { connection } = await getApi().put(
      `${buildConnectionPath(connectionId)}/${stepPath}`,
      body,
    );
    await storeConnection(connection);
  } catch (error) {
    // The gate may have moved on or closed without this phone receiving the event.
    useConnection.refresh(connectionId);
    throw error;
  }
};

export const sendSelfie = async (connectionId, { photo, imageId }) => {
  await getServices().media.uploadImage(photo, { kind: 'selfie', id: imageId });
  await advanceGate(connectionId, 'selfie', { imageId });
};

export const confirmSelfie = connectionId =>
  advanceGate(connectionId, 'confirmation');
