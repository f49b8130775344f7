import { CaptureStage } from '../components/CaptureStage';
import { ReviewStage } from '../components/ReviewStage';
import { WaitingStage } from '../components/WaitingStage';

const COMPONENTS_BY_STAGE = {
  capture: CaptureStage,
  awaitingSelfie: WaitingStage,
  review: ReviewStage,
  awaitingConfirmation: WaitingStage,
};

export const SelfieGate = ({ connection }) => {
  const Stage = COMPONENTS_BY_STAGE[connection.gate.stage];
  return <Stage connection={connection} />;
};
