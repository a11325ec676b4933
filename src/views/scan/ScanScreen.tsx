import { useContext } from 'react';
import { BannerHeight } from '@ui';
import { useScan } from '@viewmodels/scan/useScan';
import { CodeReader } from './CodeReader';

export function ScanScreen() {
  return <CodeReader {...useScan()} offset={useContext(BannerHeight)} />;
}
