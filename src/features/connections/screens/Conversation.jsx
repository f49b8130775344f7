import { ResourceStateScreen } from '../../../components/ResourceStateScreen';
import { Chat } from '../../chat/screens/Chat';
import { SelfieGate } from '../../selfie-gate/screens/SelfieGate';
import { useConnection } from '../store/useConnection';
import { EndedConversation } from './EndedConversation';
import { Request } from './Request';

const SCREENS_BY_STATE = {
  pending: Request,
  selfiePending: SelfieGate,
  verified: Chat,
  unavailable: EndedConversation,
};

export const Conversation = ({ route }) => {
  const resource = useConnection(route.params.connectionId);
  const connection = resource.data;
  if (!connection) return <ResourceStateScreen resource={resource} />;
  const StateScreen = SCREENS_BY_STATE[connection.state];
  return <StateScreen key={connection.id} connection={connection} />;
};
