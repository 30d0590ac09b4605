import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AsyncContent } from '../../../components/AsyncContent';
import { GroupedRow } from '../../../components/GroupedRow';
import { List } from '../../../components/List';
import { PagingFooter } from '../../../components/PagingFooter';
import { SegmentedTabs } from '../../../components/SegmentedTabs';
import type { PermitEvent } from '../../../services/api';
import { usePermitHistory } from '../hooks/usePermitHistory';
import { listParticipants, type Participant } from '../participants';
import { groupPoints, type PointGroup } from '../pointGroups';
import { styles } from '../styles';
import type { PermitProps } from '../types';
import { AboutSection } from './AboutSection';
import { CurrentInstructions } from './CurrentInstructions';
import { EventRow } from './EventRow';
import { ParticipantRow } from './ParticipantRow';
import { PermitNotices } from './PermitNotices';
import { PointRow } from './PointRow';

const SECTION_NAMES = ['points', 'people', 'history'] as const;

type SectionName = (typeof SECTION_NAMES)[number];

type Row = { id: string } & (
  { group: PointGroup } | { participant: Participant } | { event: PermitEvent }
);

interface Section {
  rows: Row[];
  placeholder?: ReactElement;
  footer?: ReactElement;
  fetchNextPage?: () => unknown;
}

interface PermitSectionsProps extends PermitProps {
  pointsPlaceholder: ReactElement;
  refetch: () => unknown;
}

/** One virtualised list for all sections, so switching between them keeps the scroll position. */
export function PermitSections({
  pointsPlaceholder,
  refetch,
  ...permitProps
}: PermitSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { permit, points, isLive } = permitProps;
  const [sectionName, setSectionName] = useState<SectionName>('points');
  const history = usePermitHistory(permit, sectionName === 'history');

  function getSection(): Section {
    switch (sectionName) {
      case 'points':
        return {
          rows: groupPoints(permit, points).map(group => ({
            id: group.point.id,
            group,
          })),
          placeholder: pointsPlaceholder,
          footer: <AboutSection permit={permit} />,
        };
      case 'people':
        return {
          rows: listParticipants(permit, points).map(participant => ({
            id: participant.userId,
            participant,
          })),
        };
      case 'history':
        return {
          rows: history.items.map(event => ({ id: event.id, event })),
          placeholder: (
            <AsyncContent hasData={false} {...history.requestState} />
          ),
          footer: <PagingFooter {...history.requestState} />,
          fetchNextPage: history.fetchNextPage,
        };
    }
  }

  const { rows, placeholder, footer, fetchNextPage } = getSection();

  return (
    <List
      data={rows}
      keyExtractor={row => row.id}
      onRefresh={refetch}
      onEndReached={fetchNextPage}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <PermitNotices {...permitProps} />
          <SegmentedTabs
            label={t('permitDetail.sections.label')}
            options={SECTION_NAMES.map(value => ({
              value,
              label: t(`permitDetail.sections.${value}`),
            }))}
            value={sectionName}
            onChange={setSectionName}
          />
          {sectionName === 'points' && <CurrentInstructions permit={permit} />}
        </View>
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={rows.length > 0 ? footer : undefined}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          {'group' in item && (
            <PointRow permit={permit} group={item.group} isLive={isLive} />
          )}
          {'participant' in item && (
            <ParticipantRow permit={permit} participant={item.participant} />
          )}
          {'event' in item && <EventRow event={item.event} />}
        </GroupedRow>
      )}
    />
  );
}
