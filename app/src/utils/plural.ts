import {formatNumber} from '@coffee/domain';
import {locale} from './locale';

/** "1 order", "1,200 orders". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count, {}, locale)} ${count === 1 ? one : many}`;
}
