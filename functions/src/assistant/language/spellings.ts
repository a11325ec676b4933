/** Each line is a wording, then the abbreviations and other spellings that mean the same. */
export const sameMeaning = `
left: lh, lhs, lft, left hand, lefthand, lhf, lhr, lf
right: rh, rhs, rht, right hand, righthand, rhf, rhr
aircon: ac, air con, air cond, aircond, air conditioner, air conditioning, airconditioner, airconditioning, hvac, heat pump
airhandler: ahu, air handler, air handling
alternator: alt
assembly: assy, assem, asm
battery: batt, batts, batty, bty
bearing: brg, brgs, brng
bucket: bkt, bckt
brake: brk, brks, braking
cabin: cab
car: automobile
chiller: chlr
communications: comms, comm
compressor: compresser, comp, compr, cmpr
computer: pc, desktop
conveyor: conveyer, cnvyr, cvyr
converter: convertor
cylinder: cyl, cyls, cylin, ram, rams
defibrillator: defib, aed
differential: diff, diffs
dishwasher: dish washer, glasswasher, pot wash
electric: elec, elect, electrical, electrics
engine: eng, engs
excavator: digger
exhaust: exh
extinguisher: ext, exting
filter: fltr, filt
final drive: finaldrive, fdrive, f drive
forklift: fork lift, fork truck, forktruck, forklift truck, lift truck, flt
front: frt, frnt
gearbox: gear box, gearcase, gear case, gbox, gbx, g box, reducer
generator: genset, gen set, genny, gennie, gen
handrail: hand rail, h rail, guardrail, guard rail, grab rail, railing, banister
hose: hosing
hydraulic: hyd, hydr, hyds, hydro, hydrau
joystick: joy stick
labeller: labeler, label machine, labelling machine, labeling machine
light: lamp, lite, lites, lighting
lube: lubrication, lubricant, lubricator, lub, autolube
motor: mtr
oring: o ring
park brake: parking brake, parkbrake, handbrake, hand brake, p brake
pasteuriser: pasteurizer
homogeniser: homogenizer
pressure: psi
pto: power take off, power takeoff
pump: pmp
radiator: rad, rads
refrigerator: fridge, frig, fridges
slew: swing, slewing
steering: steer, strg
steriliser: sterilizer
temperature: temp, temps
toilet: loo, wc, lavatory
torque converter: tc, tq converter, torq converter, torque conv
transmission: trans, tranny, xmsn, trany, txm, transm
turbocharger: turbo, turbos, turbo charger
tv: television, telly
twoway: two way, 2 way
tyre: tire, tires
vacuum: hoover, vac
valve: vlv
walkway: walk way, catwalk
warninglight: engine light, warning light, dash light, check engine, indicator light, red light, green light, power light, standby light, light flashes, light comes on, light came on, lights up
washer: washing machine
windscreen: windshield, wind screen
xray: x ray
dogbone: dog bone
teleremote: tele remote
flatscreen: flat screen
iv pump: drip pump, drip machine
leak: drip, weep, seep, leakage, leaky
noise: noisy
overheat: running hot, over heat
goods: freight, cargo
lpg: propane
lpg forklift: gas forklift, gas truck, gas fork lift
ground floor: downstairs
line 1: line one
number 1: number one
2: two
3: three
4: four
5: five
6: six
7: seven
8: eight
9: nine
10: ten
11: eleven
12: twelve
first: 1 st
second: 2 nd
third: 3 rd
`;
