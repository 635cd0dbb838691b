import type {CoachingNote} from '@coffee/domain';
import {useAll, type Marked} from '../../store';

/** One barista's notes, newest first, out of the shop's list that is kept ready for offline use. */
export const useNotes = (staffId: string): Marked<CoachingNote>[] =>
  useAll('listNotes').data?.filter(note => note.staffId === staffId) ?? [];
