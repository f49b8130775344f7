import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import {
  acceptRequest,
  confirmWithdrawal,
  openConversation,
  sendRequest,
} from '../store/connectionActions';

const PROPS_BY_STEP = {
  connect: { requiresConnection: true },
  accept: { requiresConnection: true },
  requested: { requiresConnection: true, variant: 'soft' },
  selfiePending: { variant: 'soft' },
  verified: { variant: 'soft' },
};

const getStep = connection => {
  if (!connection) return 'connect';
  if (connection.state !== 'pending') return connection.state;
  return connection.isRequester ? 'requested' : 'accept';
};

const StepButton = ({ member, kind, initialConnection, ...buttonProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Holds the result of an action until the parent's data has reloaded.
  const [connection, setConnection] = useState(initialConnection);
  const step = getStep(connection);

  const showResult = result => {
    setConnection(result);
    if (result.state === 'pending')
      showToast(t('connections.requestSent', { name: member.displayName }));
    else openConversation(navigation, result);
  };

  const [runStep, isPending] = useAction(async () => {
    if (step === 'connect') {
      showResult(await sendRequest({ memberId: member.id, kind }));
    } else if (step === 'accept') {
      showResult(await acceptRequest(connection));
    } else if (step === 'requested') {
      if (await confirmWithdrawal({ id: connection.id, member }))
        setConnection(null);
    } else {
      navigation.navigate('Conversation', { connectionId: connection.id });
    }
  });

  if (step === 'connect' && !kind) return null;
  return (
    <Button
      isCompact
      label={t(`connections.steps.${step}`)}
      isLoading={isPending}
      onPress={runStep}
      {...PROPS_BY_STEP[step]}
      {...buttonProps}
    />
  );
};

/** The next step with `member`. Renders nothing without a `connection` or the `kind` of a current match. */
export const ConnectButton = ({ member, connection, ...props }) => (
  <StepButton
    key={`${member.id}:${connection?.id}:${getStep(connection)}`}
    member={member}
    initialConnection={connection}
    {...props}
  />
);
