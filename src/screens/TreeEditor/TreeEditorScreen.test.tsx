import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildAccount,
  buildEnergyPoint,
  buildEquipment,
  buildTestPoint,
  ids,
} from '../../../test/builders';
import {
  buildLockTestPairs,
  buildTree,
  buildTreeOverview,
} from '../../../test/builders/tree';
import { flushPromises } from '../../../test/flushPromises';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { TreeEditorScreen } from './TreeEditorScreen';

const { steps, energyPoints, testPoints } = buildLockTestPairs(2);
const [firstLock, firstTest] = steps;
const originalOrder = [
  '1 Lock Q-1',
  '1.1 Test TP-1',
  '2 Lock Q-2',
  '2.1 Test TP-2',
];
const swappedOrder = [
  '1 Lock Q-2',
  '1.1 Test TP-2',
  '2 Lock Q-1',
  '2.1 Test TP-1',
];

function acceptSaves(apiClient) {
  apiClient.respondWith('saveTreeDraft', ({ body }) => {
    const draft = buildTree({ ...body, revision: body.revision + 1 });
    apiClient.respondWith('getTree', buildTreeOverview(draft));
    return draft;
  });
}

async function renderEditor({
  trees = [buildTree({ steps })],
  validationErrors = [],
  catalogue = {},
} = {}) {
  const fixture = await renderScreen(TreeEditorScreen, {
    params: { equipmentId: ids.equipment },
    account: buildAccount({ permissions: ['view', 'manage_catalogue'] }),
    catalogue: {
      equipment: [buildEquipment()],
      energyPoints,
      testPoints,
      ...catalogue,
    },
    arrange: ({ apiClient }) => {
      apiClient.respondWith('getTree', buildTreeOverview(...trees));
      apiClient.respondWith('validateTree', { validationErrors });
      acceptSaves(apiClient);
    },
  });
  await screen.findByRole('button', { name: 'Add steps' });
  await act(flushPromises);
  return fixture;
}

/** Sorts by step number, because the list recycles its rows in any order. */
function listSteps() {
  return screen
    .queryAllByLabelText(/^[\d.]+ (Lock|Test) /)
    .map(row => row.props.accessibilityLabel.split(',')[0])
    .sort();
}

async function moveStep(name, action) {
  await pressButton(name);
  await pressButton(action);
  await pressButton('Done');
}

function swapLocks() {
  return moveStep(/^2 Lock Q-2/, 'Move up');
}

describe('adding steps', () => {
  it('drafts a tree from the points that are not archived', async () => {
    const archivedPoint = buildEnergyPoint({ code: 'Q-3', archived: true });
    await renderEditor({
      trees: [],
      catalogue: { energyPoints: [...energyPoints, archivedPoint] },
    });

    await pressButton('Draft from points');

    expect(listSteps()).toEqual(originalOrder);
  });

  it('adds a lock from other equipment', async () => {
    await renderEditor({
      catalogue: {
        equipment: [
          buildEquipment(),
          buildEquipment({ id: 'board', code: 'MCC-1' }),
        ],
        energyPoints: [
          ...energyPoints,
          buildEnergyPoint({ code: 'Q-9', equipmentId: 'board' }),
        ],
      },
    });

    await pressButton('Add steps');
    await pressButton('Use other equipment');
    await pressButton(/^MCC-1/);
    await pressButton(/^Lock Q-9/);
    await pressButton('Add 1 step');

    expect(
      screen.getByRole('button', { name: /^3 Lock Q-9, .* On MCC-1$/ }),
    ).toBeVisible();
  });

  it('does not offer equipment of another site', async () => {
    const remoteBoard = buildEquipment({
      id: 'board',
      code: 'MCC-1',
      siteId: 'other-site',
    });
    await renderEditor({
      catalogue: { equipment: [buildEquipment(), remoteBoard] },
    });

    await pressButton('Add steps');
    await pressButton('Use other equipment');

    expect(screen.getByRole('button', { name: /^P-101/ })).toBeVisible();
    expect(screen.queryByText('MCC-1')).toBeNull();
  });
});

describe('editing a step', () => {
  it('moves a lock with its test', async () => {
    await renderEditor();

    await swapLocks();

    expect(listSteps()).toEqual(swappedOrder);
  });

  it('indents a lock under the previous lock', async () => {
    await renderEditor();

    await moveStep(/^2 Lock Q-2/, 'Indent');

    expect(listSteps()).toEqual([
      '1 Lock Q-1',
      '1.1 Test TP-1',
      '1.2 Lock Q-2',
      '1.2.1 Test TP-2',
    ]);
  });

  it('removes a lock with its test', async () => {
    await renderEditor();

    await pressButton(/^1 Lock Q-1/);
    await pressButton('Remove step');
    await pressButton('Remove');

    expect(listSteps()).toEqual(['1 Lock Q-2', '1.1 Test TP-2']);
  });

  it('undoes the last change', async () => {
    await renderEditor();
    await swapLocks();

    await pressButton('Tree options');
    await pressButton('Undo last change');

    expect(listSteps()).toEqual(originalOrder);
  });
});

describe('dragging', () => {
  /** Every row is 100 points high in Jest. fireGestureHandler would end the drag before it renders. */
  async function dragHandle(startY, end, { isCompleted = true } = {}) {
    const { handlers } = getByGestureTestId('step-drag');
    await act(async () => {
      handlers.onBegin({ x: 0, y: startY });
      handlers.onStart(end);
    });
    await act(async () => handlers.onEnd(end, isCompleted));
    await act(flushPromises);
  }

  it('moves a lock with its test', async () => {
    await renderEditor();

    await dragHandle(250, { x: 0, y: 50 });

    expect(listSteps()).toEqual(swappedOrder);
  });

  it('outdents a test that is dragged left', async () => {
    await renderEditor();

    await dragHandle(350, { x: -30, y: 350 });

    expect(listSteps()).toContain('3 Test TP-2');
  });

  it('changes nothing if the system cancels the touch', async () => {
    await renderEditor();

    await dragHandle(250, { x: 0, y: 50 }, { isCompleted: false });

    expect(listSteps()).toEqual(originalOrder);
  });
});

describe('instructions', () => {
  it('saves a trimmed step instruction', async () => {
    const { apiClient } = await renderEditor();

    await pressButton(/^1 Lock Q-1/);
    await pressButton('Add instruction');
    fireEvent.changeText(
      screen.getByLabelText('Instruction'),
      ' Let it cool. ',
    );
    await pressButton('Done');
    await pressButton('Save draft');

    expect(
      apiClient.getRequests('saveTreeDraft')[0].body.steps[0].instruction,
    ).toBe('Let it cool.');
  });

  it('keeps typed shutdown instructions when the sheet is dismissed', async () => {
    await renderEditor();

    await pressButton(/^Shutdown/);
    fireEvent.changeText(
      screen.getByLabelText('Shutdown instructions'),
      'Stop the pump.',
    );
    await pressButton('Dismiss');

    expect(
      screen.getByRole('button', { name: 'Shutdown, Stop the pump.' }),
    ).toBeVisible();
  });

  it('refuses more than 2000 characters', async () => {
    await renderEditor();

    await pressButton(/^Return to service/);
    fireEvent.changeText(
      screen.getByLabelText('Restore instructions'),
      'x'.repeat(2001),
    );
    await pressButton('Done');

    expect(screen.getByText(/2,?000 characters/)).toBeVisible();
  });
});

describe('a lock without a test', () => {
  const trees = [buildTree({ steps: [firstLock] })];
  const validationErrors = [
    {
      stepId: 'lock-1',
      code: 'test_missing',
      reason: 'Add a test under Lock Q-1',
    },
  ];

  it('shows the error on the step', async () => {
    await renderEditor({ trees, validationErrors });

    expect(
      screen.getByRole('button', {
        name: '1 Lock Q-1, Add a test under Lock Q-1',
      }),
    ).toBeVisible();
  });

  it('disables Publish', async () => {
    await renderEditor({ trees, validationErrors });

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('receives its existing test point', async () => {
    await renderEditor({ trees, validationErrors });

    await pressButton('Add Test TP-1');

    expect(listSteps()).toEqual(['1 Lock Q-1', '1.1 Test TP-1']);
  });

  it('receives its misplaced test', async () => {
    const misplacedTest = { ...firstTest, parentStepId: undefined };
    await renderEditor({
      trees: [buildTree({ steps: [misplacedTest, firstLock] })],
      validationErrors,
    });

    await pressButton('Move Test TP-1 here');

    expect(listSteps()).toEqual(['1 Lock Q-1', '1.1 Test TP-1']);
  });

  it('receives a new pass or fail check if it has no test point', async () => {
    const { apiClient } = await renderEditor({
      trees,
      validationErrors,
      catalogue: { testPoints: [] },
    });
    apiClient.respondWith('createTestPoint', ({ body }) =>
      buildTestPoint(body),
    );

    await pressButton('Add a check');

    expect(
      screen.getByRole('button', { name: '1.1 Test Q-1-CHK, Pass or fail' }),
    ).toBeVisible();
  });

  it('ignores the validation response for superseded steps', async () => {
    const { apiClient } = await renderEditor();
    const respond = apiClient.leavePending('validateTree');
    await moveStep(/^1.1 Test TP-1/, 'Outdent');
    apiClient.respondWith('validateTree', { validationErrors: [] });
    await moveStep(/^2 Test TP-1/, 'Indent');

    respond({ validationErrors });
    await act(flushPromises);

    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
  });
});

describe('publishing', () => {
  it('publishes the revision that saving the edits created', async () => {
    const { apiClient, getCurrentRoute } = await renderEditor();
    apiClient.respondWith('publishTree', buildTree({ status: 'published' }));
    await swapLocks();

    await pressButton('Publish');
    await pressButton('Publish version 1');

    expect(apiClient.getRequests('publishTree')[0].params).toEqual({
      revision: 2,
    });
    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('names an energy point that is left out', async () => {
    await renderEditor({
      trees: [buildTree({ steps: [firstLock, firstTest] })],
    });

    await pressButton('Publish');

    expect(
      screen.getByText(
        'Permits will let work start without a lock on Q-2 (Motor breaker).',
      ),
    ).toBeVisible();
  });

  it('shows the reason for a refusal', async () => {
    const { apiClient } = await renderEditor();
    apiClient.failWith('publishTree', {
      status: 409,
      code: 'archived',
      reason: 'P-101 is archived.',
    });

    await pressButton('Publish');
    await pressButton('Publish version 1');

    expect(screen.getByRole('alert')).toHaveTextContent('P-101 is archived.');
  });

  it('is disabled for an unchanged published tree', async () => {
    await renderEditor({ trees: [buildTree({ status: 'published', steps })] });

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});

describe('a stale save', () => {
  async function saveStaleDraft() {
    const fixture = await renderEditor();
    await swapLocks();
    const otherDraft = buildTree({
      revision: 5,
      steps: [firstLock, firstTest],
    });
    fixture.apiClient.respondWith('getTree', buildTreeOverview(otherDraft));
    fixture.apiClient.failWith('saveTreeDraft', {
      status: 409,
      code: 'version_conflict',
    });
    await pressButton('Save draft');
    await screen.findByText('Someone else changed this tree');
    return fixture;
  }

  it('keeps the local steps', async () => {
    await saveStaleDraft();

    expect(listSteps()).toEqual(swappedOrder);
  });

  it('can be repeated with the current revision', async () => {
    const { apiClient } = await saveStaleDraft();
    acceptSaves(apiClient);

    await pressButton('Save mine');

    expect(
      apiClient.getRequests('saveTreeDraft').map(({ body }) => body.revision),
    ).toEqual([1, 5]);
  });

  it("can be replaced by the other planner's steps", async () => {
    await saveStaleDraft();

    await pressButton('Load theirs');

    expect(listSteps()).toEqual(['1 Lock Q-1', '1.1 Test TP-1']);
  });

  it('is reported again when Undo restores the local steps', async () => {
    await saveStaleDraft();
    await pressButton('Load theirs');

    await pressButton('Tree options');
    await pressButton('Undo last change');

    expect(screen.getByText('Someone else changed this tree')).toBeVisible();
  });
});

describe('leaving', () => {
  it('asks before dropping unsaved edits', async () => {
    await renderEditor();
    await swapLocks();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('does not ask after a save', async () => {
    const { getCurrentRoute } = await renderEditor();
    await swapLocks();
    await pressButton('Save draft');

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('discards the loaded revision after confirmation', async () => {
    const { apiClient } = await renderEditor();
    apiClient.respondWith('deleteTreeDraft');

    await pressButton('Tree options');
    await pressButton('Discard draft');
    await pressButton('Discard draft');

    expect(apiClient.getRequests('deleteTreeDraft')).toMatchObject([
      { params: { revision: 1 } },
    ]);
  });
});

it('allows editing but not saving while offline', async () => {
  const { networkStatus } = await renderEditor();
  await act(async () => networkStatus.setConnected(false));

  await swapLocks();

  expect(listSteps()).toEqual(swappedOrder);
  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
});

describe('with 500 steps', () => {
  function renderLargeTree() {
    const { steps: allSteps, ...catalogue } = buildLockTestPairs(251);
    return renderEditor({
      trees: [buildTree({ steps: allSteps.slice(0, 500) })],
      catalogue,
    });
  }

  it('mounts only some rows', async () => {
    await renderLargeTree();

    expect(listSteps()).toContain('1 Lock Q-1');
    expect(listSteps().length).toBeLessThan(30);
  });

  it('finds the last step and keeps its number', async () => {
    await renderLargeTree();

    fireEvent.changeText(screen.getByLabelText('Search steps'), 'tp250 ');

    expect(listSteps()).toEqual(['250.1 Test TP-250']);
  });

  it('refuses another step', async () => {
    await renderLargeTree();

    await pressButton('Add steps');
    await pressButton(/^Lock Q-251/);
    await pressButton('Add 1 step');

    expect(
      screen.getByText('A tree holds at most 500 steps. This would make 501.'),
    ).toBeVisible();
  });
});
