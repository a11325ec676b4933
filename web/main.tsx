import { createRoot } from 'react-dom/client';
import mediaStore from '@deployment/media-store';
import settings from '@deployment/settings';
import { isDark } from '@ui';
import { App } from '../App.tsx';

document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';

// Without this, a browser short of space may evict the queue of unsent work.
void navigator.storage.persist();

const root = document.getElementById('root');
if (root)
  createRoot(root).render(<App settings={settings} mediaStore={mediaStore} />);
