import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@i18n/translate';
import {
  BannerHeight,
  Icon,
  palette,
  Row,
  space,
  Text,
  tones,
  Touch,
  useDesk,
} from '@ui';
import { useNavigate } from '@viewmodels/core/useNavigate';
import { useOnline } from '@viewmodels/core/useWorkspace';
import { useSyncBanner } from '@viewmodels/shell/useShell';

interface Props {
  banner: ReturnType<typeof useSyncBanner>;
  onPress?(): void;
  children: ReactNode;
}

function BannerFrame({ banner, onPress, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const { text: color, fill } =
    tones[banner?.kind === 'notSynced' ? 'red' : 'amber'];
  const line = banner && (
    <Row justify="center" style={[styles.line, { backgroundColor: fill }]}>
      <Icon name={banner.kind} size={16} color={color} />
      <Text kind="strong" color={color} style={styles.words}>
        {banner.text}
      </Text>
    </Row>
  );
  // The status bar's text is white, and neither a banner nor a desk's plain header is dark.
  const topped = useDesk() || banner !== null;
  return (
    <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
      {topped && (
        <View
          aria-live="polite"
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={{ paddingTop: top, backgroundColor: palette.navy }}
        >
          {line && onPress ? (
            <Touch hitSlop={space.xs} onPress={onPress}>
              {line}
            </Touch>
          ) : (
            line
          )}
        </View>
      )}
      <BannerHeight value={topped ? height : 0}>{children}</BannerHeight>
    </View>
  );
}

/** The strip over a member's screens: offline, changes that need a look, or a new profile. */
export function SyncFrame({ children }: { children: ReactNode }) {
  const navigate = useNavigate();
  const banner = useSyncBanner();
  return (
    <BannerFrame
      banner={banner}
      onPress={
        banner?.kind === 'profile' ? undefined : () => navigate.to('Outbox')
      }
    >
      {children}
    </BannerFrame>
  );
}

export function OfflineFrame({ children }: { children: ReactNode }) {
  return (
    <BannerFrame
      banner={
        useOnline()
          ? null
          : { kind: 'offline', text: t('sync.banner.noConnection') }
      }
    >
      {children}
    </BannerFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.navy },
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  words: { flexShrink: 1 },
});
