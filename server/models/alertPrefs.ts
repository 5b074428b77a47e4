import { prepared } from './queries';
import type { Tables } from './tables';

export const alertsTurnedOff = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('alertPrefs').select('alertType').where('userId', '=', userId).where('enabled', '=', 0),
);

export const saveAlertPref = prepared((db, { userId, alertType, enabled }: Tables['alertPrefs']) =>
  db
    .insertInto('alertPrefs')
    .values({ userId, alertType, enabled })
    .onConflict((clash) => clash.columns(['userId', 'alertType']).doUpdateSet({ enabled })),
);
