import { useEffect } from 'react';
import { features } from '../features';
import { usePushGateway } from '../features/push/usePushGateway';
import { startOutbox } from '../services/outbox';

const mergeFeatureExports = key =>
  Object.assign({}, ...features.map(feature => feature[key]));

const outboxSenders = mergeFeatureExports('outboxSenders');
const pushTargets = mergeFeatureExports('pushTargets');
const effectComponents = features
  .map(feature => feature.MemberEffects)
  .filter(Boolean);

/** Runs the outbox, the push gateway and the features' effects while a member is signed in. */
export const MemberServices = () => {
  useEffect(() => startOutbox(outboxSenders), []);
  usePushGateway(pushTargets);
  return effectComponents.map((Effects, index) => <Effects key={index} />);
};
