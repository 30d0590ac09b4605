import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Changes } from '../src/services/api';
import { buildChanges } from './builders';
import type { FakeApiClient } from './FakeApiClient';
import { flushPromises } from './flushPromises';

/** Types into each field by label, and leaves the field. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    fireEvent(screen.getByLabelText(label), 'blur');
  }
  await act(flushPromises);
}

/** Another user has saved version 2: the next sync returns `changes`, and version 1 is refused. */
export function simulateRemoteEdit(
  apiClient: FakeApiClient,
  operationId: string,
  changes: Partial<Changes>,
) {
  const [[record]] = Object.values(changes);
  apiClient.respondWith('getChanges', buildChanges(changes));
  apiClient.setHandler(operationId, ({ body }) =>
    body.version === 2
      ? { data: { ...record, ...body, version: 3 } }
      : {
          error: {
            status: 409,
            code: 'version_conflict',
            reason: 'Someone else changed this.',
          },
        },
  );
}
