import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SELFIE_RETENTION_DAYS } from '../../../../common/schemas/connections';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { useAction } from '../../../components/useAction';
import { sendSelfie } from '../store/gateActions';
import { GateLayout, PictureFrame, StageCaption } from './GateLayout';
import { SelfieImage } from './SelfieImage';

export const SelfiePreview = ({ connection, selfie, onRetake }) => {
  const { t } = useTranslation();
  const [error, setError] = useState(null);
  const [handleSend, isSending] = useAction(() => {
    setError(null);
    return sendSelfie(connection.id, selfie).catch(setError);
  });
  return (
    <GateLayout
      connection={connection}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            icon={error ? 'refresh' : 'paper-plane'}
            label={t(error ? 'gate.preview.retry' : 'gate.preview.send')}
            requiresConnection
            isLoading={isSending}
            onPress={handleSend}
          />
          <Button
            variant="outline"
            label={t('gate.preview.retake')}
            disabled={isSending}
            onPress={onRetake}
          />
        </>
      }
    >
      <PictureFrame
        badge={
          <Badge
            tone="overlay"
            icon="lock-closed"
            label={t('gate.preview.badge')}
          />
        }
      >
        <SelfieImage uri={selfie.photo.uri} label={t('gate.preview.image')} />
      </PictureFrame>
      <StageCaption
        title={t('gate.preview.title')}
        message={t('gate.preview.message', { days: SELFIE_RETENTION_DAYS })}
      />
    </GateLayout>
  );
};
