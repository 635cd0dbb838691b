import {quoted, textOf} from '../words/cells';
import {soundsLiquid} from '../words/customary';
import type {ParsedRow} from '../row/parseRow';
import type {ImportQuestion} from '../records';

const MOST_NAMES = 6;

function listed(names: string[]): string {
  const shown = names.slice(0, MOST_NAMES).map(quoted).join(', ');
  const more = names.length - MOST_NAMES;
  return more > 0 ? `${shown} and ${more} more` : shown;
}

type Wording = (names: string[]) => Omit<ImportQuestion, 'rows'>;

const ounces: Wording = names => {
  const liquids = names.filter(soundsLiquid);
  const others = names.filter(name => !soundsLiquid(name));
  const answers: ImportQuestion['answers'] = [
    {
      label: 'Weight',
      detail: '16 oz make a pound',
      choices: {ounces: 'weight'},
    },
    {
      label: 'Volume',
      detail: 'They are fluid ounces',
      choices: {ounces: 'volume'},
    },
  ];
  if (liquids.length > 0 && others.length > 0) {
    answers.unshift({
      label: 'Volume for liquids, weight for the rest',
      detail: `Volume: ${listed(liquids)}. Weight: ${listed(others)}`,
      choices: {ounces: 'byName'},
    });
  }
  return {
    text: 'Is “oz” a weight or a volume?',
    hint: `The file does not say for ${listed(names)}.`,
    answers,
  };
};

const gallons: Wording = names => ({
  text: 'Are the liquid measures US or imperial?',
  hint: `The file does not say for ${listed(names)}.`,
  answers: [
    {
      label: 'US',
      detail: 'A pint is 473 ml, and a gallon 3.79 L',
      choices: {gallons: 'us'},
    },
    {
      label: 'Imperial',
      detail: 'A pint is 568 ml, and a gallon 4.55 L',
      choices: {gallons: 'imperial'},
    },
  ],
});

/** Asks once for all the rows whose ounces or gallons have no size yet. */
export function measureQuestion(
  parsed: readonly ParsedRow[],
): ImportQuestion | undefined {
  for (const [choice, word] of Object.entries({ounces, gallons})) {
    const entries = parsed.flatMap(row =>
      row.waitsFor === choice ? row.entry : [],
    );
    if (entries.length === 0) continue;
    return {
      ...word(entries.map(({fields}) => textOf(fields.name))),
      rows: entries.map(({row}) => row),
    };
  }
  return undefined;
}
