import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CityCover } from '../../../components/CityCover';
import {
  CoverHeader,
  useHeaderCollapse,
} from '../../../components/CoverHeader';
import { CoverSheet } from '../../../components/CoverSheet';
import { Column, Row } from '../../../components/Layout';
import { OfflineBanner } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { formatCity, joinDetails } from '../../../i18n/formatText';
import { ProfileCounts } from './ProfileCounts';
import { AVATAR_SIZE, ProfilePhoto } from './ProfilePhoto';

const COVER_HEIGHT = 176;
const COLLAPSE_OFFSET = 36;

/** Her home city's cover, photo, counts, name and bio, above `children`. `detail` follows the city. */
export const ProfileLayout = ({
  member,
  counts,
  detail,
  actions,
  isRoot,
  onRefresh,
  children,
}) => {
  const { top } = useSafeAreaInsets();
  const [isCollapsed, scrollProps] = useHeaderCollapse(COLLAPSE_OFFSET);
  return (
    <Screen>
      <CoverHeader
        title={member.displayName}
        actions={actions}
        isRoot={isRoot}
        isCollapsed={isCollapsed}
      />
      <ScrollContent
        gap={null}
        onRefresh={onRefresh}
        contentStyle={styles.content}
        {...scrollProps}
      >
        <CityCover
          city={member.homeCity}
          style={{ height: COVER_HEIGHT + Math.max(top, SPACE.lg) }}
        />
        <CoverSheet>
          <Column gap="sm">
            <Row align="flex-end">
              <ProfilePhoto member={member} style={styles.photo} />
              <ProfileCounts member={member} counts={counts} />
            </Row>
            <Column>
              <Text role="heading" variant="heading">
                {member.displayName}
              </Text>
              <Text variant="caption" color="muted">
                {joinDetails(formatCity(member.homeCity), detail)}
              </Text>
            </Column>
            {member.bio !== '' && <Text>{member.bio}</Text>}
          </Column>
          <OfflineBanner />
          {children}
        </CoverSheet>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: 0 },
  photo: { marginTop: -AVATAR_SIZE / 2 },
});
