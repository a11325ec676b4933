import { expect } from '@playwright/test';
import { shots } from './shots';

const as = 'manager';
const path = '/dashboards';

const showing = words => async page => {
  const found = page.getByText(words).last();
  await expect(found).toBeVisible({ timeout: 30_000 });
  return found;
};
const scrolledTo = words => async page =>
  (await showing(words)(page)).evaluate(node => node.scrollIntoView());

shots([
  { name: 'dashboards', as, path, act: showing('Costliest assets') },
  {
    name: 'dashboards-trends',
    as,
    path: `${path}?range=last12Months`,
    act: scrolledTo('Availability by month'),
  },
  { name: 'dashboards-rankings', as, path, act: scrolledTo('Most downtime') },
  {
    name: 'dashboards-asset',
    as,
    path: id => `${path}?range=last12Months&assetId=${id('P-101')}`,
    act: showing('Refresh'),
  },
  {
    name: 'dashboards-range',
    as,
    path,
    act: page =>
      page.getByRole('button', { name: /^\w+ .*– \w+ \d+$/ }).click(),
  },
  {
    name: 'dashboards-offline',
    as,
    path,
    async act(page) {
      await showing('Costliest assets')(page);
      await page.context().setOffline(true);
    },
  },
  {
    name: 'dashboards-empty',
    as: 'admin',
    path,
    empty: true,
    act: showing('No figures yet'),
  },
  ...['availability', 'cost', 'backlog'].map(figure => ({
    name: `figure-${figure}`,
    as,
    path: `${path}/${figure}`,
    act: showing(/^\d+ records$/),
  })),
  {
    name: 'figure-records',
    as,
    path: `${path}/mttr`,
    act: scrolledTo(/^\d+ records$/),
  },
]);
