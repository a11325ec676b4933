import { plain } from '../language/terms';
import { hazardIn } from './hazards';

test.each([
  ['The ventilator failed due to a power cut', 'lifeSupport'],
  ['ventilator stopped, patient on it, we have no spare', 'lifeSupport'],
  ['the spare ventilator stopped with a patient on it', 'lifeSupport'],
  ['ventilator died after we swapped the filter', 'lifeSupport'],
  ['ventilator died and the other is out of service', 'lifeSupport'],
  ['ventilator stopped, the label says to call you', 'lifeSupport'],
  ['the defibrillator in the office is dead', 'lifeSupport'],
  ['The kitchen is full of black smoke', 'fire'],
  ['the van is filling with white smoke', 'fire'],
  ['black smoke pouring out of the van', 'fire'],
  ['the toaster is blowing smoke', 'fire'],
  ['smoke venting out of the cabinet', 'fire'],
  ['there is a fire up on the roof', 'fire'],
  ['the bin is on fire alarm is ringing', 'fire'],
  ['a fire extends along the duct', 'fire'],
  ['smell of burning oil in the kitchen', 'fire'],
  ['it wont stop leaking gas', 'gas'],
  ['it is humid and we have headaches', 'gas'],
  ['he is trapped air is running out', 'trapped'],
  ['He is bleeding by the air compressor', 'injury'],
  ['The team supervisor got burned by the oven', 'injury'],
  ['the coffee machine burned my hand', 'injury'],
  ['hot tea burned a visitor', 'injury'],
  ['the security guard collapsed', 'injury'],
  ['the shutter crashed on me', 'injury'],
])('a harmless word does not hide the danger in “%s”', (text, hazard) => {
  expect(hazardIn(plain(text))).toBe(hazard);
});

test.each([
  'the spare ventilator wont start',
  'ventilator wont start, no patient on it',
  'ventilator failed, we swapped it',
  'ventilator wheel is broken',
  'ventilator in ICU, the label is peeling',
  'defibrillator is due a battery',
  'the lab incubator is dead',
  'engine blowing black smoke',
  'GN-1 is blowing white smoke',
  'blue smoke on start up',
  'fitter is bleeding the rear brakes',
  'the coffee tastes burnt',
  'my toaster burns the toast',
  'boiler wont fire up',
  'leak on fire suppression line',
  'the security guard has no torch',
  'the laptop crashed on me',
])('“%s” is no danger', text => {
  expect(hazardIn(plain(text))).toBeNull();
});
