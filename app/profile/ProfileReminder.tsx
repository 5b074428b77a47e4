import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ProfileBar } from '@/components/ui/ProfileBar';
import { PROFILE_FIELDS, type ProfileField } from '@/domain/rules/profile';
import { listInWords } from '@/domain/rules/text';
import { useProfileState } from '@/hooks/account';

const WORDS: Record<ProfileField, string> = { dob: 'date of birth', name: 'name', phone: 'phone number' };

/** The dark bar. It draws only when the server has said that something is missing. */
export function ProfileReminder(): ReactElement | null {
  const navigation = useNavigation();
  const profile = useProfileState();
  if (profile.status !== 'incomplete') return null;
  return (
    <ProfileBar
      done={PROFILE_FIELDS.length - profile.missing.length}
      total={PROFILE_FIELDS.length}
      line={`Add your ${listInWords(profile.missing.map((field) => WORDS[field]))}`}
      onPress={() => navigation.navigate('FinishProfile')}
    />
  );
}
