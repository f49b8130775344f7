export const REASON_ICONS = {
  harassment: 'hand-left',
  fake: 'person-remove',
  notWoman: 'shield-half',
  other: 'ellipsis-horizontal-circle',
};
