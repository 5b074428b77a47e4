import type { ReactElement } from 'react';
import { FailureNotice } from '@/components/FailureNotice';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Stack } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import type { AlertPref } from '@/domain/contract/alertPrefs';
import { ALERTS } from '@/domain/rules/alerts';
import { useAlertPrefs, useSetAlertPref } from '@/hooks/alertPrefs';

export default function AlertSettingsScreen(): ReactElement {
  const prefs = useAlertPrefs();
  return (
    <Page title="Alert settings" line="Tell me when…" ghost="Alert">
      <Loaded query={prefs}>
        {({ items }) => (
          <Stack gap="none">
            {items.map((pref) => (
              <AlertSwitch key={pref.alertType} pref={pref} />
            ))}
          </Stack>
        )}
      </Loaded>
    </Page>
  );
}

function AlertSwitch({ pref: { alertType, enabled } }: { pref: AlertPref }): ReactElement {
  const save = useSetAlertPref();
  return (
    <>
      <Toggle
        label={ALERTS[alertType]}
        value={save.isPending ? save.variables.enabled : enabled}
        onChange={(wanted) => save.mutate({ alertType, enabled: wanted })}
      />
      <FailureNotice error={save.error} onRetry={() => save.variables && save.mutate(save.variables)} />
    </>
  );
}
