import { LikelyChips } from '@components/assets/LikelyChips';
import { SelectField } from '@components/fields';
import { Tallies } from '@components/exchange/Tallies';
import { t } from '@i18n/translate';
import type { ImportKind } from '@models/exchange/calls';
import {
  Card,
  CheckRow,
  ChipsField,
  Column,
  ContextChip,
  FormCard,
  Note,
  Screen,
  Text,
  TextField,
} from '@ui';
import { FieldRow, Halves } from '@ui/Halves';
import type {
  ImportJob,
  PickedSpreadsheet,
} from '@viewmodels/exchange/useImport';
import {
  useImportReview,
  type ImportReview,
} from '@viewmodels/exchange/useImportReview';
import { Findings, rowsIn } from './Findings';
import { NewPlaces } from './NewPlaces';

interface Props {
  title: string;
  kind: ImportKind;
  file: PickedSpreadsheet;
  onChoose(): unknown;
  onStart(job: ImportJob): unknown;
}

export function ImportReviewStep({
  title,
  kind,
  file,
  onChoose,
  onStart,
}: Props) {
  const review = useImportReview(kind, file);
  const count = review.job.batch.rows.length;
  return (
    <Screen
      title={title}
      header={<ContextChip icon="spreadsheet" label={file.name} />}
      load={review.load}
      foot={
        !review.online && (
          <Note tone="amber" text={t('exchange.import.offline')} />
        )
      }
      actions={[
        { label: t('exchange.import.another'), onPress: onChoose },
        {
          label:
            count > 0 && !review.unanswered
              ? t('exchange.import.action', { context: kind, count })
              : t('exchange.import.title'),
          disabled: !review.ready,
          onPress: () => onStart(review.job),
        },
      ]}
    >
      <Halves>
        <Column>
          <Questions review={review} />
          {!review.unanswered && !review.missingKey && (
            <Forecast kind={kind} review={review} />
          )}
        </Column>
        <Column>
          <Matching review={review} />
        </Column>
      </Halves>
    </Screen>
  );
}

function Questions({ review }: { review: ImportReview }) {
  const { sheets, missingKey, spelling, dayOrder, decimalMark } = review;
  return (
    <>
      {sheets.choices.length > 1 && (
        <Card>
          <ChipsField label={t('exchange.import.sheet')} {...sheets} />
        </Card>
      )}
      <Note
        tone="amber"
        text={missingKey && t('exchange.import.noKey', { context: missingKey })}
      />
      {(spelling || dayOrder || decimalMark) && (
        <Card stripe={review.unanswered ? 'amber' : 'green'}>
          {spelling && <LikelyChips {...spelling} />}
          {dayOrder && <ChipsField {...dayOrder} />}
          {decimalMark && <ChipsField {...decimalMark} />}
          <Text kind="caption">{t('exchange.import.questions.hint')}</Text>
        </Card>
      )}
    </>
  );
}

function Forecast({
  kind,
  review,
}: {
  kind: ImportKind;
  review: ImportReview;
}) {
  return (
    <>
      <Card>
        <Tallies
          tallies={[
            {
              label: t('exchange.import.counts.fresh'),
              count: review.fresh,
              tone: 'green',
            },
            {
              label: t('exchange.import.counts.known'),
              count: review.known,
              tone: 'blue',
            },
            {
              label: t('exchange.import.counts.bad'),
              count: rowsIn(review.problems),
              tone: 'red',
            },
          ]}
        />
        {review.differing > 0 && (
          <CheckRow
            label={t('exchange.import.update', { count: review.differing })}
            {...review.update}
          />
        )}
        {review.recounts && (
          <Note tone="amber" text={t('exchange.import.recount')} />
        )}
        <NewPlaces kind="department" names={review.newPlaces.department} />
        <NewPlaces kind="location" names={review.newPlaces.location} />
      </Card>
      <Findings kind="problems" of={kind} findings={review.problems} />
      <Findings kind="remarks" of={kind} findings={review.remarks} />
      {review.firstRows.length > 0 && (
        <Card>
          <Text role="heading" aria-level={2} kind="heading">
            {t('exchange.import.firstRows')}
          </Text>
          {review.firstRows.map(({ line, title, detail }) => (
            <Column key={line} gap="none">
              <Text kind="strong" lines={1}>
                {title}
              </Text>
              <Text kind="caption" lines={2}>
                {detail}
              </Text>
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}

function Matching({
  review: { blanks, fields, unused },
}: {
  review: ImportReview;
}) {
  return (
    <>
      {blanks.length > 0 && (
        <FormCard
          icon="edit"
          title={t('exchange.import.defaults.title')}
          hint={t('exchange.import.defaults.hint')}
        >
          {blanks.map(({ choices, ...blank }) =>
            choices ? (
              <SelectField key={blank.label} choices={choices} {...blank} />
            ) : (
              <TextField key={blank.label} required {...blank} />
            ),
          )}
        </FormCard>
      )}
      <FormCard
        icon="link"
        title={t('exchange.import.columns.title')}
        hint={t('exchange.import.columns.hint')}
      >
        <FieldRow>
          {fields.map(field => (
            <SelectField
              key={field.label}
              placeholder={t('exchange.import.columns.none')}
              {...field}
            />
          ))}
        </FieldRow>
        {unused.length > 0 && (
          <Text kind="caption" lines={4}>
            {t('exchange.import.columns.unused', { names: unused.join(', ') })}
          </Text>
        )}
      </FormCard>
    </>
  );
}
