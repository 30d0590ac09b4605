import { i18n } from '.';
import type { ApiKeyScope } from '../services/api';

// i18next reads a colon in a key as its namespace separator.
const scopeKeys = { 'permits:read': 'read', 'permits:write': 'write' } as const;

export function formatScope(scope: ApiKeyScope): string {
  return i18n.t(`integrations.scopes.${scopeKeys[scope]}.label`);
}

export function describeScope(scope: ApiKeyScope): string {
  return i18n.t(`integrations.scopes.${scopeKeys[scope]}.description`);
}
