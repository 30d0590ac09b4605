import { i18n } from '../../i18n';
import { formatScope } from '../../i18n/apiKeyText';
import type { audit } from '../../i18n/en/audit';
import { formatDate, joinDetails } from '../../i18n/format';
import { formatEnergyTypes, formatPermissions } from '../../i18n/peopleText';
import type {
  ApiKeyScope,
  AuditEntry,
  AuditField,
  AuditValueType,
  EnergyType,
  Permission,
  TestKind,
  TreeStatus,
} from '../../services/api';

/** Recognises the entries that "<entity> changed" would describe poorly. */
function findEvent({
  action,
  entityType,
  changes,
}: AuditEntry): keyof typeof audit.events | undefined {
  function findNewValues(field: AuditField): string[] | undefined {
    return changes.find(change => change.field === field)?.newValues;
  }

  if (entityType === 'access_code') {
    return 'codeIssued';
  }
  if (entityType === 'password') {
    return 'passwordSet';
  }
  if (findNewValues('treeStatus')?.includes('published')) {
    return 'treePublished';
  }
  if (findNewValues('revoked')?.includes('true')) {
    return 'keyRevoked';
  }
  const activeValues = findNewValues('active');
  if (action === 'updated' && activeValues) {
    return activeValues.includes('true') ? 'accountEnabled' : 'accountDisabled';
  }
  const tagValues = findNewValues('tag');
  if (action === 'updated' && tagValues) {
    return tagValues.length > 0 ? 'tagInstalled' : 'tagRemoved';
  }
  return undefined;
}

/** "Test point changed" */
export function describeEntry(entry: AuditEntry): string {
  const event = findEvent(entry);
  return event
    ? i18n.t(`audit.events.${event}`)
    : i18n.t(`audit.actions.${entry.action}`, {
        entity: i18n.t(`audit.entities.${entry.entityType}`),
      });
}

/** "TP-101 · Q-101" */
export function formatSubject(entry: AuditEntry): string {
  return joinDetails(entry.label, entry.parentLabel);
}

export function formatAuthor(entry: AuditEntry): string {
  return entry.userName ?? i18n.t('audit.serverAuthor');
}

/** The API guarantees that `values` are members of the enum that `valueType` names. */
export function formatValues(
  valueType: AuditValueType,
  values: string[],
): string {
  const [value] = values;
  if (value === undefined) {
    return i18n.t('audit.noValue');
  }
  switch (valueType) {
    case 'boolean':
      return i18n.t(value === 'true' ? 'audit.yes' : 'audit.no');
    case 'date':
      return formatDate(value);
    case 'permission':
      return formatPermissions(values as Permission[]);
    case 'energy_type':
      return formatEnergyTypes(values as EnergyType[]);
    case 'api_key_scope':
      return (values as ApiKeyScope[]).map(formatScope).join(', ');
    case 'test_kind':
      return i18n.t(`audit.testKinds.${value as TestKind}`);
    case 'tree_status':
      return i18n.t(`audit.treeStatuses.${value as TreeStatus}`);
    case 'image':
      return i18n.t('audit.attached');
    case 'text':
      return values.join('\n');
  }
}
