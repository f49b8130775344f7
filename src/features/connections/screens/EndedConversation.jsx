import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useAction } from '../../../components/useAction';
import { confirmRemoval } from '../store/connectionActions';

export const EndedConversation = ({ connection }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const [removeConversation, isRemoving] = useAction(async () => {
    const isRemoved = await confirmRemoval(connection);
    if (isRemoved && navigation.isFocused()) navigation.goBack();
  });

  const openReport = () =>
    navigation.navigate('Report', {
      member: {
        id: connection.reportableMemberId,
        displayName: t('connections.ended.memberName'),
        photoUrl: null,
      },
      connectionId: connection.id,
      source: 'chat',
    });

  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <EmptyState
          icon="eye-off"
          title={t('connections.ended.title')}
          message={t('connections.ended.message')}
        >
          <Button
            variant="outline"
            label={t('connections.remove.button')}
            requiresConnection
            isLoading={isRemoving}
            onPress={removeConversation}
          />
          <Button
            variant="plain"
            icon="flag-outline"
            label={t('connections.ended.report')}
            requiresConnection
            disabled={!connection.reportableMemberId}
            onPress={openReport}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
};
