import NetInfo from '@react-native-community/netinfo';
import { contract } from '@/domain/contract';
import { setOnline, useConnection } from '@/stores/connection';
import { api } from './api';
import { serverUrl } from './serverUrl';

const RETRY_MS = 3000;

/** Every call records whether the server answered, so this one needs no result. */
export function checkConnection(): void {
  api('ping', {}).catch(() => undefined);
}

/** Keeps the connection store true until the returned function is called. */
export function watchConnection(): () => void {
  const checkIfOffline = (): void => {
    if (!useConnection.getState().online) checkConnection();
  };
  // Left alone, NetInfo would ping an outside host.
  NetInfo.configure({ reachabilityUrl: serverUrl(contract.ping.path), reachabilityMethod: 'GET' });
  const stopListening = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? setOnline(false) : checkIfOffline(),
  );
  const timer = setInterval(checkIfOffline, RETRY_MS);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}
