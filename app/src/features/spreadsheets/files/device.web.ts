import {ROUTES} from '@coffee/domain';
import type {DocumentPickerAsset} from 'expo-document-picker';
import {call} from '../../../store';
import {toast} from '../../../utils/toast';
import {fileOf, type ExportOrder} from './order';

/** The browser may still be reading the file after the click. */
const KEEP_URL = 60_000;

export async function bytesOf({
  file,
}: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array((await file?.arrayBuffer()) ?? []);
}

export async function deliverExport(order: ExportOrder): Promise<void> {
  const {name, ...query} = order;
  const {route, fileName} = fileOf(order);
  const bytes = (await (route === 'exportCsv'
    ? call(route, {name, ...query})
    : call(route, query))) as ArrayBuffer;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([bytes], {type: ROUTES[route].produces}),
  );
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL);
  toast(`Downloaded ${link.download}`);
}
