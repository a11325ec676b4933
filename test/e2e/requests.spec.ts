import {
  button,
  choice,
  dialog,
  expect,
  field,
  link,
  pick,
  test,
  text,
} from './fixtures';

test('a requester is warned of open work, edits the request, and follows the order that it duplicates', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order();
  const [rita, lena] = await Promise.all([
    open(plant.requester),
    open(plant.planner, { size: 'desk', path: '/orders?show=requests' }),
  ]);

  await button(rita, 'New request').click();
  await choice(rita, 'Leaking').click();
  await button(rita, 'Send request').click();
  await expect(rita.getByRole('alert')).toHaveText(
    'Choose an asset or a location.',
  );
  await pick(rita, 'Asset', 'P-7');
  await expect(text(rita, 'This asset already has open work')).toBeVisible();
  await button(rita, 'Back').click();
  await button(rita, 'Keep editing').click();
  await button(rita, 'Send request').click();

  await button(rita, 'Edit request').click();
  await field(rita, 'Title').fill('Dripping <b>fast</b>');
  await button(rita, 'Save').click();

  await button(lena, /Dripping <b>fast<\/b>/).click();
  await button(lena, 'Reject').click();
  await choice(lena, 'Already reported').click();
  await pick(lena, 'Duplicate of', '#1');
  await button(lena, 'Reject request').click();

  await expect(text(rita, 'Already covered by order #1')).toBeVisible();
  await plant.t1.does('order.start', { orderId });
  await expect(text(rita, 'In progress')).toBeVisible();
});

test('a request made offline says that it is not sent, until it is', async ({
  plant,
  open,
}) => {
  const page = await open(plant.requester, {
    path: `/requests/new?assetId=${plant.assetId}&title=Leaking`,
  });
  await expect(text(page, 'Infusion pump')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Send request').click();
  await expect(text(page, 'Not sent yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => plant.all('requests')).toHaveLength(1);
  const [{ id: requestId }] = await plant.all('requests');
  await plant.planner.does('request.approve', {
    requestId,
    orderId: plant.id('order'),
  });
  await page.goto('/notifications');
  await button(page, /#1 was approved/).click();
  await expect(text(page, 'Approved as order #1')).toBeVisible();
});

test('the list filters, pages through history and finds an old order; Back retraces the steps', async ({
  plant,
  open,
}) => {
  const oldId = await plant.order('closed', { title: 'Bearing was seized' });
  const old = await plant.read('orders', oldId);
  await plant.decide(draft => {
    for (let number = 100; number < 135; number++) {
      draft.save('orders', {
        ...old,
        id: plant.id(`copy ${number}`),
        number,
        title: 'Routine',
        searchKeys: [],
        stamp: [],
        endedAt: old.endedAt + number,
      });
    }
  });
  const [pausedId] = [
    await plant.order('paused', { title: 'Valve sticks' }),
    await plant.order('pending', { title: 'Lamp is out' }),
  ];
  const page = await open(plant.planner, { size: 'desk' });
  await link(page, 'Orders').click();

  await button(page, 'Filters').click();
  await choice(page, 'Paused').click();
  await button(page, 'Show orders').click();
  await expect(button(page, /Lamp is out/)).toBeHidden();
  await button(page, /Valve sticks/).click();
  await expect(page).toHaveURL(`/orders/${pausedId}`);

  await page.getByRole('searchbox').fill('seized bear');
  await button(page, 'Clear filters').click();
  await page.getByRole('searchbox').fill('seized bear');
  await button(page, /Bearing was seized/).click();
  await expect(page).toHaveURL(`/orders/${oldId}`);

  await button(page, 'Clear search').click();
  await choice(page, 'Closed').click();
  await button(page, /#134/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(button(page, /Bearing was seized/)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  await page.goBack();
  await expect(
    page.getByRole('heading', { name: 'Valve sticks' }),
  ).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/orders');
  await page.goBack();
  await expect(page.getByRole('heading', { name: /Lena/ })).toBeVisible();
});

test('a planner creates, edits and hands over an order, and its technician is alerted', async ({
  plant,
  open,
}) => {
  const [lena, ravi] = await Promise.all([
    open(plant.planner, { size: 'desk', path: '/orders' }),
    open(plant.t1, { permissions: ['notifications'] }),
  ]);
  await ravi.evaluate(() => {
    window.Notification = new Proxy(Notification, {
      construct: (Real, words) => (window.lastAlert = new Real(...words)),
    });
  });

  await button(lena, 'New order').first().click();
  await pick(lena, 'Location', 'Bay 3');
  await field(lena, 'Title').fill('Fit a hand rail');
  await choice(lena, 'Ravi Kumar').click();
  await field(lena, 'Estimate').fill('1,5');
  await field(lena, 'Checklist').fill('1. Drill\n\n- Bolt');
  await button(lena, 'Create order').click();

  await expect
    .poll(() => ravi.evaluate('window.lastAlert?.title'))
    .toBe('#1 was assigned to you');
  await ravi.evaluate('window.lastAlert.onclick()');
  await button(ravi, 'Start').click();

  await button(lena, /In progress.*Fit a hand rail/).click();
  await button(lena, 'More actions').click();
  await button(lena, 'Edit order').click();
  await button(lena, 'Add a step').click();
  await field(lena, 'Step 3').fill('Paint');
  await button(lena, 'Save').click();
  await button(lena, /^Assignee/).click();
  await choice(lena, 'Ana Mendes').click();
  await choice(lena, 'End of shift').click();
  await button(dialog(lena), 'Save').click();

  await expect(text(ravi, 'you see its summary')).toBeVisible();
  expect(await plant.all('orders')).toMatchObject([
    {
      status: 'paused',
      assigneeId: plant.t2.id,
      estimatedHours: 1.5,
      checklist: [{ text: 'Drill' }, { text: 'Bolt' }, { text: 'Paint' }],
    },
  ]);
});

test('Home keeps an old request that is being fixed, and Mark all read reaches every notification', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order('scheduled', { title: 'Roof drips' });
  const { requestId } = await plant.read('orders', orderId);
  const request = await plant.read('requests', requestId);
  const unread = async () =>
    (await plant.all('notifications')).filter(
      ({ userId, read }) => userId === plant.requester.id && !read,
    );
  await expect.poll(unread).not.toEqual([]);
  const [told] = await unread();
  await plant.decide(draft => {
    for (let later = 1; later <= 120; later++) {
      const id = plant.id(`copy ${later}`);
      draft.save('notifications', {
        ...told,
        id,
        text: 'Routine',
        detail: '',
        at: told.at + later,
      });
      if (later > 35) continue;
      draft.save('requests', {
        ...request,
        id,
        title: 'Routine',
        createdAt: request.createdAt + later,
        progress: { ...request.progress, status: 'closed' },
      });
    }
  });

  const page = await open(plant.requester);
  await expect(button(page, /Being fixed/).first()).toContainText('1');
  await expect(button(page, /Roof drips/)).toHaveCount(1);
  await page.goto('/notifications');
  await button(page, 'Mark all read').click();
  await expect.poll(unread).toEqual([]);
});
