import { shallowEqual } from 'react-redux';

/** Options of createSelector. Keeps the previous result if its items are the same, so that nothing downstream runs. */
export const STABLE_RESULT = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};
