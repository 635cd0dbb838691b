import {previewStock} from '@coffee/domain';
import type {
  FileChoices,
  ImportChoices,
  OpenedFile,
  RowEdits,
  SheetEntry,
  SheetFields,
  StockPreview,
} from '@coffee/domain';
import {useMemo, useState} from 'react';
import {call, useAll, useShop, type Upload} from '../../store';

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

export interface StockImport {
  preview: StockPreview;
  entries: SheetEntry[];
  /** Whether the owner has changed anything. */
  touched: boolean;
  choose: (choices: ImportChoices) => void;
  edit: (row: number, fields: Partial<SheetFields>) => void;
}

/** Reads the cells on the device, with the server's own rules, so each change shows at once. */
export function useImport({cells}: OpenedFile): StockImport {
  const {name, currency} = useShop().shop;
  const {data: items} = useAll('listStockItems');
  const [choices, setChoices] = useState<ImportChoices>({});
  const [edits, setEdits] = useState<RowEdits>({});
  const read = useMemo(() => {
    const itemNames = items?.map(item => item.name) ?? [];
    return previewStock(cells, {name, currency, itemNames}, choices, edits);
  }, [cells, name, currency, items, choices, edits]);
  return {
    ...read,
    touched: Object.keys({...choices, ...edits}).length > 0,
    choose: more => setChoices(all => ({...all, ...more})),
    edit: (row, fields) =>
      setEdits(all => ({...all, [row]: {...all[row], ...fields}})),
  };
}
