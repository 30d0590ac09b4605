import { randomUUID } from 'node:crypto';
import type {
  EnergyPoint,
  Equipment,
  TestPoint,
  TreeStep,
} from '../../src/services/api';
import { createTagUid } from '../nfc/simulatedTags';
import type { ApiSession } from './ApiSession';
import { uploadDrawing } from './images';
import type { MachineDefinition, PointDefinition } from './machines/definition';
import { drawPointPicture } from './pictures/drawPointPicture';

export interface MachinePoint extends EnergyPoint {
  tests: TestPoint[];
}

export interface Machine extends Equipment {
  points: MachinePoint[];
}

async function bindNewTag(
  planner: ApiSession,
  point: EnergyPoint,
): Promise<EnergyPoint> {
  const { energyPoint } = await planner.put<{ energyPoint: EnergyPoint }>(
    `/points/${point.id}/tag`,
    { tagUid: createTagUid() },
  );
  return energyPoint;
}

async function addPicture(
  planner: ApiSession,
  point: PointDefinition,
): Promise<PointDefinition> {
  const picture = drawPointPicture(point);
  if (!picture) {
    return point;
  }
  const { url } = await uploadDrawing(planner, 'photo', picture);
  return { ...point, photoUrl: url };
}

/** Creates the equipment and its points, tags the energy points, and publishes the tree. */
export async function createMachine(
  planner: ApiSession,
  locationId: string,
  definition: MachineDefinition,
): Promise<Machine> {
  const { code, name, description, shutdownInstructions, restoreInstructions } =
    definition;
  const equipment = await planner.post<Equipment>('/equipment', {
    locationId,
    code,
    name,
    description,
  });
  // Drawing is synchronous: hundreds of pictures at once would outlast the first upload's timeout.
  const pointDefinitions: PointDefinition[] = [];
  for (const point of definition.points) {
    pointDefinitions.push(await addPicture(planner, point));
  }
  const points: MachinePoint[] = [];
  const steps: TreeStep[] = [];

  function addStep(step: Omit<TreeStep, 'id' | 'order'>): string {
    const id = randomUUID();
    steps.push({ ...step, id, order: steps.length });
    return id;
  }

  for (const {
    tests,
    instruction,
    isUntagged,
    ...fields
  } of pointDefinitions) {
    const created = await planner.post<EnergyPoint>('/energy-points', {
      ...fields,
      equipmentId: equipment.id,
    });
    const energyPoint = isUntagged
      ? created
      : await bindNewTag(planner, created);
    const lockStepId = addStep({
      kind: 'lock',
      pointId: energyPoint.id,
      instruction,
    });
    const testPoints: TestPoint[] = [];
    for (const { instruction: testInstruction, ...testFields } of tests) {
      const testPoint = await planner.post<TestPoint>('/test-points', {
        ...testFields,
        energyPointId: energyPoint.id,
      });
      addStep({
        kind: 'test',
        pointId: testPoint.id,
        parentStepId: lockStepId,
        instruction: testInstruction,
      });
      testPoints.push(testPoint);
    }
    points.push({ ...energyPoint, tests: testPoints });
  }

  await planner.put(`/equipment/${equipment.id}/tree`, {
    steps,
    shutdownInstructions,
    restoreInstructions,
  });
  await planner.post(`/equipment/${equipment.id}/tree/publish`);
  return {
    ...(await planner.get<Equipment>(`/equipment/${equipment.id}`)),
    points,
  };
}
