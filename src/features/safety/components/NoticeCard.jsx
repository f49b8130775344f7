import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatRelativeDay } from '../../../i18n/formatDates';
import { formatNotice } from '../formatNotice';

/** A warning or a suspension, as the member reads it. */
export const NoticeCard = ({ title, notice, children }) => (
  <Card tone="notice" gap="md">
    <Row gap="md">
      <Icon name="warning" color="notice" size={24} />
      <Column fill>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="notice">
          {formatRelativeDay(notice.createdAt)}
        </Text>
      </Column>
    </Row>
    <Text>{formatNotice(notice)}</Text>
    {children}
  </Card>
);
