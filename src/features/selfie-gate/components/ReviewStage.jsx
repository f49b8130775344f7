import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/ResourceState';
import { Text } from '../../../components/Text';
import { useAction } from '../../../components/useAction';
import { SPACE } from '../../../constants/theme';
import { formatError } from '../../../i18n/formatText';
import { confirmSelfie } from '../store/gateActions';
import { useOtherSelfie } from '../store/useOtherSelfie';
import { GateLayout, PictureFrame, StageCaption } from './GateLayout';
import { SelfieComparison } from './SelfieComparison';

const LoadError = ({ error, onRetry }) => {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.error}>
      <Icon name="cloud-offline-outline" size={40} />
      <Text role="alert" align="center">
        {formatError(error)}
      </Text>
      <Button
        variant="outline"
        isCompact
        label={t('common.tryAgain')}
        requiresConnection
        onPress={onRetry}
      />
    </Column>
  );
};

export const ReviewStage = ({ connection }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: connectionId, member } = connection;
  const name = member.displayName;
  const { selfie, error, loadSelfie } = useOtherSelfie(connectionId);
  const [handleConfirm, isConfirming] = useAction(() =>
    confirmSelfie(connectionId),
  );
  const openReport = () =>
    navigation.navigate('Report', { member, connectionId, source: 'selfie' });

  return (
    <GateLayout
      connection={connection}
      footer={
        <>
          <Button
            label={t('gate.review.confirm')}
            requiresConnection
            disabled={!selfie}
            isLoading={isConfirming}
            onPress={handleConfirm}
          />
          <Button
            variant="outline"
            label={t('gate.review.report')}
            requiresConnection
            disabled={isConfirming}
            onPress={openReport}
          />
        </>
      }
    >
      {!member.photoUrl && (
        <Notice message={t('gate.review.noPhoto', { name })} />
      )}
      {selfie ? (
        <SelfieComparison member={member} selfie={selfie} />
      ) : (
        <PictureFrame>
          {error ? (
            <LoadError error={error} onRetry={loadSelfie} />
          ) : (
            <Spinner />
          )}
        </PictureFrame>
      )}
      <StageCaption
        title={t('gate.review.title', { name })}
        message={t('gate.review.message')}
      />
    </GateLayout>
  );
};

const styles = StyleSheet.create({
  error: { padding: SPACE.xl, alignItems: 'center' },
});
