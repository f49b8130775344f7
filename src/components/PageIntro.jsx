import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

/** The icon, large title and explanation that open a single-task screen. */
export const PageIntro = ({ icon, title, message }) => (
  <Column gap="gutter">
    <IconTile icon={icon} size={72} />
    <Column gap="sm">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message && (
        <Text variant="lead" color="muted">
          {message}
        </Text>
      )}
    </Column>
  </Column>
);
