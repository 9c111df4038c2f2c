export interface Range {
  readonly min: number;
  readonly max: number;
}

/** Inclusive input ranges. The server enforces the same values. */
export const LIMITS = {
  nameLength: { min: 1, max: 60 },
  vanModelLength: { min: 0, max: 60 },
  roofAreaM2: { min: 0, max: 12 },
  alternatorA: { min: 55, max: 400 },
  tripDays: { min: 1, max: 365 },
  offGridDays: { min: 0, max: 365 },
  applianceCount: { min: 0, max: 200 },
  applianceWatts: { min: 1, max: 5000 },
  applianceQty: { min: 1, max: 99 },
  hoursPerDay: { min: 0, max: 24 },
  surgeFactor: { min: 1, max: 10 },
  circuitCurrentA: { min: 0, max: 600 },
  cableLengthM: { min: 0.1, max: 25 },
  lineQty: { min: 1, max: 999 },
  lineCount: { min: 0, max: 300 },
  projectCount: { min: 0, max: 200 },
  batteryCount: { min: 1, max: 4 },
  panelCount: { min: 1, max: 6 },
  batteryCapacityAh: { min: 10, max: 1000 },
  batteryCurrentA: { min: 5, max: 1000 },
  panelPowerW: { min: 10, max: 800 },
  panelVoltageV: { min: 5, max: 100 },
  panelCurrentA: { min: 0.1, max: 30 },
  inverterPowerW: { min: 100, max: 5000 },
} as const satisfies Record<string, Range>;
