import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { capitalised, dotted, durationText } from '@i18n/format';
import { spanText } from '@i18n/orderWords';
import { t } from '@i18n/translate';
import { useFormat } from '@i18n/useFormat';
import { lengthOf } from '@models/assets/downtimeBook';
import type { Downtime } from '@models/assets/records';
import { costOfTime } from '@models/core/numbers';
import { Badge, Card, Column, IconButton, Row, Spacer, Text, Well } from '@ui';
import type { Look } from '../orders/badges';
import { SyncBadge } from '../sync/SyncBadge';

export const downtimeLooks: Record<Downtime['kind'], Look> = {
  breakdown: { icon: 'downtime', tone: 'red' },
  planned: { icon: 'scheduled', tone: 'blue' },
};
const STRUCK_OUT: Look = { icon: 'cancel', tone: 'slate' };

interface Props extends ComponentProps<typeof SyncBadge> {
  downtime: Downtime;
  onCorrect: (() => void) | false;
}

export function DowntimeCard({ downtime, mark, onCorrect }: Props) {
  const { kind, voided, orderNumber, costPerHour, corrections } = downtime;
  const format = useFormat();
  const look = voided ? STRUCK_OUT : downtimeLooks[kind];
  const elapsed = lengthOf(downtime, format.now);
  const length = durationText(elapsed);
  return (
    <Card stripe={look.tone}>
      <Row wrap>
        <Badge
          {...look}
          label={t(
            voided
              ? 'assets.downtime.struckOut'
              : `assets.downtime.kinds.${kind}`,
          )}
        />
        <SyncBadge mark={mark} />
        <Spacer />
        {!voided && (
          <Text kind="heading">
            {downtime.end ? length : t('assets.downtime.soFar', { length })}
          </Text>
        )}
      </Row>
      <Row>
        <Column gap="hair" grow>
          <Text kind="strong" style={voided && styles.struck}>
            {downtime.cause}
          </Text>
          <Text kind="caption">{capitalised(spanText(downtime, format))}</Text>
          <Text kind="caption">
            {dotted(
              downtime.userName,
              orderNumber !== null &&
                t('assets.detail.order', { number: orderNumber }),
              costPerHour > 0 &&
                !voided &&
                format.money(costOfTime(elapsed, costPerHour)),
            )}
          </Text>
        </Column>
        {onCorrect && (
          <IconButton
            icon="edit"
            label={t('assets.downtime.correctOne', {
              when: format.dateTime(downtime.start),
            })}
            onPress={onCorrect}
          />
        )}
      </Row>
      {corrections.map(({ at, userName, reason, before }, index) => {
        const struck = voided && index === corrections.length - 1;
        return (
          <Well key={index}>
            <Text kind="caption">
              {t('assets.downtime.corrected', {
                name: userName,
                when: format.dateTime(at),
                reason,
                context: struck ? 'voided' : undefined,
              })}
            </Text>
            {!struck && (
              <Text kind="small">
                {t('assets.downtime.was', {
                  before: dotted(
                    t(`assets.downtime.kinds.${before.kind}`),
                    before.cause,
                    spanText(before, format),
                  ),
                })}
              </Text>
            )}
          </Well>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
