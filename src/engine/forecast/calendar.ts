export const HOURS_PER_DAY = 24;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;
export type Month = (typeof MONTH_NAMES)[number];

const DAYS_PER_YEAR = 365;
const AXIAL_TILT_DEG = 23.44;
const SPRING_EQUINOX_DAY = 81;

function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** The sunrise equation, for the middle of `month`. */
export function calculateDaylightHours(latitudeDeg: number, month: Month): number {
  const dayOfYear = ((MONTH_NAMES.indexOf(month) + 0.5) / MONTH_NAMES.length) * DAYS_PER_YEAR;
  const orbitAngle = (2 * Math.PI * (dayOfYear - SPRING_EQUINOX_DAY)) / DAYS_PER_YEAR;
  const declination = convertToRadians(AXIAL_TILT_DEG) * Math.sin(orbitAngle);
  const hourAngle = Math.acos(-Math.tan(convertToRadians(latitudeDeg)) * Math.tan(declination));
  return (hourAngle / Math.PI) * HOURS_PER_DAY;
}
