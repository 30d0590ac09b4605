import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  describeCoverageGaps,
  describeLockEligibility,
} from '../i18n/crewText';
import { selectAllPeople } from '../redux/catalogue/selectors';
import { useAppSelector } from '../redux/hooks';
import {
  useListEligibilityQuery,
  type EnergyType,
  type Person,
} from '../services/api';
import { getErrorMessage } from '../services/errorMessages';
import { sizes } from '../theme/tokens';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Field } from './form/Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { OptionSheet, type Option } from './OptionSheet';
import { PressableScale } from './PressableScale';
import { RowGroup } from './RowGroup';

interface CrewPickerProps {
  userIds: string[];
  onChange: (userIds: string[]) => void;
  /** Undefined until the equipment is chosen. Eligibility depends on the site's date. */
  siteId?: string;
  /** The distinct energy types of the permit's points. */
  energyTypes: EnergyType[];
  errorMessage?: string;
}

/** Selects a permit's assignees, and shows which of its energy types they cover. */
export function CrewPicker({
  userIds,
  onChange,
  siteId,
  energyTypes,
  errorMessage,
}: CrewPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const people = useAppSelector(selectAllPeople);
  const { currentData, error, refetch } = useListEligibilityQuery(
    siteId ? { siteId } : skipToken,
  );
  const eligibilityByUserId = useMemo(
    () => new Map(currentData?.items.map(item => [item.userId, item])),
    [currentData],
  );

  const crew = people.filter(person => userIds.includes(person.id));
  const coverageGaps =
    currentData && crew.length > 0
      ? describeCoverageGaps(
          crew.flatMap(person => eligibilityByUserId.get(person.id) ?? []),
          energyTypes,
        )
      : undefined;

  function describePerson(person: Person): string | undefined {
    if (!person.active) {
      return t('permitDetail.people.disabled');
    }
    const eligibility = eligibilityByUserId.get(person.id);
    return eligibility && describeLockEligibility(eligibility, energyTypes);
  }

  function countLockableTypes(person: Person): number {
    const eligibility = eligibilityByUserId.get(person.id);
    return energyTypes.filter(type =>
      eligibility?.lockableEnergyTypes.includes(type),
    ).length;
  }

  function listOptions(): Option[] {
    return people
      .filter(person => person.active)
      .sort(
        (left, right) => countLockableTypes(right) - countLockableTypes(left),
      )
      .map(person => ({
        value: person.id,
        label: person.name,
        description: describePerson(person),
        leading: <Avatar name={person.name} size={40} />,
      }));
  }

  function toggleUser(userId: string): void {
    onChange(
      userIds.includes(userId)
        ? userIds.filter(id => id !== userId)
        : [...userIds, userId],
    );
  }

  return (
    <Field
      label={t('permits.crew.title')}
      hint={crew.length === 0 ? t('permits.crew.empty') : undefined}
      errorMessage={errorMessage}
    >
      {crew.length > 0 && (
        <RowGroup>
          {crew.map(person => (
            <ListRow
              key={person.id}
              title={person.name}
              subtitle={describePerson(person)}
              leading={<Avatar name={person.name} size={40} />}
              trailing={
                <PressableScale
                  label={t('permits.crew.remove', { name: person.name })}
                  onPress={() => toggleUser(person.id)}
                  style={styles.removeButton}
                >
                  <Icon name="close" size={22} color="textSecondary" />
                </PressableScale>
              }
            />
          ))}
        </RowGroup>
      )}
      {coverageGaps ? (
        <Notice
          tone="warning"
          title={t('permits.crew.uncoveredTitle')}
          message={coverageGaps}
        />
      ) : null}
      {error && (
        <Notice
          tone="warning"
          title={t('permits.crew.eligibilityUnknown')}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('permits.crew.add')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          isOpen
          onClose={() => setIsOpen(false)}
          title={t('permits.crew.add')}
          options={listOptions()}
          isMultiple
          selectedValues={userIds}
          onSelect={toggleUser}
          footer={
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          }
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
