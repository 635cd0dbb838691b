import {setImmediate as nextTurn} from 'node:timers/promises';
import {
  accountsFileName,
  EXPORT_NAMES,
  exportFileName,
  previewInSteps,
  SHEET_LIMITS,
} from '@coffee/domain';
import type {FastifyReply} from 'fastify';
import {found} from '../../errors';
import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {readUpload} from '../../http/requests';
import {viewShop} from '../../scope/shop';
import {importStock, itemNames} from './importStock';
import {openFile} from './openFile';
import {listStockImports, undoStockImport} from './undoImport';

function attach(reply: FastifyReply, type: string, fileName: string): void {
  reply.type(type);
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
}

export const spreadsheetHandlers = {
  previewStockImport: async call => {
    const shop = await readShop(call, async scope => ({
      ...scope.shop,
      itemNames: await itemNames(scope),
    }));
    const {bytes} = await readUpload(call.request, SHEET_LIMITS.bytes);
    const file = await openFile(bytes, call.query);
    const steps = previewInSteps(file.cells, shop, call.query);
    for (;;) {
      const step = steps.next();
      if (step.done) return {...step.value.preview, file};
      await nextTurn();
    }
  },

  confirmStockImport: call =>
    writeShop(call, scope => importStock(scope, call.body)),

  listStockImports: call =>
    readShop(call, scope => listStockImports(scope, call.query)),

  undoStockImport: call =>
    writeShop(call, scope =>
      undoStockImport(scope, call.params.id, call.query.keepUsed),
    ),

  exportCsv: async call => {
    const {services, params, query, reply} = call;
    const shop = await readShop(call, async scope => scope.shop);
    const name = found(
      EXPORT_NAMES.find(known => known === params.name),
      'export',
    );
    const {streamCsv} = await import('./exports/stream');
    attach(reply, 'text/csv; charset=utf-8', exportFileName(name, query));
    return streamCsv(name, shop, query, work => viewShop(services, call, work));
  },

  exportAccounts: async call => {
    const {services, query, reply} = call;
    const shop = await readShop(call, async scope => scope.shop);
    const {streamAccounts} = await import('./exports/accounts');
    const zip = await streamAccounts(shop, query, work =>
      viewShop(services, call, work),
    );
    attach(reply, 'application/zip', accountsFileName(query));
    return zip;
  },
} satisfies Partial<Handlers>;
