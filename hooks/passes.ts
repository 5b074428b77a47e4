import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { raiseBrightness, restoreBrightness } from '@/services/brightness';
import { type Read, useRead, useWrite, type Write } from './query';

export function useMyPasses(): Read<'listMyPasses'> {
  return useRead('passes', 'listMyPasses', {});
}

export function useReissuePass(): Write<'reissuePass'> {
  return useWrite('reissuePass', ['passes']);
}

/** For as long as the screen is in front. iOS would keep the level after the member left the app. */
export function useFullBrightness(): void {
  useFocusEffect(
    useCallback(() => {
      raiseBrightness();
      const foreground = AppState.addEventListener('change', (state) =>
        state === 'active' ? raiseBrightness() : restoreBrightness(),
      );
      return () => {
        foreground.remove();
        restoreBrightness();
      };
    }, []),
  );
}
