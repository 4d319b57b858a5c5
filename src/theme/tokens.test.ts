import tokens from './tokens.json';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['accent', 'success', 'warning', 'danger', 'info', 'neutral'];
const TEXT_PAIRS = [
  ...['background', 'card', 'input', 'neutralTint', 'accentTint'].flatMap((surface) => [
    ['text', surface],
    ['textMuted', surface],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    [tone, 'card'],
    [tone, 'background'],
  ]),
  ['onPrimary', 'primary'],
  ['onSelected', 'selected'],
  ['onApprove', 'approve'],
  ['onDanger', 'danger'],
  ['onSummaryCard', 'summaryCard'],
  ['onSummaryCardMuted', 'summaryCard'],
];

// The formulas of WCAG 2.2.
function getLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(tokens.colors))(
  'meets WCAG AA text contrast in the %s scheme',
  (_, colors) => {
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
