import { createContext, useContext } from 'react';
import { offered, type Action, type Offered } from './Button';
import { hasKeyboard } from './focus/focus';

/** The buttons at the foot of a screen or a sheet. */
export interface Foot {
  /** The last is the main one, unless there is a form to submit. */
  actions?: Offered<Action>;
  /** Its refusals show above the buttons. */
  form?: { problem: string | null; sending?: boolean; submit(): unknown };
  /** The main button, which submits the form. */
  submit?: Omit<Action, 'onPress'>;
}

export const submitAction = ({ form, submit }: Foot): Action | undefined =>
  form && submit && { ...submit, busy: form.sending, onPress: form.submit };

export const footActions = (foot: Foot) =>
  offered([...(foot.actions ?? []), submitAction(foot)]);

export const SubmitAction = createContext<Action | undefined>(undefined);

/** What Enter does in a one-line field, in a browser with a keyboard. */
export function useFormEnter() {
  const action = useContext(SubmitAction);
  return action && !action.disabled && hasKeyboard()
    ? action.onPress
    : undefined;
}
