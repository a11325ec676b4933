import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Settings } from '@config/settings';
import { t } from '@i18n/translate';
import { Root } from '@navigation/Root';
import type { MediaStore } from '@services/media/MediaStore';
import { syncedAreas } from '@sync/areas';
import { openDevice } from '@sync/device';
import { startSession, type Session } from '@sync/session';
import { ConfirmHost, ToastHost } from '@ui';
import { UnsavedForms } from '@ui/overlays/confirmLeaving';
import { SessionContext } from '@viewmodels/core/useWorkspace';
import { CrashGuard } from '@views/shell/CrashGuard';

interface Props {
  settings: Settings;
  mediaStore: MediaStore | null;
}

function RunningSession({ settings, mediaStore }: Props) {
  const [session, setSession] = useState<Session | null>(null);
  useEffect(() => {
    const { device, close } = openDevice(settings, mediaStore);
    const started = startSession(device, syncedAreas);
    setSession(started);
    return () => void started.stop().then(close);
  }, [settings, mediaStore]);

  return (
    session && (
      <SessionContext value={session}>
        <UnsavedForms value={session.device.unsavedForms}>
          <Root />
        </UnsavedForms>
      </SessionContext>
    )
  );
}

export function App(props: Props) {
  return (
    <SafeAreaProvider>
      <StatusBar barStyle="light-content" />
      <CrashGuard title={t('common.appName')}>
        <RunningSession {...props} />
      </CrashGuard>
      <ConfirmHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
