import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { BadgeGroup } from '../../../components/BadgeGroup';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { sortPermissions } from '../../../domain/permissions';
import { joinDetails } from '../../../i18n/format';
import { formatPermissions } from '../../../i18n/peopleText';
import type { Permission, Profile } from '../../../services/api';
import { styles } from '../styles';

const permissionIcons: Record<Permission, IconName> = {
  view: 'eye',
  lock: 'lock-closed',
  test: 'speedometer',
  issue_permit: 'document-text',
  manage_catalogue: 'business',
  manage_users: 'people',
};

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userCountText = t('profiles.userCount', { count: profile.userCount });

  return (
    <PressableScale
      label={joinDetails(
        profile.name,
        userCountText,
        formatPermissions(profile.permissions),
      )}
      onPress={() => navigation.navigate('ProfileForm', { profile })}
    >
      <Card>
        <View style={styles.heading}>
          <View style={styles.summary}>
            <Text variant="section" style={styles.name}>
              {profile.name}
            </Text>
            <Text variant="detail" color="textSecondary">
              {userCountText}
            </Text>
          </View>
          <Icon name="chevron-forward" color="textSecondary" />
        </View>
        <BadgeGroup>
          {sortPermissions(profile.permissions).map(permission => (
            <Badge
              key={permission}
              tone="primary"
              icon={permissionIcons[permission]}
              label={t(`profiles.permissions.${permission}.label`)}
            />
          ))}
        </BadgeGroup>
      </Card>
    </PressableScale>
  );
}
