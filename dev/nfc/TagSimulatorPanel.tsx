import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import type { NfcAvailability } from '../../src/device/TagIO';
import { parseTagContent } from '../../src/domain/tagRecord';
import type { ApiClient } from '../../src/services/ApiClient';
import { InstalledTagList } from './InstalledTagList';
import type { SimulatedTagIO } from './SimulatedTagIO';
import {
  buildSampleTag,
  type SampleTagKind,
  type SimulatedTag,
} from './simulatedTags';
import { useInstalledTags, type TaggedPoint } from './useInstalledTags';

/** Long enough to see each step of a write. */
const TRANSFER_DURATION_MS = 450;
const MAX_RECENT_TAGS = 4;

const SAMPLE_TAG_LABELS: Record<SampleTagKind, string> = {
  blank: 'Blank',
  unformatted: 'Unformatted',
  foreign: 'Foreign data',
  malformed: 'Malformed',
  unregistered: 'Unregistered',
  read_only: 'Read-only',
  too_small: 'Too small',
  random_uid: 'Random UID',
  not_ndef: 'Not NDEF',
  removed_during_write: 'Lost in write',
  mismatch: 'Mismatch',
  unprotectable: 'Can’t protect',
};

interface TagSimulatorPanelProps {
  tagIO: SimulatedTagIO;
  apiClient: ApiClient;
}

function describeContent(tag: SimulatedTag, points: TaggedPoint[]): string {
  const content = parseTagContent(tag.records);
  return content.kind === 'point'
    ? (points.find(point => point.id === content.pointId)?.code ??
        'not installed')
    : content.kind;
}

export function TagSimulatorPanel({
  tagIO,
  apiClient,
}: TagSimulatorPanelProps): ReactElement {
  const { availability, isListening, tappedTags } = useSyncExternalStore(
    tagIO.addStateListener,
    tagIO.getState,
  );
  const points = useInstalledTags(apiClient);

  useEffect(() => {
    tagIO.waitForTransfer = () =>
      new Promise(resolve => setTimeout(resolve, TRANSFER_DURATION_MS));
  }, [tagIO]);

  return (
    <section>
      <h2>NFC tags</h2>
      <p role="status">
        {isListening
          ? 'The phone is waiting: click a tag to tap it.'
          : 'Not scanning: a tap only opens the tag’s point.'}
      </p>
      <div
        className="button-grid"
        style={{ gridTemplateColumns: 'repeat(3, 1fr)' }}
      >
        <select
          aria-label="NFC availability"
          value={availability}
          onChange={event =>
            tagIO.setAvailability(event.target.value as NfcAvailability)
          }
        >
          <option value="enabled">NFC on</option>
          <option value="disabled">NFC off</option>
          <option value="unsupported">No NFC</option>
        </select>
        <button
          disabled={!isListening}
          onClick={() => tagIO.failSession('timeout')}
        >
          Time out
        </button>
        <button
          disabled={!isListening}
          onClick={() => tagIO.failSession('system_busy')}
        >
          Reader busy
        </button>
      </div>

      <InstalledTagList tagIO={tagIO} points={points} />

      <h3>New tags</h3>
      <div
        className="button-grid"
        style={{ gridTemplateColumns: 'repeat(3, 1fr)' }}
      >
        {Object.entries(SAMPLE_TAG_LABELS).map(([kind, label]) => (
          <button
            key={kind}
            onClick={() => tagIO.tapTag(buildSampleTag(kind as SampleTagKind))}
          >
            {label}
          </button>
        ))}
      </div>

      {tappedTags.length > 0 && <h3>Tap again</h3>}
      <div className="button-grid">
        {tappedTags.slice(0, MAX_RECENT_TAGS).map((tag, index) => (
          <button key={tag.uid} onClick={() => tagIO.tapTag(tag)}>
            {index === 0 ? 'Last tag' : `Tag …${tag.uid.slice(-4)}`}
            <small>{describeContent(tag, points)}</small>
          </button>
        ))}
      </div>
    </section>
  );
}
