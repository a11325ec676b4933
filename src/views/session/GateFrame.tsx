import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@i18n/translate';
import {
  Blend,
  BrandMark,
  Button,
  Card,
  corner,
  Note,
  palette,
  space,
  Text,
  useTopClearance,
} from '@ui';
import { SubmitAction, submitAction, type Foot } from '@ui/foot';
import { FormScroll } from '@ui/FormScroll';

const SHORT_SCREEN = 720;
const OVERLAP = 44;

export interface GateFrameProps extends Pick<Foot, 'form' | 'submit'> {
  title: string;
  children: ReactNode;
  /** Under the main button: the other way on from here. */
  foot: ReactNode;
}

/** The brand block with a card over its foot, for every screen outside a company. */
export function GateFrame({ title, children, foot, ...props }: GateFrameProps) {
  const { bottom } = useSafeAreaInsets();
  const top = useTopClearance();
  const air = useWindowDimensions().height < SHORT_SCREEN ? space.xxl : 64;
  const submit = submitAction(props);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <FormScroll
        statusBar="blue"
        contentContainerStyle={{ paddingBottom: bottom + space.xxl }}
      >
        <Blend
          name="blue"
          style={[
            styles.brand,
            { paddingTop: top + air, paddingBottom: OVERLAP + 0.6 * air },
          ]}
        >
          <BrandMark size={72} />
          <Text kind="figure" color={palette.onSolid}>
            {t('common.appName')}
          </Text>
          <Text color={palette.onSolid}>{t('common.tagline')}</Text>
        </Blend>
        <Card style={styles.card}>
          <Text role="heading" kind="display">
            {title}
          </Text>
          <SubmitAction value={submit}>{children}</SubmitAction>
          <Note text={props.form?.problem} />
          {submit && <Button {...submit} />}
          {foot}
        </Card>
      </FormScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  brand: {
    alignItems: 'center',
    gap: space.sm,

    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  card: {
    width: '90%',
    maxWidth: 440,
    alignSelf: 'center',
    marginTop: -OVERLAP,
    padding: space.xxl,
    gap: space.lg,
    borderRadius: corner.header,
  },
});
