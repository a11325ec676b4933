import { useIsFocused } from '@react-navigation/native';
import type { Scanned } from '@models/scan/lookUp';
import { useNavigate } from '../core/useNavigate';

export function useScan() {
  const { replace, back, mayOpen } = useNavigate();
  return {
    paused: !useIsFocused(),
    onClose: back,
    onFound({ kind, id }: Scanned) {
      if (!mayOpen(kind === 'asset' ? 'Asset' : 'NewRequest')) return false;
      if (kind === 'asset') replace('Asset', { assetId: id, source: 'qr' });
      else replace('NewRequest', { locationId: id, source: 'qr' });
      return true;
    },
  };
}
