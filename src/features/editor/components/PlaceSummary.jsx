import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/formatText';
import { CATEGORY_APPEARANCE } from '../../guides/appearance';

/** A place's icon, names, category and address, above `children`. */
export const PlaceSummary = ({ place, children }) => {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start">
      <IconTile {...CATEGORY_APPEARANCE[place.category]} size={48} />
      <Column fill>
        <Text variant="subheading">{place.name}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(
            place.localName,
            t(`categories.${place.category}.name`),
            place.address,
          )}
        </Text>
        {children}
      </Column>
    </Row>
  );
};
