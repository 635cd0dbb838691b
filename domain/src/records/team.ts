import {z} from 'zod';
import {LIMITS} from '../limits';
import {REASONS} from './feedback';
import {
  anyId,
  date,
  instant,
  name,
  pageQuery,
  shopRecord,
  text,
  uuid,
  version,
} from './fields';

export const staffInput = z.object({
  id: uuid,
  displayName: name,
  active: z.boolean().optional(),
});
export const staffPatch = staffInput
  .omit({id: true})
  .partial()
  .extend({version});
export const staffSchema = shopRecord.extend({
  displayName: z.string(),
  active: z.boolean(),
  createdAt: instant,
});
export type Staff = z.infer<typeof staffSchema>;

export const MOST_TIED_RATINGS = 20;
const reason = z.enum(REASONS);

export const noteInput = z.object({
  id: uuid,
  staffId: anyId,
  date,
  text: text(LIMITS.commentLength).min(1, 'Write the note'),
  reason: reason.nullish(),
  feedbackIds: z
    .array(anyId)
    .max(MOST_TIED_RATINGS, `Choose at most ${MOST_TIED_RATINGS} ratings`)
    .optional(),
});
export const notePatch = noteInput
  .omit({id: true, staffId: true})
  .partial()
  .extend({version});
/** The owner's own; neither the service nor the barista sees it. */
export const noteSchema = shopRecord.extend({
  staffId: anyId,
  date,
  text: z.string(),
  reason: reason.nullable(),
  /** The ratings that it is about. One may have been withdrawn since. */
  feedbackIds: z.array(anyId),
  createdAt: instant,
});
export type CoachingNote = z.infer<typeof noteSchema>;

export const notesQuery = pageQuery.extend({staffId: anyId.optional()});
export const coachingQuery = z.object({staffId: anyId, date});
