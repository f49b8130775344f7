import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs';
import { Row } from '../../../components/Layout';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import { decideReport } from '../store/useReports';

const BUTTON_VARIANTS = {
  dismiss: 'outline',
  warn: 'outline',
  suspend: 'danger',
};

export const DecisionButtons = ({ report }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: reportId, reason, target } = report;

  const [confirmDismissal, isDismissing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('moderation.dismiss.title'),
      message: t('moderation.dismiss.effect'),
      confirmLabel: t('moderation.dismiss.action'),
      isDestructive: false,
    });
    if (!isConfirmed) return;
    await decideReport(reportId, { action: 'dismiss' });
    showToast(t('moderation.dismiss.done'));
    navigation.popTo('ReportQueue');
  });

  const startDecision = action =>
    action === 'dismiss'
      ? confirmDismissal()
      : navigation.navigate('ReportDecision', {
          reportId,
          action,
          reason,
          target,
        });

  return (
    <Row wrap>
      {report.availableActions.map(action => (
        <Button
          key={action}
          variant={BUTTON_VARIANTS[action]}
          isCompact
          label={t(`moderation.${action}.action`)}
          isLoading={action === 'dismiss' && isDismissing}
          requiresConnection
          onPress={() => startDecision(action)}
          style={styles.button}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
