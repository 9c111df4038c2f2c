import { listItems, type ItemOf } from '../../catalogue/catalogue';
import { findMinimum } from '../../collections';
import type { Monitoring } from '../selectedSystem.types';
import {
  requireSelected,
  selectByRating,
  selectRetained,
  type SelectionContext,
} from '../selection';

type Monitor = ItemOf<'monitor'>;
type DeviceType = Monitor['specifications']['deviceType'];

export function getShuntA(device: Monitor): number {
  return device.specifications.shuntCurrentA ?? 0;
}

function listDevices({ project, catalogue }: SelectionContext, deviceType: DeviceType): Monitor[] {
  return listItems(catalogue, 'monitor', project.systemTier).filter(
    (item) => item.specifications.deviceType === deviceType,
  );
}

function findRetainedDevice(
  { retained }: SelectionContext,
  deviceType: DeviceType,
): Monitor | undefined {
  return retained.monitor.find(({ item }) => item.specifications.deviceType === deviceType)?.item;
}

function selectCheapestDevice(context: SelectionContext, deviceType: DeviceType): Monitor {
  const cheapest = findMinimum(listDevices(context, deviceType), (item) => [item.unitPricePence]);
  return requireSelected(cheapest, 'monitor');
}

/** Either device brings the other, because a touchscreen cannot work without its controller. */
export function selectGxDevices(context: SelectionContext): Omit<Monitoring, 'shunt'> {
  const gxController = findRetainedDevice(context, 'controller');
  const touchscreen = findRetainedDevice(context, 'touchscreen');
  if (context.project.monitorTier !== 'touchscreen' && !gxController && !touchscreen) {
    return { gxController: null, touchscreen: null };
  }
  return {
    gxController: gxController ?? selectCheapestDevice(context, 'controller'),
    touchscreen: touchscreen ?? selectCheapestDevice(context, 'touchscreen'),
  };
}

export function selectShuntOfType(
  context: SelectionContext,
  deviceType: 'shunt' | 'shuntWithDisplay',
  mainCurrentA: number,
): Monitor {
  return requireSelected(
    selectByRating(listDevices(context, deviceType), mainCurrentA, getShuntA),
    'monitor',
  );
}

export function selectShunt(
  context: SelectionContext,
  bms: ItemOf<'bms'> | null,
  mainCurrentA: number,
): Monitor | null {
  const { project, retained } = context;
  const retainedShunts = retained.monitor.filter(({ item }) => getShuntA(item) > 0);
  const retainedShunt =
    retainedShunts.find(({ item }) => item.sku === project.partChoices.monitor?.sku)?.item ??
    selectRetained(retainedShunts, mainCurrentA, getShuntA);
  if (retainedShunt) return retainedShunt;
  if (project.monitorTier === 'compact')
    return selectShuntOfType(context, 'shuntWithDisplay', mainCurrentA);
  return bms?.specifications.hasShunt ? null : selectShuntOfType(context, 'shunt', mainCurrentA);
}
