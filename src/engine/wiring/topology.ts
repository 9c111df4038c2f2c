import type { Branch } from './branches';
import { addAppliance } from './circuits/appliances';
import { addBatteries, connectBatteries } from './circuits/batteryBank';
import { addBms } from './circuits/bms';
import { addControlWiring } from './circuits/control';
import { addDistribution } from './circuits/distribution';
import { addEarthing } from './circuits/earthing';
import {
  addDcdcCharger,
  addInverter,
  addMainsCharger,
  addSolarController,
} from './circuits/equipment';
import { addFuseBoxes } from './circuits/fuseBoxes';
import { addIsolator, connectMainCircuit, selectMainFuse } from './circuits/mainCircuit';
import { addMainsWiring } from './circuits/mains';
import { addGxDevice, addShunt } from './circuits/monitor';
import { addSetupTools } from './circuits/setupTools';
import { connectSolarArray } from './circuits/solarArray';
import { connectStarterBattery, createStarterFeed } from './circuits/starterBattery';
import type { Draft } from './draft';
import { MAX_FUSE_A } from './standards';

/** Adds the 12 V loads, and returns their busbar branches: fuse boxes and large appliances. */
function addLoads(draft: Draft): Branch[] {
  const { dcCircuits, monitoring } = draft.system;
  const loads = [
    ...(monitoring.gxController ? [addGxDevice(draft, monitoring.gxController)] : []),
    ...dcCircuits.flatMap((circuit) => addAppliance(draft, circuit)),
  ];
  const hasBladeFuse = ({ feed }: Branch): boolean => feed.fuse?.family === 'blade';
  return [
    ...addFuseBoxes(draft, loads.filter(hasBladeFuse)),
    ...loads.filter((load) => !hasBladeFuse(load)),
  ];
}

/** Fills `draft`. Branches come first, since the main fuse and the busbars depend on them. */
export function connectSystem(draft: Draft): void {
  const { system } = draft;
  const inverter = system.inverter && addInverter(draft, system.inverter);
  const dcdcCharger = addDcdcCharger(draft, system.dcdcCharger);
  const starterFeed = createStarterFeed(draft);
  const solarController = system.solar && addSolarController(draft, system.solar.controller);
  const mainsCharger = system.mainsCharger && addMainsCharger(draft, system.mainsCharger);
  const loads = addLoads(draft);
  const shunt = system.monitoring.shunt && addShunt(draft, system.monitoring.shunt);
  const branches = [
    inverter,
    dcdcCharger,
    solarController,
    mainsCharger,
    ...loads,
    shunt && shunt.supply,
  ].filter((branch) => branch !== null);

  const fuse = selectMainFuse(draft, branches);
  // With no fuse large enough the main run is red, and the plan shows the largest parts.
  const mainFuseA = fuse?.ratingA ?? MAX_FUSE_A;
  const busbars = addDistribution(draft, branches, mainFuseA);
  const mainSize = connectMainCircuit(draft, {
    bank: connectBatteries(draft, addBatteries(draft), mainFuseA),
    fuse,
    isolator: addIsolator(draft, mainFuseA),
    shunt,
    distribution: system.bms ? addBms(draft, system.bms, busbars.main) : busbars.main,
  });

  connectStarterBattery(draft, starterFeed, dcdcCharger.node, busbars);
  if (system.solar && solarController) connectSolarArray(draft, system.solar, solarController.node);
  const hookupUnit = addMainsWiring(draft, inverter?.node, mainsCharger?.node);
  addEarthing(draft, { negativeBusbar: busbars.takeEarthPort(), mainSize, hookupUnit, inverter });
  addControlWiring(draft);
  addSetupTools(draft);
}
