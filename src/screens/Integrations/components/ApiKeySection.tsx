import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { BadgeGroup } from '../../../components/BadgeGroup';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useNow } from '../../../hooks/useNow';
import { formatScope } from '../../../i18n/apiKeyText';
import { formatAge } from '../../../i18n/format';
import type { ApiKey } from '../../../services/api';

interface ApiKeySectionProps {
  title: string;
  apiKeys: ApiKey[];
  onSelect: (apiKey: ApiKey) => void;
}

export function ApiKeySection({
  title,
  apiKeys,
  onSelect,
}: ApiKeySectionProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();

  function renderKey(apiKey: ApiKey): ReactElement {
    const tone = apiKey.revoked ? 'neutral' : 'primary';
    return (
      <ListRow
        key={apiKey.id}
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
        onPress={() => onSelect(apiKey)}
      >
        <BadgeGroup>
          {apiKey.scopes.map(scope => (
            <Badge key={scope} label={formatScope(scope)} tone={tone} />
          ))}
        </BadgeGroup>
      </ListRow>
    );
  }

  return apiKeys.length === 0 ? null : (
    <>
      <SectionHeader title={title} />
      <RowGroup>{apiKeys.map(renderKey)}</RowGroup>
    </>
  );
}
