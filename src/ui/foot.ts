import { offered, type Action, type Offered } from './Button';

/** The buttons at the foot of a screen or a sheet. */
export interface Foot {
  /** The last is the main one, unless there is a form to submit. */
  actions?: Offered<Action>;
  /** Its refusals show above the buttons. */
  form?: { problem: string | null; submit(): unknown };
  /** The main button, which submits the form. */
  submit?: Omit<Action, 'onPress'>;
}

export const footActions = ({ actions = [], form, submit }: Foot) =>
  offered([...actions, form && submit && { ...submit, onPress: form.submit }]);
