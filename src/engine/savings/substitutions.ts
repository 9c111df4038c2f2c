interface Substitution {
  applianceId: string;
  substituteId: string;
  /** The substitute's running time for the same job, relative to the appliance's. */
  hoursFactor: number;
  title: string;
  tradeOff: string;
}

/** Standard appliances that have a lower-power equivalent in the standard list. */
export const SUBSTITUTIONS: readonly Substitution[] = [
  {
    applianceId: 'laptopMains',
    substituteId: 'laptopUsbC',
    hoursFactor: 1,
    title: 'Charge your laptop with a 12 V lead',
    tradeOff: 'You need a 12 V USB-C charger that suits your laptop, instead of its mains one.',
  },
  {
    applianceId: 'starlinkStandard',
    substituteId: 'starlinkMini',
    hoursFactor: 1,
    title: 'Take a Starlink Mini',
    tradeOff: 'The smaller dish runs on 12 V, but is slower than the standard one.',
  },
  {
    applianceId: 'domesticKettle',
    substituteId: 'travelKettle',
    hoursFactor: 3,
    title: 'Take a low-power kettle',
    tradeOff: 'It takes about three times as long to boil.',
  },
  {
    applianceId: 'inductionHobDouble',
    substituteId: 'inductionHobSingle',
    hoursFactor: 1.4,
    title: 'Cook on one induction ring',
    tradeOff: 'You heat one pan at a time, so meals take longer.',
  },
  {
    applianceId: 'thermoelectricCoolBox',
    substituteId: 'compressorCoolBox',
    hoursFactor: 0.375,
    title: 'Take a compressor cool box',
    tradeOff: 'It costs more to buy than a plug-in cool box, which this saving does not count.',
  },
];
