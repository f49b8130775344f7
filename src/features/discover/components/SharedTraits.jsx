import { t } from 'i18next';
import { listSharedTraits } from '../../../../common/quiz';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../services/session';

const describeSharedTraits = (viewerScores, memberScores) => {
  if (!memberScores) return t('discover.inCommon.memberHasNoResult');
  if (!viewerScores) return t('discover.inCommon.viewerHasNoResult');
  const [first, second] = listSharedTraits(viewerScores, memberScores).map(
    ({ axis, level }) => t(`discover.traits.${axis}.${level}`),
  );
  if (!first) return t('discover.inCommon.none');
  return second
    ? t('discover.inCommon.two', { first, second })
    : t('discover.inCommon.one', { first });
};

/** One line on what the viewer has in common with the member who has `axisScores`. */
export const SharedTraits = ({ axisScores }) => {
  const viewerScores = useAccount()?.profile.axisScores;
  return (
    <Text variant="caption" color="muted">
      {describeSharedTraits(viewerScores, axisScores)}
    </Text>
  );
};
