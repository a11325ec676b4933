import {
  NavigationRouteContext,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import { askBeforeClosing } from './askBeforeClosing';
import { confirmDiscard } from './confirm';

export interface Typing {
  dirty: boolean;
  sending?: boolean;
  isSaved(): boolean;
}

interface Count {
  get(): number;
  set(count: number): void;
}

/** The count of forms that are unsaved or still saving, for which the app puts off a reload. */
export const UnsavedForms = createContext<Count>({ get: () => 0, set() {} });

export function useCountAsUnsaved(unsaved: boolean) {
  const count = useContext(UnsavedForms);
  useEffect(() => {
    if (!unsaved) return;
    count.set(count.get() + 1);
    return () => count.set(count.get() - 1);
  }, [count, unsaved]);
}

function useClosingGuard({ dirty, sending = false }: Typing) {
  useEffect(() => (dirty ? askBeforeClosing() : undefined), [dirty]);
  useCountAsUnsaved(dirty || sending);
}

function useRouteGuard(form: Typing) {
  const navigation = useNavigation();
  usePreventRemove(form.dirty, async ({ data }) => {
    if (form.isSaved() || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });
}

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard(form: Typing) {
  useClosingGuard(form);
  useRouteGuard(form);
}

function RouteGuard({ form }: { form: Typing }) {
  useRouteGuard(form);
  return null;
}

/** A list that stands beside the navigator has no route to guard, and is told of the typing instead. */
export const TypingListener = createContext<(dirty: boolean) => void>(() => {});

/** Guards a sheet's unsaved typing. */
export function LeaveGuard({ form }: { form: Typing }) {
  const tell = useContext(TypingListener);
  useEffect(() => {
    tell(form.dirty);
    return () => tell(false);
  }, [form.dirty, tell]);
  useClosingGuard(form);
  return useContext(NavigationRouteContext) && <RouteGuard form={form} />;
}
