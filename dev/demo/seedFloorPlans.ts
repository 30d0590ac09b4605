import type { FloorPlan } from '../../src/services/api';
import type { ApiSession } from './ApiSession';
import type { Machine } from './createMachine';
import { uploadDrawing } from './images';
import { balingLine } from './plans/balingLine';
import { boilerHouse } from './plans/boilerHouse';
import { pumpHouse } from './plans/pumpHouse';
import { PLAN_HEIGHT, PLAN_WIDTH, type PlanDefinition } from './plans/shapes';
import type { DemoMachines } from './seedCatalogue';

/** Adds the plan to the location of the first machine, and places the machines' points on it. */
export async function createFloorPlan(
  planner: ApiSession,
  { name, svgText, positions }: PlanDefinition,
  machines: [Machine, ...Machine[]],
): Promise<FloorPlan> {
  const image = await uploadDrawing(planner, 'plan', svgText);
  const plan = await planner.post<FloorPlan>('/floor-plans', {
    locationId: machines[0].locationId,
    name,
    imageUrl: image.url,
  });
  for (const point of machines.flatMap(machine => machine.points)) {
    const position = positions[point.code];
    if (position) {
      await planner.put(`/energy-points/${point.id}/plan-position`, {
        planId: plan.id,
        planX: position[0] / PLAN_WIDTH,
        planY: position[1] / PLAN_HEIGHT,
      });
    }
  }
  return plan;
}

export async function seedFloorPlans(
  planner: ApiSession,
  machines: DemoMachines,
): Promise<void> {
  await Promise.all([
    createFloorPlan(planner, pumpHouse, [
      machines.feedPump,
      machines.standbyFeedPump,
      machines.processPump,
    ]),
    createFloorPlan(planner, boilerHouse, [
      machines.boiler,
      machines.compressor,
    ]),
    createFloorPlan(planner, balingLine, [
      machines.conveyor,
      machines.balingPress,
      machines.dustFan,
    ]),
  ]);
}
