import type { MainRole } from './partChoice.schema';
import type { Climate, Cooking, MonitorTier, SystemTier, Usage, Wheelbase } from './project.schema';

export const WHEELBASE_LABELS: Record<Wheelbase, string> = {
  short: 'Short',
  medium: 'Medium',
  long: 'Long',
};

export const USAGE_LABELS: Record<Usage, string> = {
  weekend: 'Weekends',
  fulltime: 'Full-time',
  ski: 'Ski trips',
  offgrid: 'Off-grid',
  festival: 'Festivals',
};

export const CLIMATE_LABELS: Record<Climate, string> = { mild: 'Mild', winter: 'Winter' };

export const COOKING_LABELS: Record<Cooking, string> = { gas: 'Gas', induction: 'Induction' };

export const SYSTEM_TIER_LABELS: Record<SystemTier, string> = {
  budget: 'Budget',
  premium: 'Premium',
  topspec: 'Top-spec',
};

export const MONITOR_TIER_LABELS: Record<MonitorTier, string> = {
  shunt: 'Shunt',
  compact: 'Compact display',
  touchscreen: 'Touchscreen',
};

export const MAIN_ROLE_LABELS: Record<MainRole, string> = {
  battery: 'Battery',
  solarPanel: 'Solar',
  solarController: 'Solar controller',
  dcdcCharger: 'DC-DC charger',
  inverter: 'Inverter',
  mainsCharger: 'Mains charger',
  monitor: 'Monitor',
};
