import {z} from 'zod';
import {instant, name, shopRecord, uuid, version} from './fields';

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
