import { randomUUID } from 'node:crypto';

import {
  buildEnergyPoint,
  buildTestPoint,
} from '../../test/builders/catalogue';
import { formatOutline, parseOutline } from '../../test/builders/tree';
import { addPointSteps, createCheckCode } from './treePoints';

describe('addPointSteps', () => {
  const energyPoint = buildEnergyPoint({ id: 'A' });
  const testPoint = buildTestPoint({ id: 'a', energyPointId: 'A' });

  it.each([
    ['appends a lock at the top level', 'B >b', [energyPoint], 'B >b A'],
    ['puts a test under its lock', 'B >A C', [testPoint], 'B >A >>a C'],
    ['appends a test that has no lock', 'B', [testPoint], 'B a'],
    [
      'nests a test that is listed before its lock',
      '',
      [testPoint, energyPoint],
      'A >a',
    ],
  ])('%s', (_name, text, points, expected) => {
    expect(
      formatOutline(addPointSteps(parseOutline(text), points, randomUUID)),
    ).toBe(expected);
  });
});

describe('createCheckCode', () => {
  it.each([
    ['appends a suffix', 'Q-1', [], 'Q-1-CHK'],
    ['skips a used code in any letter case', 'Q-1', ['q-1-chk'], 'Q-1-CHK2'],
    ['stays within 40 characters', 'Q'.repeat(40), [], `${'Q'.repeat(36)}-CHK`],
  ])('%s', (_name, code, usedCodes, expected) => {
    expect(createCheckCode(code, usedCodes)).toBe(expected);
  });
});
