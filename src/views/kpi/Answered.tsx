import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@i18n/translate';
import { Column, Empty, Note, Skeleton } from '@ui';
import type { Asking } from '@viewmodels/kpi/useAnswer';

/** Shows its children once the server has given figures, and until then says why it has not. */
export function Answered({
  asking: { load, pending, problem, catchingUp },
  children,
}: {
  asking: Asking;
  children: ReactNode;
}) {
  if (load.status === 'ready') {
    // Figures that are being asked for again keep their place, but fade so that nobody reads them as current.
    return (
      <Column
        aria-busy={pending}
        style={[styles.fills, pending && styles.faded]}
      >
        {children}
      </Column>
    );
  }
  if (load.status === 'offline') {
    return (
      <Empty
        icon="offline"
        title={t('kpi.offline.title')}
        body={t('kpi.offline.body')}
      />
    );
  }
  if (problem) {
    return (
      <Empty
        icon="warning"
        title={t('common.states.failed.title')}
        body={problem}
        actions={[
          { label: t('common.retry'), icon: 'retry', onPress: load.retry },
        ]}
      />
    );
  }
  return (
    <>
      {catchingUp && <Note tone="blue" text={t('kpi.catchingUp')} />}
      <Skeleton />
    </>
  );
}

const styles = StyleSheet.create({
  fills: { flexGrow: 1 },
  faded: { opacity: 0.4 },
});
