import {readShop, writeShop} from '../../http/call';
import type {Handlers} from '../../http/call';
import {createNote, deleteNote, getNote, listNotes, updateNote} from './notes';
import {baristasReport, coachingReport} from './report';

export const baristaHandlers = {
  getBaristasReport: call =>
    readShop(call, scope => baristasReport(scope, call.query)),
  getCoachingReport: call =>
    readShop(call, scope => coachingReport(scope, call.query)),
  listNotes: call => readShop(call, scope => listNotes(scope, call.query)),
  getNote: call => readShop(call, scope => getNote(scope, call.params.id)),
  createNote: call => writeShop(call, scope => createNote(scope, call.body)),
  updateNote: call =>
    writeShop(call, scope => updateNote(scope, call.params.id, call.body)),
  deleteNote: call =>
    writeShop(call, scope =>
      deleteNote(scope, call.params.id, call.query.version),
    ),
} satisfies Partial<Handlers>;
