import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { OptionSheet } from '../../../components/OptionSheet';
import { RowGroup } from '../../../components/RowGroup';
import { formatDate, joinDetails } from '../../../i18n/format';
import type { TreeVersionSummary } from '../../../services/api';

interface VersionSectionProps {
  /** Newest first. */
  versions: readonly TreeVersionSummary[];
  treeId: string;
  onSelect: (treeId: string) => void;
}

/** Describes the displayed version, and opens the list of versions. */
export function VersionSection({
  versions,
  treeId,
  onSelect,
}: VersionSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = versions.map(summary => ({
    value: summary.id,
    label: t('catalogue.equipment.tree.summary', {
      version: summary.version,
      count: summary.stepCount,
    }),
    description: joinDetails(
      formatDate(summary.publishedAt),
      summary.publishedByName,
    ),
    leading:
      summary.status === 'published' ? (
        <IconCircle icon="git-network-outline" />
      ) : (
        <IconCircle icon="time-outline" tone="neutral" />
      ),
  }));
  const [newest] = options;
  const selected = options.find(option => option.value === treeId);

  if (!newest || !selected) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          title={selected.label}
          subtitle={selected.description}
          leading={selected.leading}
          onPress={options.length > 1 ? () => setIsPickerOpen(true) : undefined}
        />
      </RowGroup>
      {selected !== newest && (
        <Notice
          tone="warning"
          title={t('tree.viewer.retired.title')}
          message={t('tree.viewer.retired.message')}
          action={{
            label: t('tree.viewer.retired.action'),
            onPress: () => onSelect(newest.value),
          }}
        />
      )}
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('tree.viewer.versions')}
        options={options}
        selectedValues={[treeId]}
        onSelect={selectedTreeId => {
          setIsPickerOpen(false);
          onSelect(selectedTreeId);
        }}
      />
    </>
  );
}
