import type { ProjectChange } from '../project/projectChange';

/** A single change that may lower the price: `applyChanges(project, changes)`. */
export interface SavingCandidate {
  id: string;
  title: string;
  /** What the builder gives up. */
  tradeOff: string;
  /** The appliance concerned. */
  applianceId?: string;
  changes: ProjectChange[];
}

export interface Saving extends SavingCandidate {
  /** The cart's total before the change less its total after. */
  savingPence: number;
  /** The main parts that change, such as "Battery: 400 Ah → 300 Ah". */
  effects: string[];
}
