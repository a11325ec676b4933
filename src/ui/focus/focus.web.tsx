import { useEffect, useState } from 'react';
import { t } from '@i18n/translate';
import type { FocusScopeProps } from './types';

/** A touch screen's keyboard does not count: its Return is pressed to put it away. */
export const hasKeyboard = () => !matchMedia('(pointer: coarse)').matches;

const focused = () => document.activeElement as HTMLElement;
const focusIsLost = () => focused() === document.body;

const focusScreen = () =>
  document
    .querySelector<HTMLElement>('.screen[data-leads=true]:not([inert])')
    ?.focus({ preventScroll: true });

/** Gives the focus back, on unmount, to whatever opened the caller, or to the screen if that has gone. */
export function useFocusReturn() {
  const [opener] = useState(focused);
  useEffect(
    () => () => {
      if (focusIsLost()) opener.focus({ preventScroll: true });
      if (focusIsLost()) focusScreen();
    },
    [opener],
  );
  return opener;
}

/** A screen takes the focus as it comes into view, and cannot be reached while it is hidden. */
export function FocusScope({ hidden, leads, children }: FocusScopeProps) {
  const opener = useFocusReturn();
  useEffect(() => {
    const inUse =
      focused() !== opener && focused().closest('.screen:not([inert])');
    if (leads && !hidden && !inUse) focusScreen();
  }, [hidden, leads, opener]);
  return (
    <div className="screen" data-leads={leads} inert={hidden} tabIndex={-1}>
      {children}
    </div>
  );
}

export const SkipLink = () => (
  <button type="button" className="skip" onClick={focusScreen}>
    {t('common.skipMenu')}
  </button>
);
