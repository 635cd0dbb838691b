import type {DecimalSeparator, ExportName, Period} from '@coffee/domain';

export interface ExportOrder extends Period {
  shopId: string;
  name: ExportName;
  decimal: DecimalSeparator;
}
