import {previewStock} from '@coffee/domain';
import type {
  FileChoices,
  ImportChoices,
  ImportQuestion,
  SheetReading,
  OpenedFile,
  RowEdits,
  SheetFields,
} from '@coffee/domain';
import {useMemo, useState} from 'react';
import {call, useAll, useShop, type Upload} from '../../store';
import {locale} from '../../utils/locale';

export interface Opened {
  upload: Upload;
  file: OpenedFile;
}

/** The server turns a file into cells. */
export async function openUpload(
  upload: Upload,
  choices: FileChoices = {},
): Promise<Opened> {
  const {file} = await call('previewStockImport', {file: upload, ...choices});
  return {upload, file};
}

export type Answer = ImportQuestion['answers'][number];

export interface OpenImport extends SheetReading {
  /** What the owner has answered so far. */
  answers: Answer[];
  /** Whether the owner has changed anything. */
  touched: boolean;
  answer: (answer: Answer) => void;
  askAgain: () => void;
  choose: (choices: ImportChoices) => void;
  edit: (row: number, fields: Partial<SheetFields>) => void;
}

/** Reads the cells on the device, with the server's own rules, so each change shows at once. */
export function useImport({cells}: OpenedFile): OpenImport {
  const {name, currency, measures} = useShop().shop;
  const {data: items} = useAll('listStockItems');
  const [choices, setChoices] = useState<ImportChoices>({});
  const [given, setGiven] = useState<Answer[]>([]);
  const [edits, setEdits] = useState<RowEdits>({});
  const read = useMemo(() => {
    const itemNames = items?.map(item => item.name) ?? [];
    const shop = {name, currency, measures, itemNames, locale};
    return previewStock(cells, shop, choices, edits);
  }, [cells, name, currency, measures, items, choices, edits]);
  const choose = (more: ImportChoices): void =>
    setChoices(all => ({...all, ...more}));
  const chosen = Object.entries(choices);
  return {
    ...read,
    // A choice under Columns can overrule an answer.
    answers: given.filter(one =>
      Object.entries(one.choices).every(
        ([key, value]) => choices[key as keyof ImportChoices] === value,
      ),
    ),
    touched: chosen.length + Object.keys(edits).length > 0,
    answer: one => {
      choose(one.choices);
      setGiven([...given, one]);
    },
    askAgain: () => {
      const kept = chosen.filter(
        ([key]) => !given.some(one => key in one.choices),
      );
      setChoices(Object.fromEntries(kept));
      setGiven([]);
    },
    choose,
    edit: (row, fields) =>
      setEdits(all => ({...all, [row]: {...all[row], ...fields}})),
  };
}
