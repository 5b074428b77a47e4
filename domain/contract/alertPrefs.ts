import { z } from 'zod';
import { ALERT_TYPES } from '../rules/alerts';
import { type Endpoints, NoInput } from './endpoint';
import { pageOf } from './fields';

const AlertType = z.enum(ALERT_TYPES, `Choose one of ${ALERT_TYPES.join(', ')}.`);

export const AlertPref = z
  .object({ userId: z.string(), alertType: AlertType, enabled: z.boolean() })
  .meta({ id: 'AlertPref' });
export type AlertPref = z.infer<typeof AlertPref>;

export const alertPrefEndpoints = {
  listAlertPrefs: {
    method: 'GET',
    path: '/alert-prefs',
    access: 'staff',
    summary: 'My setting for every type of alert',
    input: NoInput,
    output: pageOf(AlertPref),
  },
  setAlertPref: {
    method: 'PUT',
    path: '/alert-prefs/:alertType',
    access: 'staff',
    summary: 'Turn one type of alert on or off for me',
    input: z.object({ alertType: AlertType, enabled: z.boolean('Send true or false.') }),
    output: AlertPref,
  },
} satisfies Endpoints;
