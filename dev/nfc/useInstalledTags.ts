import { useEffect, useState } from 'react';
import type { CataloguePoint } from '../../src/domain/cataloguePoint';
import type { Changes } from '../../src/services/api';
import type { ApiClient } from '../../src/services/ApiClient';
import { API_PREFIX } from '../preview/apiProxy.mts';

const POLL_INTERVAL_MS = 2_000;

export type TaggedPoint = CataloguePoint & { tagUid: string };

/** Uses fetch, which the offline switch does not affect: tags exist without a network. */
async function fetchChanges(
  accessToken: string,
  cursor?: string,
): Promise<Changes | undefined> {
  const query = new URLSearchParams(cursor ? { since: cursor } : {});
  const response = await fetch(`${API_PREFIX}/sync?${query}`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  }).catch(() => undefined);
  return response?.ok ? response.json() : undefined;
}

/** Polls the server, as the signed-in user, for the points that have a tag. Sorted by code. */
export function useInstalledTags(apiClient: ApiClient): TaggedPoint[] {
  const [taggedPoints, setTaggedPoints] = useState<TaggedPoint[]>([]);

  useEffect(() => {
    const pointsById = new Map<string, CataloguePoint>();
    let cursor: string | undefined;

    const interval = setInterval(async () => {
      const accessToken = apiClient.getSession()?.accessToken;
      const changes = accessToken && (await fetchChanges(accessToken, cursor));
      if (!changes || changes.cursor === cursor) {
        return;
      }
      cursor = changes.cursor;
      for (const point of [...changes.energyPoints, ...changes.testPoints]) {
        pointsById.set(point.id, point);
      }
      setTaggedPoints(
        [...pointsById.values()]
          .filter((point): point is TaggedPoint => point.tagUid !== undefined)
          .sort((left, right) => left.code.localeCompare(right.code)),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiClient]);

  return taggedPoints;
}
