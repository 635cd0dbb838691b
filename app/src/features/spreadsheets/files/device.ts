import {fillPath, ROUTES} from '@coffee/domain';
import type {DocumentPickerAsset} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {engine} from '../../../services/engine';
import {call} from '../../../store';
import {fileOf, type ExportOrder} from './order';

export const bytesOf = ({uri}: DocumentPickerAsset): Promise<Uint8Array> =>
  new File(uri).bytes();

/** A guest Wi-Fi answers with its sign-in page instead. */
function isOurs(file: File, firstBytes: string): boolean {
  const handle = file.open();
  try {
    return handle.readBytes(3).join() === firstBytes;
  } finally {
    handle.close();
  }
}

/** Downloads straight to disk, as years of movements would not fit in memory, and opens the share sheet. */
export async function deliverExport(
  order: ExportOrder,
  serverUrl: string,
): Promise<void> {
  const {shopId, name, ...query} = order;
  const {route, fileName, firstBytes, UTI} = fileOf(order);
  // The download cannot explain a failure or renew a token; an ordinary call does both.
  await call('getShop', {shopId});
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const path = fillPath(ROUTES[route].path, {shopId, name});
  const file = await File.downloadFileAsync(
    `${serverUrl}${path}?${new URLSearchParams(query)}`,
    new File(folder, fileName),
    {headers: {authorization: `Bearer ${await engine.session.accessToken()}`}},
  ).catch(() => undefined);
  if (!file || !isOurs(file, firstBytes))
    throw new Error('The download did not finish. Try again.');
  await shareAsync(file.uri, {mimeType: ROUTES[route].produces, UTI});
}
