import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import type { IssuerTask } from '../../../domain/tasks';

const icons: Record<IssuerTask['type'], ComponentProps<typeof IconCircle>> = {
  resolveStop: { icon: 'hand-left', tone: 'danger' },
  reviewFailure: { icon: 'warning', tone: 'danger' },
  start: { icon: 'play', tone: 'primary' },
  extend: { icon: 'time', tone: 'warning' },
  release: { icon: 'document-text', tone: 'neutral' },
};

export function IssuerTaskRow({ task }: { task: IssuerTask }): ReactElement {
  const { type, permit } = task;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`home.tasks.${type}`, { name: permit.equipmentCode })}
      subtitle={permit.title}
      leading={<IconCircle {...icons[type]} size={36} />}
      onPress={() =>
        navigation.navigate('PermitDetail', { permitId: permit.id })
      }
    />
  );
}
