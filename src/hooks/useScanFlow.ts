import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../device/DependenciesContext';
import {
  isScanFailure,
  resolveScan,
  type ScanDestination,
  type ScanFailure,
  type ScanIntent,
} from '../domain/resolveScan';
import { resolveTag } from '../domain/resolveTag';
import type { ScannedTag } from '../domain/tagRecord';
import { loadCatalogueCache } from '../redux/cache/thunks';
import { createScanCache } from '../redux/catalogue/createScanCache';
import { selectIsCatalogueUnread } from '../redux/catalogue/selectors';
import { useAppStore } from '../redux/hooks';
import { syncNow } from '../redux/sync/thunks';
import { useTagScanner, type TagScanner } from './useTagScanner';

interface ScanFlowOptions {
  intent?: ScanIntent;
  isEnabled: boolean;
  onDestination: (destination: ScanDestination, tag: ScannedTag) => void;
}

export interface ScanFlow {
  scanner: TagScanner;
  /** Why the last tag led nowhere. */
  failure?: ScanFailure;
  handleTag: (tag: ScannedTag) => void;
  restartScan: () => void;
  /** Syncs the cache, then resolves the last tag again. */
  syncAndRetry: () => Promise<void>;
}

/** Reads tags and resolves each one against the cache, without a network request. */
export function useScanFlow({
  intent,
  isEnabled,
  onDestination,
}: ScanFlowOptions): ScanFlow {
  const store = useAppStore();
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const [failure, setFailure] = useState<ScanFailure>();
  const lastTag = useRef<ScannedTag>(undefined);

  function openTag(tag: ScannedTag): void {
    const result = resolveScan(tag, createScanCache(store.getState()), intent);
    if (isScanFailure(result)) {
      haptics.play(result.outcome === 'not_in_permit' ? 'error' : 'warning');
      setFailure(result);
      return;
    }
    haptics.play('success');
    setFailure(undefined);
    onDestination(result, tag);
  }

  /** Drops the last tag if the user scans another or leaves before `operation` ends. */
  async function openLastTagAfter(operation: Promise<unknown>): Promise<void> {
    const tag = lastTag.current;
    await operation;
    if (tag && tag === lastTag.current && navigation.isFocused()) {
      openTag(tag);
    }
  }

  function handleTag(tag: ScannedTag): void {
    lastTag.current = tag;
    const state = store.getState();
    if (
      selectIsCatalogueUnread(state) &&
      resolveTag(tag, createScanCache(state)).outcome !== 'matched'
    ) {
      void openLastTagAfter(store.dispatch(loadCatalogueCache()));
    } else {
      openTag(tag);
    }
  }

  const scanner = useTagScanner({ onTag: handleTag, isEnabled });

  useEffect(
    () => navigation.addListener('blur', () => setFailure(undefined)),
    [navigation],
  );

  function restartScan(): void {
    lastTag.current = undefined;
    setFailure(undefined);
    scanner.startScan();
  }

  function syncAndRetry(): Promise<void> {
    return openLastTagAfter(store.dispatch(syncNow()));
  }

  return { scanner, failure, handleTag, restartScan, syncAndRetry };
}
