import { t } from 'i18next';

/** The rule behind a warning or a suspension, followed by the editor's message if there is one. */
export const formatNotice = ({ reason, message }) => {
  const rule = t(`reportReasons.${reason}.rule`);
  return message ? t('warning.ruleAndMessage', { rule, message }) : rule;
};
