import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import type { ScreenProps } from '@/app/navigation/types';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useMe } from '@/hooks/account';
import { useForm } from '@/hooks/useForm';
import { useCurrentWaiver, useSignWaivers } from '@/hooks/waivers';
import { PendingWaiverRow } from './PendingWaiverRow';
import { WaiverText } from './WaiverText';

function wording(forMe: boolean, childCount: number): { title: string; agreement: string } {
  const agree = 'I have read this waiver and agree to it';
  if (childCount === 0) return { title: 'Sign the waiver', agreement: `${agree}.` };
  if (forMe)
    return {
      title: 'Sign for your family',
      agreement: `${agree}, for myself and as their parent or guardian.`,
    };
  return {
    title: `Sign for your ${childCount === 1 ? 'child' : 'children'}`,
    agreement: `${agree} as their parent or guardian.`,
  };
}

function SignedPage({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <Page title="Waiver" ghost="Sign" footer={<Button label="Done" variant="black" onPress={onDone} />}>
      <EmptyState
        icon="checkmark-circle"
        iconTone="good"
        title="Waiver signed"
        line="Your copy is under Account, Waivers. Games will show on Home."
      />
    </Page>
  );
}

export function SignWaiverScreen({ route, navigation }: ScreenProps<'SignWaiver'>): ReactElement {
  const waiver = useCurrentWaiver();
  const myId = useMe().data?.id;
  const scroller = useRef<ScrollView>(null);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [signed, setSigned] = useState(false);
  const { current, pending = [] } = waiver.data ?? {};
  const version = current?.version ?? 0;

  const mine = pending.filter(({ signer }) => signer === 'me');
  const isTicked = (id: string): boolean => ticks[id] ?? route.params?.playerIds?.includes(id) ?? true;
  const chosen = mine.map(({ id }) => id).filter(isTicked);
  const { title, agreement } = wording(
    chosen.some((id) => id === myId),
    chosen.filter((id) => id !== myId).length,
  );

  // The tick is kept as the version that it was given to, so that it never carries over to a newer text.
  const form = useForm(
    useSignWaivers(chosen.slice(1)),
    { signedForId: '', signedName: '', agreed: 0 },
    {
      toInput: ({ signedName, agreed }) => ({
        signedForId: chosen[0] ?? '',
        version,
        signedName,
        agreed: agreed === version,
      }),
      check: () => ({ signedForId: chosen.length === 0 ? 'Tick whom you are signing for.' : undefined }),
      // An invitation has only Home behind it, where nothing shows that the signature was taken.
      onSaved: () => (route.params?.playerIds ? setSigned(true) : navigation.goBack()),
    },
  );
  const [firstVersion, setFirstVersion] = useState(0);
  if (firstVersion === 0 && version !== 0 && !waiver.isFetching) setFirstVersion(version);
  const replaced = firstVersion !== 0 && version !== firstVersion;

  if (signed) return <SignedPage onDone={navigation.goBack} />;

  const sign = (): void => {
    scroller.current?.scrollToEnd();
    form.submit();
  };
  const footer =
    mine.length > 0 || form.busy ? (
      <Button label="Sign" busyLabel="Signing" variant="black" busy={form.busy} onPress={sign} />
    ) : (
      waiver.data && <Button label="Done" variant="black" onPress={navigation.goBack} />
    );

  return (
    <Page
      title={title}
      line={current ? `Version ${version}` : undefined}
      ghost="Sign"
      footer={footer}
      scrollRef={scroller}
    >
      <Loaded query={waiver}>
        {() => (
          <>
            {pending.map((one) => one.signer !== 'me' && <PendingWaiverRow key={one.id} pending={one} />)}
            {!current && (
              <EmptyState
                title="No waiver yet"
                line="The facility has not published its waiver. Look under Account, Waivers later."
              />
            )}
            {current && pending.length === 0 && (
              <EmptyState
                icon="checkmark-circle"
                iconTone="good"
                title="All signed"
                line="There is nothing left to sign."
              />
            )}
            {current && mine.length > 0 && (
              <>
                <WaiverText text={current.text} />
                <Notice
                  kind="waiting"
                  message={
                    replaced
                      ? `The waiver has just changed. Read version ${version} above, then agree to it.`
                      : null
                  }
                />
                <Row gap="xl" role="group" aria-label="Signing for">
                  {mine.map(({ id, name }) => (
                    <Checkbox
                      key={id}
                      label={id === myId ? `${name} (me)` : name}
                      checked={isTicked(id)}
                      onChange={(checked) => setTicks({ ...ticks, [id]: checked })}
                    />
                  ))}
                </Row>
                <FieldError message={chosen.length === 0 ? form.errors.signedForId : null} />
                <Field
                  label="Type your full name"
                  autoCapitalize="words"
                  autoComplete="off"
                  autoCorrect={false}
                  {...form.field('signedName')}
                />
                <Checkbox
                  label={agreement}
                  checked={form.values.agreed === version}
                  error={form.errors.agreed}
                  onChange={(checked) => form.set('agreed', checked ? version : 0)}
                />
                <Notice kind="error" message={form.message} />
              </>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
