import type {Period} from '@coffee/domain';
import {mapPage, pageRows} from '../../../db/paging';
import {decodeReasons} from '../../../db/ratingColumns';
import {findRows} from '../../../scope/records';
import {reasonsFrom} from '../../feedback/feedback';
import {upTo, yesOrNo} from './table';
import type {ExportTable} from './table';

export const feedbackTable = ({from, to}: Period): ExportTable => ({
  columns: {
    Date: 'text',
    Time: 'time',
    Rating: 'count',
    Barista: 'text',
    Customer: 'text',
    Comment: 'text',
    Reviewed: 'text',
    Note: 'text',
    'Order ID': 'text',
    Reasons: 'text',
    'Reasons from': 'text',
  },
  async page(scope, paging) {
    const page = await pageRows(
      scope.db
        .selectFrom('feedback')
        .selectAll()
        .where('shop', '=', scope.shop.key)
        .where(upTo('day', from, to, paging)),
      paging,
      {by: {day: 'text', createdAt: 'int', id: 'text'}, direction: 'asc'},
    );
    const staff = await findRows(
      scope,
      'staff',
      page.items.flatMap(row => row.servedBy ?? []),
    );
    return mapPage(page, row => [
      row.day,
      row.createdAt,
      row.rating,
      staff.get(row.servedBy ?? '')?.displayName ?? null,
      row.firstName,
      row.comment,
      yesOrNo(row.reviewed),
      row.note,
      row.orderId,
      decodeReasons(row.reasons).join(', ') || null,
      reasonsFrom(row),
    ]);
  },
});
