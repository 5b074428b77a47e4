import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { longText, shortText } from './fields';

export const announcementEndpoints = {
  announce: {
    method: 'POST',
    path: '/announcements',
    access: 'staff',
    summary: 'Notify everyone who has an account',
    input: z.object({ title: shortText('Enter a title.'), body: longText('Write the announcement.') }),
    output: z.object({ recipients: z.number() }),
  },
} satisfies Endpoints;
