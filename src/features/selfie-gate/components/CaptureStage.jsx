import { useCapturedSelfie } from '../store/useCapturedSelfie';
import { SelfieCamera } from './SelfieCamera';
import { SelfiePreview } from './SelfiePreview';

export const CaptureStage = ({ connection }) => {
  const { selfie, captureSelfie, discardSelfie } = useCapturedSelfie();
  return selfie ? (
    <SelfiePreview
      connection={connection}
      selfie={selfie}
      onRetake={discardSelfie}
    />
  ) : (
    <SelfieCamera connection={connection} onCapture={captureSelfie} />
  );
};
