import {accountsFileName, exportFileName} from '@coffee/domain';
import type {DecimalSeparator, ExportName, Period} from '@coffee/domain';

export interface ExportOrder extends Period {
  shopId: string;
  name: ExportName | 'accounts';
  decimal: DecimalSeparator;
}

const CSV = {
  route: 'exportCsv',
  UTI: 'public.comma-separated-values-text',
  /** The byte-order mark. */
  firstBytes: '239,187,191',
} as const;
const ZIP = {
  route: 'exportAccounts',
  UTI: 'public.zip-archive',
  firstBytes: '80,75,3',
} as const;

export const fileOf = ({
  name,
  ...period
}: ExportOrder): (typeof CSV | typeof ZIP) & {fileName: string} =>
  name === 'accounts'
    ? {...ZIP, fileName: accountsFileName(period)}
    : {...CSV, fileName: exportFileName(name, period)};
