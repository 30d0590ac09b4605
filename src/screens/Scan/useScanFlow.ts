import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../../device/DependenciesContext';
import {
  isScanFailure,
  resolveScan,
  type ScanDestination,
  type ScanFailure,
  type ScanIntent,
} from '../../domain/resolveScan';
import type { ScannedTag } from '../../domain/tagRecord';
import { useTagScanner, type TagScanner } from '../../hooks/useTagScanner';
import { useAppStore } from '../../redux/hooks';
import { syncNow } from '../../redux/sync/thunks';
import { createScanCache } from './createScanCache';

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

  function handleTag(tag: ScannedTag): void {
    lastTag.current = tag;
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

  async function syncAndRetry(): Promise<void> {
    const tag = lastTag.current;
    await store.dispatch(syncNow());
    if (tag && tag === lastTag.current && navigation.isFocused()) {
      handleTag(tag);
    }
  }

  return { scanner, failure, handleTag, restartScan, syncAndRetry };
}
