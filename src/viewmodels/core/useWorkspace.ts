import { createContext, useContext, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import type { State } from '@store/store';
import { selectMember } from '@store/view';
import type { Workspace } from '@sync/context';
import type { Session } from '@sync/session';
import type { Signal } from '@sync/signal';

export const SessionContext = createContext<Session | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function provided<Value>(value: Value | null, what: string) {
  if (value === null) throw new Error(`No ${what} above this component`);
  return value;
}

export const useSignal = <Value>({ subscribe, get }: Signal<Value>) =>
  useSyncExternalStore(subscribe, get);

export const useSession = () => provided(useContext(SessionContext), 'session');
export const useOnline = () => useSignal(useSession().device.online);

export const useWorkspace = () =>
  provided(useContext(WorkspaceContext), 'workspace');
export const useStored = useSelector.withTypes<State>();

/** The signed-in user, with their profile, company and permissions. */
export const useMember = () => provided(useStored(selectMember), 'member');
