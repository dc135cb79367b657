import { create } from 'zustand';

/** `network`: the phone has one. `server`: the last attempt to reach the server was answered. */
export const useConnection = create(() => ({ network: true, server: true }));

const selectOnline = ({ network, server }) => network && server;

export const useOnline = () => useConnection(selectOnline);
export const isOnline = () => selectOnline(useConnection.getState());

export function noteServerReached(server) {
  if (useConnection.getState().server !== server) useConnection.setState({ server });
}
