import { memoryPlant } from '../kit/staffedPlant';
import { loadRegister } from './loadRegister';
import { chatOf, memoryData } from './memoryChat';

const ASSETS = `
PU-21 | Boiler feed pump | Pump | Plant room
PU-210 | Whey transfer pump | Pump | Cheese hall
SB-4 | Steam boiler | Boiler | Plant room
KA-9 | Air compressor | Compressor | Plant room
TB-1 | Crate conveyor | Conveyor | Line 4
TB-2 | Crate conveyor | Conveyor | Line 5
DB-3 | Distribution board | Switchgear | Cheese hall
RT-6 | Forklift | Vehicle | Goods yard
DV-8 | Renault van | Van | Goods yard
EL-1 | Elevator | Elevator | Reception
RF-5 | Sample refrigerator | Refrigerator | Laboratory
RV-2 | Ventilator | Medical device | Sick bay
OF-7 | Printer | Office | Reception
`;

/** The staffed plant in memory, with a dozen more assets and a way to talk to its assistant. */
export async function smallSite() {
  const plant = await memoryPlant();
  const rows = ASSETS.trim()
    .split('\n')
    .map(line => {
      const [tag, name, category, location] = line.split(' | ');
      return { tag, name, category, location, department: 'Site' };
    });
  const ids = await loadRegister(plant, rows);
  const data = memoryData(plant);
  return {
    ...plant,
    data,
    assetTagged: (tag: string) => ids.get(tag),
    /** Gives a function that sends a message and returns the reply. */
    talkAs(person, about = {}) {
      const chat = chatOf(plant, person, data);
      return async (text: string, rest = {}) =>
        (await chat.say(text, { ...about, ...rest })).reply;
    },
  };
}
