import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppSelector } from '../../../redux/hooks';
import { selectNotices } from '../../../redux/session/selectors';
import { OverrideCard } from './OverrideCard';

/** Overrides of the user's locks, which stay on screen until the user acknowledges them. */
export function AttentionSection(): ReactElement | null {
  const { t } = useTranslation();
  const notices = useAppSelector(selectNotices);

  if (notices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('home.alerts.heading')} />
      {notices.map(notice => (
        <OverrideCard key={notice.id} notice={notice} />
      ))}
    </>
  );
}
