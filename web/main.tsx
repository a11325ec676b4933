import { createRoot } from 'react-dom/client';
import mediaStore from '@deployment/media-store';
import settings from '@deployment/settings';
import { App } from '../App.tsx';
import { onKeyDown } from './keyboard';

document.addEventListener('keydown', onKeyDown, { capture: true });

// Without this, a browser short of space may evict the queue of unsent work.
void navigator.storage.persist();

const root = document.getElementById('root');
if (root)
  createRoot(root).render(<App settings={settings} mediaStore={mediaStore} />);
