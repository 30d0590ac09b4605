import { useState, type ReactElement } from 'react';

import type { CreatedApiKey } from '../../services/api';
import { ApiKeyForm } from './components/ApiKeyForm';
import { CreatedKey } from './components/CreatedKey';

export function ApiKeyFormScreen(): ReactElement {
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();
  return createdKey ? (
    <CreatedKey apiKey={createdKey} />
  ) : (
    <ApiKeyForm onCreated={setCreatedKey} />
  );
}
