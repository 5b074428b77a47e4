import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { ScheduleDay } from '@/domain/contract/schedule';
import type { Day } from '@/domain/rules/calendar';
import { MINUTE } from '@/domain/rules/facilityTime';
import { api } from '@/services/api';
import { type PagedRead, type Read, usePages, useRead } from './query';
import { useToday } from './useToday';

/** From today on, which is kept on the phone, or from an earlier day, which is not. */
export function useSchedule(from?: Day): PagedRead<ScheduleDay> {
  const cache = useQueryClient();
  const today = useToday();
  const fetchedFor = useRef(today);

  // Statuses change at midnight, and the tabs stay open through it.
  useEffect(() => {
    if (fetchedFor.current !== today) void cache.invalidateQueries({ queryKey: ['schedule'] });
    fetchedFor.current = today;
  }, [cache, today]);

  return usePages([from ? 'games' : 'schedule', 'getSchedule', { from }], async (cursor) => {
    const { days, next } = await api('getSchedule', { from: cursor ?? from });
    return { items: days, next };
  });
}

export function useUpNext(): Read<'getUpNext'> {
  return useRead('schedule', 'getUpNext', {}, { refetchInterval: 5 * MINUTE });
}
