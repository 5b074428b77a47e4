import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { loadQrReader } from '@/services/scanner';

export type CameraState = 'closed' | 'opening' | 'open' | 'denied' | 'failed' | 'noReader';

interface PassCamera {
  state: CameraState;
  open: () => void;
  close: () => void;
  fail: () => void;
}

export function usePassCamera(): PassCamera {
  const [state, setState] = useState<CameraState>('closed');
  // Loaded with the screen, while there is still a connection.
  const reader = useQuery({
    queryKey: ['qrReader'],
    queryFn: () => loadQrReader().then(() => true),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (state !== 'denied') return undefined;
    const foreground = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setState('closed');
    });
    return () => foreground.remove();
  }, [state]);

  const prepare = async (): Promise<CameraState> => {
    if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'denied';
    return (reader.data ?? (await reader.refetch({ cancelRefetch: false })).data) ? 'open' : 'noReader';
  };
  const fail = (): void => setState('failed');

  return {
    state,
    open: () => {
      setState('opening');
      prepare().then(setState, fail);
    },
    close: () => setState('closed'),
    fail,
  };
}
