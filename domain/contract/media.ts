import { z } from 'zod';
import { type Endpoints, NoInput } from './endpoint';

export const mediaEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    access: 'staff',
    summary: 'Upload a flyer or a reel',
    upload: true,
    input: NoInput,
    output: z.object({ url: z.string() }),
  },
} satisfies Endpoints;
