import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { formatPostcardOrigin } from '../formatPostcard';

/** Opens the author's profile. `trailing` is an optional button. */
export const AuthorRow = ({ postcard, trailing = null }) => {
  const navigation = useNavigation();
  const { author, isOwn } = postcard;
  return (
    <ListRow
      leading={<Avatar member={author} size={44} />}
      title={author.displayName}
      subtitle={formatPostcardOrigin(postcard)}
      trailing={trailing}
      onPress={() =>
        isOwn
          ? navigation.popTo('Tabs', { screen: 'Profile' })
          : navigation.navigate('Member', { memberId: author.id })
      }
    />
  );
};
