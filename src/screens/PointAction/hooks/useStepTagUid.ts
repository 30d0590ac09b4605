import type { PointView } from '../../../domain/permitView';
import { selectScannablePoint } from '../../../redux/catalogue/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { usePointAction } from '../PointActionContext';

/**
 * Returns the scanned UID if that tag identifies step. A test point is identified by its own tag
 * or, if it has none, by its energy point's.
 */
export function useStepTagUid(step: PointView): string | undefined {
  const { scannedTagUid } = usePointAction();
  const expectedTagUid = useAppSelector(
    state =>
      selectScannablePoint(state, step.pointId)?.tagUid ??
      selectScannablePoint(state, step.energyPointId)?.tagUid,
  );
  return scannedTagUid === expectedTagUid ? scannedTagUid : undefined;
}
