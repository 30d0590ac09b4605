import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { BadgeGroup } from '../../../components/BadgeGroup';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useNow } from '../../../hooks/useNow';
import { formatScope } from '../../../i18n/apiKeyText';
import { formatAge } from '../../../i18n/format';
import type { ApiKey } from '../../../services/api';

interface ApiKeyRowProps {
  apiKey: ApiKey;
  onPress: () => void;
}

export function ApiKeyRow({ apiKey, onPress }: ApiKeyRowProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const tone = apiKey.revoked ? 'neutral' : 'primary';

  return (
    <ListRow
      title={apiKey.name}
      subtitle={
        apiKey.lastUsedAt
          ? t('integrations.lastUsed', {
              age: formatAge(apiKey.lastUsedAt, now),
            })
          : t('integrations.neverUsed')
      }
      leading={
        <IconCircle
          icon={apiKey.revoked ? 'ban-outline' : 'key-outline'}
          tone={tone}
        />
      }
      onPress={onPress}
    >
      <BadgeGroup>
        {apiKey.scopes.map(scope => (
          <Badge key={scope} label={formatScope(scope)} tone={tone} />
        ))}
      </BadgeGroup>
    </ListRow>
  );
}
