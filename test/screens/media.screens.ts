import { chooseFiles, photo } from '../browser/chooseFiles';
import { button, field, text } from '../e2e/fixtures';
import { addresses } from '../emulators/addresses';
import { shots } from './shots';

const filesOf = key => id => `/orders/${id(`order ${key}`)}/files`;
const file = (ownerType, owner, name) => id =>
  `/files/${ownerType}/${id(owner)}/${id(name)}`;

/** Reloads the scanner with a camera that answers as `answer` does. */
const withCamera = answer => async page => {
  await page.addInitScript(
    `navigator.mediaDevices.getUserMedia = async () => { ${answer} }`,
  );
  await page.reload();
  await field(page, 'Tag').waitFor();
};

shots([
  {
    name: 'scan',
    as: 'requester',
    path: '/scan',
    act: withCamera('return document.createElement("canvas").captureStream()'),
  },
  {
    name: 'scan-denied',
    as: 'requester',
    path: '/scan',
    async act(page) {
      await withCamera('throw new DOMException("", "NotAllowedError")')(page);
      await field(page, 'Tag').fill('boiler');
    },
  },
  {
    name: 'scan-unknown',
    as: 'requester',
    path: '/scan',
    async act(page) {
      await field(page, 'Tag').fill('ZZ-99');
      await button(page, 'Find').click();
    },
  },
  { name: 'files', as: 'technician', path: filesOf('seal') },
  { name: 'files-empty', as: 'technician', path: filesOf('guard') },
  {
    name: 'files-failed',
    as: 'admin',
    path: filesOf('boiler'),
    async act(page, size) {
      await page.route(`${addresses().media}/**`, route => route.abort());
      await chooseFiles(page, [
        photo(
          `Float switch chamber, seen from the ${size} side of the boiler.png`,
        ),
      ]);
      await text(page, /^Not synced$/).waitFor();
    },
  },
  {
    name: 'files-on-form',
    as: 'requester',
    path: '/requests/new',
    async act(page) {
      await chooseFiles(page, [photo('image.png')], 'Take a photo');
      await button(page, /^Remove /).waitFor();
      await text(page, /up to 25 MB/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'files-on-request',
    as: 'requester',
    path: id => `/requests/${id('request chiller')}`,
    act: page => button(page, 'Add a file').scrollIntoViewIfNeeded(),
  },
  {
    name: 'file-photo',
    as: 'technician',
    path: file('order', 'order seal', 'Cracked seal face.png'),
  },
  {
    name: 'file-pdf',
    as: 'planner',
    path: file('asset', 'P-101', 'Seal change procedure.pdf'),
    // The browser's PDF viewer gives no sign of having drawn.
    act: page => page.waitForTimeout(4000),
  },
  {
    name: 'file-office',
    as: 'planner',
    path: file('asset', 'P-101', 'Vibration readings.csv'),
  },
]);
