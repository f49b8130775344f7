import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAction } from '../../../components/useAction';
import { GateLayout } from './GateLayout';

/** `camera` is the result of `useCameraStatus`, with the status denied or failed. */
export const CameraProblem = ({ connection, camera }) => {
  const { t } = useTranslation();
  const [openSettings] = useAction(camera.openSettings);
  const [startCamera, isStarting] = useAction(camera.startCamera);
  const isDenied = camera.status === 'denied';
  return (
    <GateLayout
      connection={connection}
      footer={
        <>
          {isDenied && (
            <Button label={t('common.openSettings')} onPress={openSettings} />
          )}
          <Button
            variant={isDenied ? 'plain' : 'primary'}
            label={t('common.tryAgain')}
            isLoading={isStarting}
            onPress={startCamera}
          />
        </>
      }
    >
      <EmptyState
        icon="camera"
        title={t(`gate.${camera.status}.title`)}
        message={t(`gate.${camera.status}.message`)}
      />
    </GateLayout>
  );
};
