import * as z from 'zod';

export const sensitivitySchema = z.enum(['low', 'normal', 'high']);
export type Sensitivity = z.infer<typeof sensitivitySchema>;

export const SENSITIVITIES = sensitivitySchema.options;
