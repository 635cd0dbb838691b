import {SHEET_LIMITS} from '@coffee/domain';
import {getDocumentAsync} from 'expo-document-picker';
import type {Upload} from '../../../store';
import {bytesOf} from './device';

/** Opens the system's file picker. Android gives CSV files many media types, so any file may be chosen. */
export async function pickSheet(): Promise<Upload | undefined> {
  const {assets} = await getDocumentAsync({base64: false});
  const asset = assets?.[0];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > SHEET_LIMITS.bytes) {
    const most = SHEET_LIMITS.bytes / 1024 / 1024;
    throw new Error(`The file is larger than ${most} MB.`);
  }
  return {
    name: asset.name,
    type: 'application/octet-stream',
    bytes: await bytesOf(asset),
  };
}
