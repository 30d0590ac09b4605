import { useState, type ReactElement } from 'react';
import { matchesQuery } from '../../src/domain/search';
import { toPointReference } from '../../src/domain/tagRecord';
import type { SimulatedTagIO } from './SimulatedTagIO';
import { buildPointTag } from './simulatedTags';
import type { TaggedPoint } from './useInstalledTags';

const MAX_LISTED_TAGS = 60;

interface InstalledTagListProps {
  tagIO: SimulatedTagIO;
  points: TaggedPoint[];
}

function getPointName(point: TaggedPoint): string {
  return 'device' in point ? point.name || point.device : 'Test point';
}

export function InstalledTagList({
  tagIO,
  points,
}: InstalledTagListProps): ReactElement {
  const [query, setQuery] = useState('');
  const [isCopy, setIsCopy] = useState(false);
  const matches = points.filter(point =>
    matchesQuery(query, [point.code, getPointName(point)]),
  );

  function tapPointTag(point: TaggedPoint): void {
    const uid = isCopy ? undefined : point.tagUid;
    // A tag that was tapped before keeps its state, such as write protection.
    const tappedTag = tagIO.getState().tappedTags.find(tag => tag.uid === uid);
    tagIO.tapTag(tappedTag ?? buildPointTag(toPointReference(point), uid));
  }

  return (
    <>
      <h3>Installed tags</h3>
      <div className="button-grid">
        <input
          type="search"
          aria-label="Search installed tags"
          placeholder="Search by code"
          style={{ minWidth: 0 }}
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
        <label>
          <input
            type="checkbox"
            checked={isCopy}
            onChange={event => setIsCopy(event.target.checked)}
          />
          Tap a copy instead
        </label>
      </div>
      {matches.length === 0 && (
        <p>
          {points.length === 0
            ? 'Sign in to list the plant’s tags.'
            : 'No tag matches.'}
        </p>
      )}
      <div
        className="button-grid"
        style={{ height: 200, alignContent: 'start', overflowY: 'auto' }}
      >
        {matches.slice(0, MAX_LISTED_TAGS).map(point => (
          <button key={point.id} onClick={() => tapPointTag(point)}>
            {point.code}
            <small>{getPointName(point)}</small>
          </button>
        ))}
      </div>
    </>
  );
}
