import { useQueryClient } from '@tanstack/react-query';
import { refreshTopics } from '@/services/cache';
import { type Read, useRead, useWrite, type Write } from './query';

export function useAlertPrefs(): Read<'listAlertPrefs'> {
  return useRead('alertPrefs', 'listAlertPrefs', {});
}

/** Stays pending until the list shows the change, so that a switch never flicks back. */
export function useSetAlertPref(): Write<'setAlertPref'> {
  const cache = useQueryClient();
  return useWrite('setAlertPref', ['alertPrefs'], () => refreshTopics(cache, ['alertPrefs']));
}
