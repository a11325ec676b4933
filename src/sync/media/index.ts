import { mediaQueries } from '@models/media/queries';
import { newId } from '@services/device/ids';
import { fetchPage } from '@services/firebase/listen';
import { openFolder } from '@services/media/folder';
import { markUpload } from '@services/media/markUpload';
import { clearScratchFiles } from '@services/media/scratchFiles';
import type { AreaSync, Workspace } from '../context';
import { startErasures } from './erasures';
import { startUploads, type Uploads } from './uploads';

const running = new WeakMap<Workspace, Uploads>();

export const uploadsOf = (workspace: Workspace) =>
  running.get(workspace) ?? null;

export const mediaSync: AreaSync = {
  start(workspace) {
    const { backend, store } = workspace;
    const { userId, companyId } = store.getState().claims;
    const uploads = startUploads({
      ...workspace,
      newId,
      folder: openFolder(`${userId}-${companyId}`),
      fetchOwn: id =>
        fetchPage(backend, companyId, mediaQueries.own(userId, id)),
      mark: (id, state) => markUpload(backend, id, state),
    });
    running.set(workspace, uploads);
    const stopErasing = startErasures(workspace, uploads);
    return () => {
      uploads.stop();
      stopErasing();
    };
  },
  forget: workspace =>
    Promise.all([uploadsOf(workspace)?.dropNeverQueued(), clearScratchFiles()]),
};
