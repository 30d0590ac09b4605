import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import {
  selectConflicts,
  selectUnreadableFileNames,
} from '../../../redux/queue/selectors';
import { acknowledgeUnreadableFile } from '../../../redux/queue/thunks';
import { selectNotices } from '../../../redux/session/selectors';
import { AttentionCard } from './AttentionCard';
import { ConflictCard } from './ConflictCard';
import { OverrideCard } from './OverrideCard';

/** Events that stay on screen until the user acknowledges them. */
export function AttentionSection(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notices = useAppSelector(selectNotices);
  const conflicts = useAppSelector(selectConflicts);
  const unreadableFileNames = useAppSelector(selectUnreadableFileNames);

  if (notices.length + conflicts.length + unreadableFileNames.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('home.alerts.heading')} />
      {notices.map(notice => (
        <OverrideCard key={notice.id} notice={notice} />
      ))}
      {conflicts.map(entry => (
        <ConflictCard key={entry.action.actionId} entry={entry} />
      ))}
      {unreadableFileNames.map(fileName => (
        <AttentionCard
          key={fileName}
          icon="document"
          title={t('home.unreadable.title')}
          message={t('home.unreadable.message')}
          instruction={t('home.unreadable.instruction')}
          onAcknowledge={() => dispatch(acknowledgeUnreadableFile(fileName))}
        />
      ))}
    </>
  );
}
