import { t, type TextKey } from '@i18n/translate';
import type { Glyph } from '@ui/glyphs';
import { useActions } from '../core/useActions';
import { useNavigate } from '../core/useNavigate';

/** The ways of reporting a fault. Someone who reads figures and does no repairs leads with those instead of the scanner. */
export function useShortcuts() {
  const { to, mayOpen } = useNavigate();
  const repairs = useActions().holds('order.work');
  const shortcut = (
    screen: 'Dashboards' | 'Scan' | 'NewRequest' | 'Assistant',
    icon: Glyph,
    label: TextKey,
  ) => mayOpen(screen) && { icon, label: t(label), onPress: () => to(screen) };
  return {
    lead:
      (!repairs && shortcut('Dashboards', 'dashboard', 'kpi.title')) ||
      shortcut('Scan', 'scan', 'home.shortcuts.scan'),
    report: shortcut('NewRequest', 'add', 'home.shortcuts.report'),
    assistant: shortcut('Assistant', 'assistant', 'home.shortcuts.assistant'),
  };
}
