import { create } from 'zustand';

/** Online means that the facility's server answers: gym Wi-Fi can be up with the server out of reach. */
export const useConnection = create(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

export function useOnline(): boolean {
  return useConnection((connection) => connection.online);
}

/** Calls back each time the server comes back into reach. Returns the way to stop. */
export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe(({ online }) => {
    if (online) listener();
  });
}
