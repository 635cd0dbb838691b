import {exportFileName} from '@coffee/domain';
import type {DocumentPickerAsset} from 'expo-document-picker';
import {call} from '../../../store';
import {toast} from '../../../utils/toast';
import type {ExportOrder} from './order';

/** The browser may still be reading the file after the click. */
const KEEP_URL = 60_000;

export async function bytesOf({
  file,
}: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array((await file?.arrayBuffer()) ?? []);
}

export async function deliverExport(order: ExportOrder): Promise<void> {
  const bytes = (await call('exportCsv', order)) as ArrayBuffer;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: 'text/csv'}));
  link.download = exportFileName(order.name, order);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL);
  toast(`Downloaded ${link.download}`);
}
