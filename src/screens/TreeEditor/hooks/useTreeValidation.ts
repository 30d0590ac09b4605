import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { toTreeSteps, type Outline } from '../../../domain/treeOutline';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOnline } from '../../../redux/sync/selectors';
import {
  useValidateTreeMutation,
  type TreeValidationError,
} from '../../../services/api';

interface Validation {
  outline?: Outline;
  errors: TreeValidationError[];
}

/**
 * Returns the server's validation errors for `outline`. The previous errors remain during a
 * request, so that rows do not change height twice.
 */
export function useTreeValidation(
  equipmentId: string,
  outline: Outline,
): TreeValidationError[] {
  const isOnline = useAppSelector(selectIsOnline);
  // A point can be restored or archived on a screen above the editor.
  const isFocused = useIsFocused();
  const [validateTree] = useValidateTreeMutation();
  const [validation, setValidation] = useState<Validation>({ errors: [] });

  useEffect(() => {
    if (!isOnline || !isFocused) {
      return undefined;
    }
    let isCurrent = true;
    validateTree({
      id: equipmentId,
      treeInput: { steps: toTreeSteps(outline) },
    }).then(({ data }) => {
      if (isCurrent) {
        // A failed request blocks nothing, because publishing validates again.
        setValidation({ outline, errors: data?.validationErrors ?? [] });
      }
    });
    return (): void => {
      isCurrent = false;
    };
  }, [equipmentId, outline, isOnline, isFocused, validateTree]);

  return isOnline || validation.outline === outline ? validation.errors : [];
}
