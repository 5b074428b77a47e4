import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PlayerRow } from '@/app/teams/PlayerRow';
import { RemindEveryone } from '@/app/teams/RemindEveryone';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Stack } from '@/components/ui/Stack';
import { Status } from '@/components/ui/Status';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { space } from '@/constants/space';
import type { RosterPlayer } from '@/domain/contract/teams';
import { describeBlockers, FULL_ROSTER } from '@/domain/rules/registration';
import type { RosterCheck } from '@/domain/rules/rosterCheck';
import { countOf } from '@/domain/rules/text';
import { useMe } from '@/hooks/account';
import type { EntryPlan } from '@/hooks/entryPlan';

/** More would push the waivers and the fee out of sight. */
const LEFT_OFF_SHOWN = 2;

/** Every blocker at once, each with its fix. */
export function EntryChecks({ plan, check }: { plan: EntryPlan; check: RosterCheck }): ReactElement {
  const navigation = useNavigation();
  const myName = useMe().data?.name ?? 'You';
  const { entering, unfit, unsigned, leftOff, ownerUnsigned } = check;
  const [unfolded, setUnfolded] = useState(false);
  const folded = !unfolded && leftOff.length > LEFT_OFF_SHOWN;
  const size = countOf(entering.length, 'player');
  const toSign = unsigned.length + Number(ownerUnsigned);
  const published = plan.roster.data?.waiverPublished;
  const row = (player: RosterPlayer): ReactElement => (
    <PlayerRow key={player.id} everyFix player={player} plan={plan} />
  );

  return (
    <>
      <Stack style={styles.step}>
        <SectionTitle
          title="1 · Roster"
          trailing={
            unfit.length > 0 ? (
              <Status kind="bad" label={`${unfit.length} to fix`} />
            ) : (
              <Status kind="good" label={size} />
            )
          }
        />
        {(folded ? unfit : [...unfit, ...leftOff]).map(row)}
        {folded && (
          <Row>
            <TextButton label={`Show the ${leftOff.length} left off`} onPress={() => setUnfolded(true)} />
          </Row>
        )}
        {leftOff.length > 0 && (
          <Text variant="small" tone="quiet">
            Players you leave off can be added until the tournament starts.
          </Text>
        )}
        {entering.length < FULL_ROSTER && (
          <Notice
            kind="waiting"
            message={`This entry has ${size}, and a game needs ${FULL_ROSTER}. You can still register.`}
            action={{
              label: 'Add players',
              onPress: () => navigation.navigate('AddPlayer', { teamId: plan.teamId }),
            }}
          />
        )}
      </Stack>
      <Stack style={styles.step}>
        <SectionTitle
          title="2 · Waivers"
          trailing={
            published &&
            (toSign > 0 ? (
              <Status kind="waiting" label={`${toSign} to sign`} />
            ) : (
              <Status kind="good" label="All signed" />
            ))
          }
        />
        {!published && (
          <Notice kind="error" message={`${describeBlockers([{ code: 'no_waiver' }])} Ask the front desk.`} />
        )}
        {ownerUnsigned && (
          <PersonRow
            name={myName}
            statuses={[{ kind: 'waiting', label: 'Your waiver' }]}
            actions={
              <TextButton
                label="Sign"
                accessibilityLabel="Sign your waiver"
                onPress={() => navigation.navigate('SignWaiver')}
              />
            }
          />
        )}
        {unsigned.map(row)}
        <RemindEveryone plan={plan} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ step: { paddingVertical: space.xs } });
