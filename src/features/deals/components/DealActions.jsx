import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getUrlHost } from '../../../../common/schemas/deals';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { useAction } from '../../../components/useAction';
import { createStyles, RADIUS, SIZE, SPACE } from '../../../constants/theme';
import { getDevice } from '../../../services/runtime';
import { redeemDeal } from '../store/useDeals';

const RevealButton = ({ deal }) => {
  const { t } = useTranslation();
  const [revealDeal, isRevealing] = useAction(async () => {
    const { code, url } = await redeemDeal(deal.id);
    if (code)
      AccessibilityInfo.announceForAccessibility(t('deals.revealed', { code }));
    else await getDevice().links.openUrl(url);
  });
  return (
    <Button
      label={t(deal.hasCode ? 'deals.revealCode' : 'deals.openLink')}
      icon={deal.hasCode ? undefined : 'open-outline'}
      accessibilityHint={deal.title}
      isCompact
      isLoading={isRevealing}
      requiresConnection
      onPress={revealDeal}
    />
  );
};

const CodeButton = ({ code }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [copyCode] = useAction(async () => {
    await getDevice().clipboard.copyText(code);
    showToast(t('deals.copied'));
  });
  return (
    <Touchable
      aria-label={t('deals.copyLabel', { code })}
      onPress={copyCode}
      style={styles.codeButton}
    >
      <Text variant="subheading" style={styles.code}>
        {code}
      </Text>
      <Icon name="copy-outline" size={18} />
      <Text variant="label" color="primary">
        {t('deals.copy')}
      </Text>
    </Touchable>
  );
};

const LinkButton = ({ url }) => {
  const { t } = useTranslation();
  const [openLink] = useAction(() => getDevice().links.openUrl(url));
  return (
    <Button
      variant="outline"
      icon="open-outline"
      label={t('deals.bookAt', { host: getUrlHost(url) })}
      isCompact
      onPress={openLink}
    />
  );
};

export const DealActions = ({ deal }) => {
  if (!deal.redemption) return <RevealButton deal={deal} />;
  const { code, url } = deal.redemption;
  return (
    <>
      {code !== null && <CodeButton code={code} />}
      {url !== null && <LinkButton url={url} />}
    </>
  );
};

const useStyles = createStyles(colors => ({
  codeButton: {
    minHeight: SIZE.iconButton,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.primaryTint,
  },
  code: { flex: 1, minWidth: 0, letterSpacing: 1.5 },
}));
