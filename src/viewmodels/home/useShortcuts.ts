import { t, type TextKey } from '@i18n/translate';
import type { Glyph } from '@ui/glyphs';
import { useNavigate } from '../core/useNavigate';

/** The ways of reporting a fault that the user's profile allows. */
export function useShortcuts() {
  const { to, mayOpen } = useNavigate();
  const shortcut = (
    screen: 'Scan' | 'NewRequest' | 'Assistant',
    icon: Glyph,
    label: TextKey,
  ) => mayOpen(screen) && { icon, label: t(label), onPress: () => to(screen) };
  return {
    scan: shortcut('Scan', 'scan', 'home.shortcuts.scan'),
    report: shortcut('NewRequest', 'add', 'home.shortcuts.report'),
    assistant: shortcut('Assistant', 'assistant', 'home.shortcuts.assistant'),
  };
}
