import {
  isPermitActive,
  type PermitView,
  type PointView,
} from '../../domain/permitView';
import { i18n } from '../../i18n';
import { formatTimestamp, joinDetails } from '../../i18n/format';
import { formatTestReading } from '../../i18n/formatPoint';
import type { PermitLock } from '../../services/api';
import type { Tone } from '../../theme/colors';
import { findNextTest, type PointGroup } from './pointGroups';

export interface PointLine {
  text: string;
  /** Emphasises the line. */
  tone?: Tone;
}

function describeLock({
  lockNumber,
  ownerName,
  appliedAt,
  isRejected,
}: PermitLock): PointLine {
  const name = lockNumber
    ? i18n.t('common.numberedLock', { lockNumber })
    : i18n.t('common.unnumberedLock');
  return isRejected
    ? {
        text: joinDetails(name, ownerName, i18n.t('common.rejectedLock')),
        tone: 'danger',
      }
    : { text: joinDetails(name, ownerName, formatTimestamp(appliedAt)) };
}

function describeTestResult(step: PointView): PointLine | undefined {
  const { code, test } = step;
  const value = step.pendingValue ?? step.measuredValue;
  const reading = formatTestReading(test, value);

  if (step.state === 'tested' || step.hasPendingPass) {
    return {
      text: reading
        ? i18n.t('permitDetail.points.reading', { code, reading })
        : i18n.t('permitDetail.points.passed', { code }),
    };
  }
  if (step.state === 'failed') {
    return {
      text: reading
        ? i18n.t('permitDetail.points.failedReading', { code, reading })
        : i18n.t('permitDetail.points.failed', { code }),
      tone: 'danger',
    };
  }
  return undefined;
}

function describeRestoration({
  point,
  tests,
}: PointGroup): (PointLine | undefined)[] {
  const { state, normalState, actorName, at } = point;
  return [
    state === 'removed'
      ? {
          text: joinDetails(
            i18n.t('permitDetail.points.removed'),
            actorName,
            at && formatTimestamp(at),
          ),
        }
      : undefined,
    ...tests.filter(test => test.state === 'failed').map(describeTestResult),
    normalState
      ? {
          text: i18n.t('permitDetail.points.normalState', { normalState }),
          tone: state === 'locked' ? 'primary' : undefined,
        }
      : undefined,
  ];
}

function describeIsolation(
  permit: PermitView,
  group: PointGroup,
): (PointLine | undefined)[] {
  const { point, tests } = group;
  const nextTest = findNextTest(permit, group);
  return [
    point.state === 'locked' ? undefined : { text: point.method },
    ...tests.map(describeTestResult),
    nextTest?.state === 'pending'
      ? {
          text: i18n.t('permitDetail.points.nextTest', { code: nextTest.code }),
          tone: 'warning',
        }
      : undefined,
  ];
}

/** Returns the lines below an energy point's name: its locks, then its results or next step. */
export function listPointLines(
  permit: PermitView,
  group: PointGroup,
): PointLine[] {
  const lockLines = group.point.locks?.map(describeLock) ?? [];
  // After the work, an earlier pass no longer says that the point is safe.
  const stepLines =
    isPermitActive(permit) || permit.state === 'draft'
      ? describeIsolation(permit, group)
      : describeRestoration(group);
  return [...lockLines, ...stepLines.filter(line => line !== undefined)];
}
