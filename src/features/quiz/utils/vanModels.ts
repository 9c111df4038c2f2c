const MAX_SUGGESTION_COUNT = 4;

const COMMON_VAN_MODELS = [
  'Mercedes Sprinter',
  'Ford Transit',
  'VW Transporter',
  'Fiat Ducato',
  'VW Crafter',
  'Ford Transit Custom',
  'Peugeot Boxer',
  'Citroën Relay',
  'Vauxhall Vivaro',
  'Vauxhall Movano',
  'Renault Master',
  'Renault Trafic',
  'Mercedes Vito',
  'MAN TGE',
  'Iveco Daily',
  'VW Caddy',
  'Citroën Dispatch',
  'Citroën Berlingo',
  'Peugeot Expert',
  'Toyota Proace',
  'Toyota HiAce',
  'Nissan Primastar',
  'Nissan NV200',
  'Maxus Deliver 9',
  'LDV Convoy',
  'Mazda Bongo',
];

/** Lower-case words without diacritics, so that "citroen" matches "Citroën". */
function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/\w+/g) ?? []
  );
}

/** Returns models in which every typed word starts a word, and none once `text` is a model. */
export function suggestVanModels(text: string): string[] {
  const typedWords = splitWords(text);
  if (typedWords.length === 0 || COMMON_VAN_MODELS.includes(text)) return [];

  return COMMON_VAN_MODELS.filter((model) => {
    const modelWords = splitWords(model.replace('VW', 'VW Volkswagen'));
    return typedWords.every((prefix) => modelWords.some((word) => word.startsWith(prefix)));
  }).slice(0, MAX_SUGGESTION_COUNT);
}
