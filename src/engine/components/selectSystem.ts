import type { Catalogue } from '../catalogue/catalogue';
import { sumBy } from '../collections';
import type { Diagnostic } from '../diagnostic.types';
import { NOMINAL_VOLTAGE_V } from '../energy/constants';
import { calculateEnergy } from '../energy/dailyEnergy';
import { calculateCircuitCurrentA, calculateLoads } from '../energy/loads';
import type { Plan } from '../plan.types';
import type { Project } from '../project/project.schema';
import { removeFloatError } from '../rounding';
import { selectBattery } from './battery/selectBattery';
import { selectBms } from './battery/selectBms';
import { calculateChargeCurrentA, checkChargeCurrent } from './charging/chargeCurrent';
import { selectDcdcCharger } from './charging/selectDcdcCharger';
import { selectMainsCharger } from './charging/selectMainsCharger';
import type { SelectedComponent } from './component.types';
import { calculateInverterW } from './inverter/inverterRequirement';
import { selectInverter } from './inverter/selectInverter';
import { selectGxDevices } from './monitoring/monitorDevices';
import { selectMonitoring } from './monitoring/selectMonitoring';
import { listRetainedParts, type RetainedParts } from './retainedParts';
import type { DcCircuit, Inverter } from './selectedSystem.types';
import type { SelectionContext } from './selection';
import { selectSolar } from './solar/selectSolar';
import { calculateSolarRequirement } from './solar/solarRequirement';

interface SystemSelection extends Pick<Plan, 'sizing' | 'energy' | 'system'> {
  components: SelectedComponent[];
  diagnostics: Diagnostic[];
}

/** Includes hookup-only appliances, because they are still wired to the 12 V system. */
function listDcCircuits({ appliances }: Project): DcCircuit[] {
  return appliances
    .filter(({ enabled, kind }) => enabled && kind === 'DC')
    .map((appliance) => ({ appliance, currentA: calculateCircuitCurrentA(appliance) }));
}

/** Omits the shunt's own supply of about 1 mA, because the shunt is selected from this current. */
function calculateLoadCurrentA(
  context: SelectionContext,
  inverter: Inverter | null,
  dcCircuits: readonly DcCircuit[],
): number {
  const gxDevices = Object.values(selectGxDevices(context));
  return removeFloatError(
    (inverter?.specifications.designCurrentA ?? 0) +
      sumBy(dcCircuits, ({ currentA }) => currentA) +
      sumBy(gxDevices, (device) => device?.specifications.idlePowerW ?? 0) / NOMINAL_VOLTAGE_V,
  );
}

function listAccessories(
  { item: parent }: SelectedComponent,
  catalogue: Catalogue,
): SelectedComponent[] {
  return parent.requiredSkus.flatMap((sku) => {
    const item = catalogue.itemsBySku.get(sku);
    if (item?.category !== 'accessory') return [];
    const reason =
      item.specifications.partType === 'programmingInterface'
        ? `Connects your ${parent.name} to a computer, to set it for lithium and limit its charge current.`
        : `Your ${parent.name} needs it, and does not come with one.`;
    return [{ role: 'accessory', item, qty: 1, title: 'Accessory', reason }];
  });
}

/** Sizes and selects the main parts. Each step depends only on those before it. */
export function selectSystem(
  project: Project,
  catalogue: Catalogue,
  retained: RetainedParts = listRetainedParts(project, catalogue),
): SystemSelection {
  const context = { project, catalogue, retained };
  const energy = calculateEnergy(project.appliances);
  const { dailyWh } = energy;
  const loads = calculateLoads(project.appliances);
  const inverterW = calculateInverterW(loads.acPeak.powerW, project.cooking);
  const solarRequirement = calculateSolarRequirement(project, dailyWh);

  const inverter = selectInverter(context, loads, inverterW);
  const dcdcCharger = selectDcdcCharger(context);
  const converters = { inverter: inverter.value, dcdcCharger: dcdcCharger.value };
  const battery = selectBattery(context, { dailyWh, loads, ...converters });
  const bank = battery.value;
  const solar = selectSolar(context, solarRequirement);
  const mainsCharger = selectMainsCharger(context, bank, inverter.value);
  const chargers = { ...converters, solar: solar.value, mainsCharger: mainsCharger.value };

  const dcCircuits = listDcCircuits(project);
  const chargeCurrentA = calculateChargeCurrentA(chargers);
  const loadCurrentA = calculateLoadCurrentA(context, inverter.value, dcCircuits);
  const mainCurrentA = Math.max(loadCurrentA, chargeCurrentA);
  const bms = selectBms(context, bank, mainCurrentA);
  const monitoring = selectMonitoring(context, bms.value, mainCurrentA);

  const selections = [battery, solar, dcdcCharger, inverter, mainsCharger, monitoring, bms];
  const components = selections.flatMap((selection) => selection.components);
  return {
    energy,
    sizing: {
      dailyWh,
      batteryAh: bank.capacityAh,
      solarW: Math.min(solarRequirement.requiredW, solarRequirement.roofCapW),
      dcdcA: dcdcCharger.value.specifications.outputCurrentA,
      inverterW,
    },
    system: {
      ...chargers,
      bank,
      bms: bms.value,
      monitoring: monitoring.value,
      dcCircuits,
      mainCurrentA,
    },
    components: [
      ...components,
      ...components.flatMap((component) => listAccessories(component, catalogue)),
    ],
    diagnostics: [
      ...selections.flatMap((selection) => selection.diagnostics),
      ...checkChargeCurrent(bank, chargeCurrentA),
    ],
  };
}
