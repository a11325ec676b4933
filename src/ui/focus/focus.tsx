// On a phone, native screens and dialogs move the focus themselves.
import type { FocusScopeProps } from './types';

export const hasKeyboard = () => false;

export function useFocusReturn() {}

export const FocusScope = ({ children }: FocusScopeProps) => children;

export const SkipLink = () => null;
