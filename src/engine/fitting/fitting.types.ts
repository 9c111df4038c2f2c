export type PhaseId =
  | 'preparation'
  | 'mounting'
  | 'distribution'
  | 'loads'
  | 'monitoring'
  | 'mains'
  | 'batteries'
  | 'fuses'
  | 'powerUp'
  | 'solar'
  | 'commissioning';

export interface FittingStep {
  /** Stable across edits: the key in `project.completedSteps`. */
  id: string;
  phaseId: PhaseId;
  kind: 'task' | 'cable' | 'check' | 'fuse';
  /** The label of its cable or fuse, such as "W12" or "F3". */
  label: string | null;
  title: string;
  /** One short line, such as a cable's gauge and length. */
  summary: string;
  /** In order. A cable step's instructions name both ends, with their terminations. */
  instructions: string[];
  warning: string | null;
  needsElectrician: boolean;
  /** The cable that the step fits. Each cable of the plan is in exactly one step. */
  cableIds: string[];
  /** The cable to show in the diagram. */
  diagramCableId: string | null;
  /** Changes when the work changes, which unticks the step. Wording and labels do not affect it. */
  fingerprint: string;
}

export interface FittingPhase {
  id: PhaseId;
  name: string;
  steps: FittingStep[];
}

export interface Setting {
  label: string;
  value: string;
  note?: string;
}

export interface DeviceSettings {
  /** The device's node id. */
  id: string;
  title: string;
  sku: string;
  productName: string;
  /** How to reach the settings. */
  method: string;
  settings: Setting[];
}

export interface SettingsSheet {
  summary: string;
  warning: string | null;
  devices: DeviceSettings[];
}

export interface FittingGuide {
  /** In fitting order. */
  steps: FittingStep[];
  /** The same steps, grouped. A phase with no step is omitted. */
  phases: FittingPhase[];
  settingsSheet: SettingsSheet;
}
