import { buildAppliance, buildProject, buildStandardAppliance } from '../../testing/buildProject';

export const budgetWeekender = buildProject({
  name: 'Weekend Transporter',
  vanModel: 'Volkswagen Transporter',
  wheelbase: 'short',
  systemTier: 'budget',
  monitorTier: 'shunt',
  alternatorA: 120,
});

export const premiumOffGrid = buildProject({ usage: 'offgrid', monitorTier: 'compact' });

const inductionPreset = buildProject({
  name: 'Full-time Sprinter',
  vanModel: 'Mercedes-Benz Sprinter',
  wheelbase: 'long',
  roofAreaM2: 6,
  usage: 'fulltime',
  cooking: 'induction',
  alternatorA: 180,
  systemTier: 'topspec',
  monitorTier: 'touchscreen',
});

export const topSpecInduction = {
  ...inductionPreset,
  appliances: [
    ...inductionPreset.appliances,
    buildStandardAppliance('starlinkStandard'),
    buildStandardAppliance('eBikeCharger'),
    buildStandardAppliance('airFryer'),
  ],
};

/** No cable carries 1,500 W over 25 m within the voltage drop limit. */
export const vanWithRedRun = buildProject({
  appliances: [
    buildStandardAppliance('compressorFridge'),
    buildAppliance({ id: 'winch', name: 'Winch', watts: 1500, hoursPerDay: 0.1 }),
  ],
  measuredLengthsM: { 'appliance:winch': 25 },
});
