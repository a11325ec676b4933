import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ButtonRow, offered, type Offered } from './Button';
import { footActions, SubmitAction, submitAction, type Foot } from './foot';
import { FormScroll } from './FormScroll';
import { BannerHeight, useFrame, useGutter } from './frame';
import { Header, useHeaderBlend, type Tool } from './Header';
import { Column, Row, useDesk, useWide } from './layout';
import { Note } from './Note';
import { Loaded, type Load } from './states';
import { palette, size, space } from './tokens';

interface Props extends Foot {
  title: string;
  /** In place of the title. */
  heading?: ReactNode;
  /** Buttons in the header. */
  tools?: Offered<Tool>;
  /** Under the title: a summary card, segments or a context chip. */
  header?: ReactNode;
  /** Stays put above a list: search and filters. */
  controls?: ReactNode;
  /** Goes in the bar at the foot, above any actions. */
  foot?: ReactNode;
  load?: Load;
  /** Turn off for a List, or anything else that scrolls by itself. */
  scroll?: boolean;
  width?: 'form' | 'page' | 'full';
  children?: ReactNode;
}

export function Screen({
  title,
  heading,
  header,
  controls,
  foot,
  load,
  scroll = true,
  width = 'page',
  children,
  ...props
}: Props) {
  const { place } = useFrame();
  const desk = useDesk();
  const wide = useWide();
  const blend = useHeaderBlend();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const bannerHeight = useContext(BannerHeight);
  const bottom = place === 'tab' && !desk ? 0 : insets.bottom;
  const bounds: ViewStyle = {
    width: '100%',
    alignSelf: 'center',
    maxWidth: width === 'full' ? undefined : size[width],
  };
  const column = { ...bounds, paddingHorizontal: gutter };

  // Beside its list a detail has no title bar, so its tools join the bar at the foot.
  const toolsAtFoot = place === 'beside' && Boolean(header);
  const tools = offered(props.tools);
  const actions = footActions(props);
  const hasButtons = actions.length > 0 || (toolsAtFoot && tools.length > 0);
  const hasBar = hasButtons || Boolean(foot);
  const waiting =
    load && load.status !== 'ready' ? <Loaded load={load} /> : null;
  const top = (
    <>
      <Header
        title={title}
        heading={heading}
        tools={toolsAtFoot ? [] : tools}
        column={column}
      >
        {header}
      </Header>
      {controls ? (
        <Column style={[column, styles.controls]}>{controls}</Column>
      ) : null}
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={bannerHeight}
      style={styles.screen}
    >
      {scroll || waiting ? (
        <FormScroll
          statusBar={blend}
          contentContainerStyle={!hasBar && { paddingBottom: bottom }}
        >
          {top}
          <Column style={[column, styles.grows, styles.content]}>
            <SubmitAction value={submitAction(props)}>
              {waiting ?? children}
            </SubmitAction>
          </Column>
        </FormScroll>
      ) : (
        <>
          {top}
          <View
            style={[bounds, styles.fills, !hasBar && { paddingBottom: bottom }]}
          >
            {children}
          </View>
        </>
      )}
      {hasBar && (
        <View
          style={[styles.bar, { paddingBottom: Math.max(bottom, space.md) }]}
        >
          <Column style={column}>
            <Note text={props.form?.problem} />
            {foot}
            {hasButtons && (
              <Row>
                {toolsAtFoot &&
                  tools.map(tool => (
                    <Button key={tool.label} {...tool} kind="plain" />
                  ))}
                <Column grow>
                  <ButtonRow
                    actions={actions}
                    tight={wide && place !== 'pane'}
                  />
                </Column>
              </Row>
            )}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  fills: { flex: 1 },
  grows: { flexGrow: 1 },
  controls: { paddingTop: space.md, paddingBottom: space.hair },
  content: { paddingVertical: space.lg },
  bar: {
    paddingTop: space.md,
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
});
