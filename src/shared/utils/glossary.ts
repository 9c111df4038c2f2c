interface GlossaryEntry {
  question: string;
  /** One sentence, for someone who has never wired anything. */
  explanation: string;
}

export const GLOSSARY = {
  ampHour: {
    question: 'What does Ah mean?',
    explanation:
      'Amp-hours measure how much a battery holds, and each 100 Ah gives you about 1,000 Wh to use.',
  },
  hookup: {
    question: 'What is a hookup?',
    explanation: 'A hookup is the mains socket on a campsite pitch that you plug the van into.',
  },
  inverter: {
    question: 'What is an inverter?',
    explanation:
      'An inverter turns the battery’s 12 V into 230 V, so that household plugs work away from a hookup.',
  },
  dcdcCharger: {
    question: 'What is a DC-DC charger?',
    explanation:
      'A DC-DC charger fills your leisure battery from the engine as you drive, without flattening the starter battery.',
  },
  peakSunHours: {
    question: 'What are sun hours?',
    explanation: 'Sun hours are a whole day’s daylight counted as hours of full midday sun.',
  },
  solarController: {
    question: 'What is a solar controller?',
    explanation:
      'A solar controller, or MPPT, turns the panels’ changing voltage into a safe charge for the battery.',
  },
  shunt: {
    question: 'What is a shunt?',
    explanation:
      'A shunt counts the current going in and out of the battery, so you know how much is left, like a fuel gauge.',
  },
  bms: {
    question: 'What is a BMS?',
    explanation:
      'A battery management system switches a lithium battery off before it is overloaded, overcharged or run flat.',
  },
  busbar: {
    question: 'What is a busbar?',
    explanation:
      'A busbar is a metal bar with a row of studs, where many cables share one connection to the battery.',
  },
  isolator: {
    question: 'What is an isolator?',
    explanation:
      'An isolator is a heavy-duty switch that cuts the power for repairs or in an emergency.',
  },
  fuse: {
    question: 'What does a fuse do?',
    explanation:
      'A fuse melts when too much current flows, before its cable can overheat and start a fire.',
  },
  rcd: {
    question: 'What is an RCD?',
    explanation:
      'An RCD cuts the mains in a split second if current leaks to earth, which protects you from electric shock.',
  },
} as const satisfies Record<string, GlossaryEntry>;

export type GlossaryTermId = keyof typeof GLOSSARY;
