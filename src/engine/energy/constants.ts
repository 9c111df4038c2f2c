/** The nominal voltage of a four-cell lithium iron phosphate battery. */
export const NOMINAL_VOLTAGE_V = 12.8;
/** The battery's voltage under a heavy load at a low state of charge. */
export const LOADED_VOLTAGE_V = 11.5;
export const INVERTER_EFFICIENCY = 0.9;
/** The depth of discharge. The remainder is the reserve. */
export const USABLE_CAPACITY_FRACTION = 0.8;
/** The fraction of a panel's rated output that reaches the battery. */
export const SOLAR_YIELD_FRACTION = 0.75;
export const ROOF_POWER_DENSITY_W_PER_M2 = 200;
