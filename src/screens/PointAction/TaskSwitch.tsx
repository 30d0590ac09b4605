import { useState, type ReactElement } from 'react';

import {
  chooseInitialTask,
  type PointTask,
  type TestStep,
} from '../../domain/pointTask';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useAppSelector } from '../../redux/hooks';
import { selectUserId } from '../../redux/session/selectors';
import {
  PointActionContext,
  type PointActionTarget,
} from './PointActionContext';
import { ConfirmSheet } from './sheets/ConfirmSheet';
import { LockSheet } from './sheets/LockSheet';
import { OverrideSheet } from './sheets/OverrideSheet';
import { OverviewSheet } from './sheets/OverviewSheet';
import { RemoveSheet } from './sheets/RemoveSheet';
import { TestSheet } from './sheets/TestSheet';

interface TaskSwitchProps {
  pointId: string;
  target: PointActionTarget;
}

/** Holds the current task. A live update never changes it, so no button changes under a thumb. */
export function TaskSwitch({ pointId, target }: TaskSwitchProps): ReactElement {
  const userId = useAppSelector(selectUserId);
  const hasLockPermission = useHasPermission('lock');
  const hasTestPermission = useHasPermission('test');
  const hasIssuePermission = useHasPermission('issue_permit');
  const [task, setTask] = useState(() =>
    chooseInitialTask({
      ...target,
      pointId,
      userId,
      isScanned: target.scannedTagUid !== undefined,
      hasLockPermission,
      hasTestPermission,
      hasIssuePermission,
    }),
  );
  const [taskCount, setTaskCount] = useState(1);

  function openTask(nextTask: PointTask): void {
    setTask(nextTask);
    setTaskCount(taskCount + 1);
  }

  /** A failure in another permit can change a test's limits while its sheet is open. */
  function findCurrentTest(step: TestStep): TestStep {
    return target.testSteps.find(({ id }) => id === step.id) ?? step;
  }

  return (
    <PointActionContext key={taskCount} value={{ ...target, openTask }}>
      {task.type === 'overview' && <OverviewSheet />}
      {task.type === 'lock' && <LockSheet />}
      {task.type === 'test' && <TestSheet step={findCurrentTest(task.step)} />}
      {task.type === 'confirm' && <ConfirmSheet step={task.step} />}
      {task.type === 'remove' &&
        (task.lock.ownerId === userId ? (
          <RemoveSheet lock={task.lock} />
        ) : (
          <OverrideSheet lock={task.lock} />
        ))}
    </PointActionContext>
  );
}
