import { act, waitFor } from '@testing-library/react-native';
import type { SimulatedTagIO } from '../../dev/nfc/SimulatedTagIO';
import type { SimulatedTag } from '../../dev/nfc/simulatedTags';
import type { TagErrorCode } from '../../src/device/TagError';

export async function waitForSession(tagIO: SimulatedTagIO): Promise<void> {
  await waitFor(() => expect(tagIO.getState().isListening).toBe(true));
}

export async function tapTag(
  tagIO: SimulatedTagIO,
  tag: SimulatedTag,
): Promise<void> {
  await waitForSession(tagIO);
  await act(async () => tagIO.tapTag(tag));
}

export async function failSession(
  tagIO: SimulatedTagIO,
  code: TagErrorCode,
): Promise<void> {
  await waitForSession(tagIO);
  await act(async () => tagIO.failSession(code));
}
