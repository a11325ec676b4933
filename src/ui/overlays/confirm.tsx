import { useEffect, useState } from 'react';
import { t } from '@i18n/translate';
import type { Glyph } from '../glyphs';
import { Dialog } from './Dialog';

interface Question {
  title: string;
  body?: string;
  yes: string;
  no?: string;
  icon?: Glyph;
  danger?: boolean;
}

type Asked = Question & { answer(yes: boolean): void };

let present: (asked: Asked) => void = asked => asked.answer(false);

/** Asks a yes-or-no question over whatever is on screen. */
export const confirm = (question: Question) =>
  new Promise<boolean>(answer => present({ ...question, answer }));

export const confirmDiscard = () =>
  confirm({
    title: t('common.discard.title'),
    body: t('common.discard.body'),
    yes: t('common.discard.confirm'),
    no: t('common.discard.keep'),
    danger: true,
  });

export function ConfirmHost() {
  const [queue, setQueue] = useState<Asked[]>([]);
  useEffect(() => {
    present = next => setQueue(earlier => [...earlier, next]);
  }, []);

  const [asked] = queue;
  if (!asked) return null;
  const answer = (yes: boolean) => () => {
    setQueue(all => all.slice(1));
    asked.answer(yes);
  };
  return (
    <Dialog
      icon={asked.icon ?? (asked.danger ? 'warning' : 'help')}
      tone={asked.danger ? 'red' : undefined}
      title={asked.title}
      body={asked.body}
      onClose={answer(false)}
      actions={[
        { label: asked.no ?? t('common.cancel'), onPress: answer(false) },
        {
          label: asked.yes,
          kind: asked.danger ? 'danger' : 'main',
          onPress: answer(true),
        },
      ]}
    />
  );
}
