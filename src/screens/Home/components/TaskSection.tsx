import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Task } from '../../../domain/tasks';
import { IssuerTaskRow } from './IssuerTaskRow';
import { PointTaskRow } from './PointTaskRow';

const PAGE_SIZE = 5;

export function TaskSection({ tasks }: { tasks: Task[] }): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (tasks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('home.tasks.heading')} />
      <RowGroup>
        {tasks
          .slice(0, visibleCount)
          .map(task =>
            task.point ? (
              <PointTaskRow
                key={`${task.permit.id}/${task.point.pointId}`}
                task={task}
              />
            ) : (
              <IssuerTaskRow key={task.permit.id} task={task} />
            ),
          )}
      </RowGroup>
      {tasks.length > visibleCount && (
        <Button
          variant="text"
          label={t('home.tasks.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
