import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '@i18n/translate';
import {
  Blend,
  Button,
  Column,
  corner,
  Icon,
  IconButton,
  palette,
  Row,
  size,
  space,
  Text,
} from '@ui';
import { CodeCamera, openSettings } from '@ui/camera/CodeCamera';
import type { CameraReport, CameraStatus } from '@ui/camera/types';
import { Viewfinder } from '@ui/camera/Viewfinder';

function NoCamera({
  status,
  onRetry,
}: {
  status: Exclude<CameraStatus, 'starting' | 'live'>;
  onRetry(): void;
}) {
  const toSettings = status === 'denied' && openSettings;
  return (
    <Column align="center" style={styles.excuse}>
      <View style={styles.disc}>
        <Icon name="cameraOff" size={44} color={palette.onSolid} />
      </View>
      <Text kind="title" color={palette.onSolid} centred>
        {t(`scan.camera.${status}.title`)}
      </Text>
      <Text color={palette.onNavy} centred>
        {t(`scan.camera.${status}.body`, {
          context: openSettings ? null : 'browser',
        })}
      </Text>
      <Button
        kind="soft"
        icon={toSettings ? 'settings' : 'retry'}
        label={t(toSettings ? 'scan.openSettings' : 'scan.tryAgain')}
        onPress={toSettings || onRetry}
      />
    </Column>
  );
}

interface Props {
  paused?: boolean;
  /** The room that the status bar takes. */
  clearance: number;
  onRead(code: string): void;
  onClose(): void;
  children: ReactNode;
}

/** The camera's picture with its controls, or the reason that there is none. */
export function CameraStage({
  paused,
  clearance,
  onRead,
  onClose,
  children,
}: Props) {
  const [{ status, hasTorch }, setReport] = useState<CameraReport>({
    status: 'starting',
  });
  const [torch, setTorch] = useState(false);
  const [attempt, setAttempt] = useState(0);

  function retry() {
    setReport({ status: 'starting' });
    setTorch(false);
    setAttempt(attempt + 1);
  }

  return (
    <Blend name="navy" style={styles.stage}>
      {!paused && (
        <CodeCamera
          key={attempt}
          torch={torch}
          onRead={onRead}
          onReport={setReport}
        />
      )}
      <Row
        justify="space-between"
        style={[
          styles.bar,
          status === 'live' && styles.shaded,
          { paddingTop: clearance + space.lg },
        ]}
      >
        <IconButton
          look="glass"
          icon="dismiss"
          label={t('scan.close')}
          onPress={onClose}
        />
        <Text role="heading" kind="title" color={palette.onSolid}>
          {t('scan.title')}
        </Text>
        <View style={styles.slot}>
          {hasTorch && (
            <IconButton
              look={torch ? 'card' : 'glass'}
              icon={torch ? 'torchOff' : 'torch'}
              label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setTorch(!torch)}
            />
          )}
        </View>
      </Row>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.stage}
        contentContainerStyle={styles.middle}
      >
        {status === 'live' || status === 'starting' ? (
          <>
            <Viewfinder />
            <View style={[styles.hint, styles.shaded]}>
              <Text kind="strong" color={palette.onSolid} centred>
                {t('scan.aim')}
              </Text>
            </View>
          </>
        ) : (
          <NoCamera status={status} onRetry={retry} />
        )}
      </ScrollView>
      {children}
    </Blend>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  bar: { padding: space.lg },
  shaded: { backgroundColor: palette.scrim },
  slot: { width: size.target },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.lg,
  },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.round,
  },
  excuse: { maxWidth: 340 },
  disc: {
    padding: space.xxl,
    borderRadius: corner.round,
    backgroundColor: palette.glass,
  },
});
