import { StyleSheet } from 'react-native';
import { CardSeparator, PagedList } from '../../../components/PagedList';
import { SPACE } from '../../../constants/theme';
import { StaysLink } from '../../stays/components/StaysLink';
import { DealCard } from './DealCard';

const renderDeal = ({ item, index }) => <DealCard deal={item} index={index} />;

/** Lists the deals that pass `matchesDeal`. `resource` comes from `useDeals`; `city` prefills the Stays form. */
export const DealList = ({ resource, matchesDeal, city, emptyState }) => (
  <PagedList
    resource={{
      ...resource,
      data: resource.data && { items: resource.data.deals.filter(matchesDeal) },
    }}
    renderItem={renderDeal}
    emptyState={emptyState}
    ItemSeparatorComponent={CardSeparator}
    ListFooterComponent={<StaysLink city={city} style={styles.staysLink} />}
  />
);

const styles = StyleSheet.create({ staysLink: { marginTop: SPACE.lg } });
