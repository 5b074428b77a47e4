import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { countOf } from '@/domain/rules/text';
import type { EntryPlan } from '@/hooks/entryPlan';

export function TeamFooter({ plan }: { plan: EntryPlan }): ReactElement {
  const navigation = useNavigation();
  const { teamId, division, check } = plan;
  const registrationId = plan.roster.data?.registrationId;
  if (registrationId)
    return (
      <Button
        label="View entry"
        variant="black"
        onPress={() => navigation.navigate('Entry', { registrationId })}
      />
    );

  const held = division && check ? [...check.unfit, ...check.unsigned].map(({ id }) => id) : [];
  return (
    <>
      <Button
        label="Register"
        variant={check?.entering.length === 0 ? 'pale' : 'orange'}
        disabled={!division || !check || held.length > 0}
        onPress={() =>
          division &&
          navigation.navigate('Register', {
            tournamentId: division.tournamentId,
            divisionId: division.id,
            teamId,
          })
        }
      />
      {!division && (
        <Text variant="small" tone="quiet" align="center">
          Choose a division above to register.
        </Text>
      )}
      {held.length > 0 && (
        <Row justify="center">
          <Text
            variant="small"
            tone="quiet"
          >{`${countOf(held.length, 'player needs', 'players need')} attention`}</Text>
          <TextButton label="Leave them off" onPress={() => plan.leaveOff(held)} />
        </Row>
      )}
    </>
  );
}
