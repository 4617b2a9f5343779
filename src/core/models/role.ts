import * as z from 'zod';

export const roleSchema = z.enum(['baby', 'parent']);
export type Role = z.infer<typeof roleSchema>;
