import { t } from 'i18next';

export const formatTargetName = ({ profile, isDeleted }) =>
  profile?.displayName ??
  t(isDeleted ? 'moderation.deletedAccount' : 'moderation.newAccount');
