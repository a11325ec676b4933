import { useEffect, useMemo, useState } from 'react';
import { dotted } from '@i18n/format';
import { t } from '@i18n/translate';
import { naturalKey, sortedBy } from '@models/assets/listing';
import {
  labelPapers,
  MOST_LABELS,
  perSheet,
  usualPaper,
  type Label,
  type PaperName,
} from '@models/exchange/labelPapers';
import { namesDownTo, pathText } from '@models/exchange/placeIndex';
import { useTable } from '../core/useRecords';
import { useAssetCards } from '../core/useSiteChoices';
import { useMember, useWorkspace } from '../core/useWorkspace';
import { saveAs } from './saveAs';

export interface Labelled {
  assetIds?: readonly string[];
  locationIds?: readonly string[];
}

const PAPER_KEY = 'labels:paper';
const MM_PER_INCH = 25.4;

const paperNames = Object.keys(labelPapers) as PaperName[];

const paperChoices = () =>
  paperNames.map(name => {
    const paper = labelPapers[name];
    const length = (mm: number) =>
      Number((paper.page === 'letter' ? mm / MM_PER_INCH : mm).toFixed(3));
    return {
      value: name,
      label: t(`exchange.labels.papers.${paper.page}`, {
        count: perSheet(paper),
      }),
      hint: t(`exchange.labels.sizes.${paper.page}`, {
        name,
        width: length(paper.width),
        height: length(paper.height),
      }),
    };
  });

/** Assets by tag, then locations by where they are. */
function useLabelsOf({ assetIds, locationIds }: Labelled): Label[] {
  const assets = useAssetCards();
  const locations = useTable('locations');
  return useMemo(() => {
    const ofAssets = (assetIds ?? [])
      .flatMap(id => assets[id] ?? [])
      .map(({ qrCode, tag, name }) => ({
        code: qrCode,
        heading: tag,
        detail: name,
        filedUnder: tag,
      }));
    const ofLocations = (locationIds ?? [])
      .flatMap(id => locations[id] ?? [])
      .map(({ id, qrCode, name }) => {
        const path = namesDownTo(locations, id);
        return {
          code: qrCode,
          heading: name,
          detail: pathText(path.slice(0, -1)),
          filedUnder: pathText(path),
        };
      });
    return [ofAssets, ofLocations].flatMap(labels =>
      sortedBy(labels, ({ filedUnder }) => naturalKey(filedUnder)),
    );
  }, [assetIds, assets, locationIds, locations]);
}

/** The paper, which the device remembers, and saving labels for it. */
export function useLabelPrint(chosen: Labelled) {
  const { company } = useMember();
  const { storage } = useWorkspace();
  const labels = useLabelsOf(chosen);
  const [paperName, setPaperName] = useState(usualPaper(company.currency));
  const [first, setFirst] = useState<number | null>(1);
  useEffect(() => {
    void storage
      .getItem(PAPER_KEY)
      .then(kept =>
        setPaperName(
          current => paperNames.find(name => name === kept) ?? current,
        ),
      );
  }, [storage]);

  const paper = labelPapers[paperName];
  const choices = paperChoices();
  const onSheet = first === null || (first >= 1 && first <= perSheet(paper));
  const used = onSheet ? (first ?? 1) - 1 : 0;
  const { length: count } = labels;
  const tooMany = count > MOST_LABELS;

  function save() {
    const title = dotted(
      t('exchange.labels.title'),
      count === 1 && labels[0]?.heading,
    );
    return saveAs(title, 'pdf', async () => {
      const [{ labelPdf }, { printFonts }] = await Promise.all([
        import('@services/exchange/labelPdf'),
        import('@services/exchange/printFonts'),
        storage.setItem(PAPER_KEY, paperName),
      ]);
      return labelPdf(
        { title, companyName: company.name, labels, paper, used },
        await printFonts(),
      );
    });
  }

  return {
    layout: { paper, used, count },
    summary: dotted(
      t('exchange.labels.count', { count }),
      count > 0 &&
        t('exchange.labels.sheets', {
          count: Math.ceil((used + count) / perSheet(paper)),
        }),
    ),
    paper: {
      choices,
      value: paperName,
      hint: choices.find(({ value }) => value === paperName)?.hint,
      onChange: setPaperName,
    },
    first: {
      value: first,
      error: onSheet
        ? undefined
        : t('exchange.labels.offSheet', { count: perSheet(paper) }),
      onChange: setFirst,
    },
    problem: tooMany
      ? t('exchange.labels.tooMany', { limit: MOST_LABELS })
      : null,
    ready: onSheet && count > 0 && !tooMany,
    save,
  };
}

export type LabelPrint = ReturnType<typeof useLabelPrint>;
