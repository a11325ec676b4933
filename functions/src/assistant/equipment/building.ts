import type { KindNotes } from './kind';

export const buildingMachines: Record<string, KindNotes> = {
  aircon: {
    names: 'aircon, airhandler, fan coil',
    called: 'climate control',
    signs: `regas, refrigerant, condenser, evaporator, thermostat, stuffy, too hot, too cold,
      freezing, sweltering, roasting, boiling in, hot in, cold in, heater, heating, blowing warm, blowing hot, not cold, vents, drier`,
    has: 'pump, compressor, cabin',
  },
  elevator: {
    names: 'elevator, lift',
    signs: 'between floors, call button, landing, levelling',
    has: 'car, cabin',
  },
  door: {
    names: 'door, gate, shutter',
    called: 'roller door, roll up',
    signs: 'hinge, slats',
    has: 'roller, track',
  },
  toilet: {
    names: 'toilet, urinal',
    called: 'restroom, washroom, bathroom, gents, ladies, bog',
    signs: 'flush, cistern, sewage, cubicle',
  },
  shower: { names: 'shower', has: 'pump' },
  heater: { names: 'space heater, fan heater, storage heater, unit heater' },
  vending: { names: 'vending' },
  camera: { names: 'cctv', called: 'security camera', signs: 'footage' },
  sink: { names: 'sink, basin, tap', called: 'faucet', signs: 'plughole' },
  refrigerator: {
    names: 'refrigerator, freezer, cold room',
    signs: 'defrost, ice, frost, milk, not cold, thaw, degrees',
    has: 'compressor',
  },
  oven: {
    names: 'oven, cooker, stove, range',
    called: 'hob, grill',
    signs: 'burner, igniter, bake, cook, pilot light',
  },
  dishwasher: {
    names: 'dishwasher',
    signs: 'dishes, plates, rinse, spray arm, detergent, cutlery',
    has: 'pump',
  },
  washer: {
    names: 'washer, dryer',
    signs: 'laundry, spin cycle, lint',
    has: 'pump',
  },
  microwave: { names: 'microwave', signs: 'turntable, magnetron' },
  vacuum: {
    names: 'vacuum',
    called: `dyson, roomba, henry, vax, numatic, dustbuster, carpet cleaner, nilfisk, bissell, vorwerk,
      gtech, sebo, shark`,
    signs: `suction, suck, brush bar, brush, dust bag, bag, carpet, dust, beater, cordless, miele,
      upright, cord rewind, retract, rewind, cable reel, bagless, hepa, cyclone, floor head, wand`,
    has: 'roller, stick, cylinder',
  },
  kettle: {
    names: 'kettle, urn',
    signs:
      'boil, limescale, lid, spout, element, tea, descale, jug, heat water, base',
  },
  toaster: {
    names: 'toaster',
    called: 'toastie, sandwich maker',
    signs: `toast, bread, crumb, pop, slot, stay down, lever, element, slice, browning, dualit, eject,
      latch down, electromagnet`,
  },
  coffee: {
    names: 'coffee, espresso',
    called: `nespresso, senseo, keurig, tassimo, gaggia, saeco, percolator, jura, dolce gusto, lavazza,
      moccamaster, expresso, coffeemaker`,
    signs: `capsule, pod, brew, frother, steam wand, grinder, descale, delonghi, portafilter,
      beans, cup, water tank, krups, cappuccino, latte, carafe, group head`,
    has: 'pump, boiler',
  },
  printer: {
    names: 'printer, copier, scanner',
    called: 'photocopier, inkjet, laserjet, deskjet, officejet, pixma',
    signs: `print, ink, toner, cartridge, paper, paper jam, paper feed, scan, printhead, page,
      tray, epson, canon, hp, brother, lexmark, kyocera, ricoh, xerox, fuser, duplex, copies`,
    has: 'roller, computer, laptop',
  },
  shredder: {
    names: 'shredder',
    signs: 'shred, paper, cutters',
    has: 'teeth, tooth',
  },
  projector: {
    names: 'projector',
    called: 'beamer',
    signs:
      'lens, slide, focus, image, projection, film, reel, bulb, hdmi, cine, carousel, keystone',
  },
  computer: {
    names: 'laptop, computer, notebook',
    called: `macbook, thinkpad, chromebook, netbook, lenovo, dell, acer, asus, mac, ideapad, inspiron,
      elitebook, vaio`,
    signs: `keyboard, trackpad, touchpad, boot, hard drive, hard disk, disk, ssd, hdd, bios, wifi,
      software, virus, motherboard, usb, linux, operating system, os, screen, hinge, keys,
      password, update, upgrade, memory, windows 10, windows 11, windows 7, charger, data, hp, toshiba,
      internet, browser, email, malware, ubuntu, reinstall, program, login, webcam, mouse, cpu,
      graphics, blue screen`,
    has: 'window, cylinder',
  },
  tv: {
    names: 'tv, flatscreen',
    signs: `picture, screen, hdmi, channel, backlight, sound, lcd, standby, plasma, oled, tuner, scart,
      pixels, image, display, volume, bravia`,
    has: 'remote, monitor',
  },
  sewing: {
    names: 'sewing',
    called: 'overlocker, serger, singer, janome, bernina, pfaff, elna',
    signs: `bobbin, needle, stitch, thread, presser foot, feed dog, tension, fabric, zigzag,
      spool, foot pedal, shuttle, sew, buttonhole, handwheel, embroidery, seam, treadle`,
  },
  iron: {
    names: 'iron',
    signs: 'soleplate, sole plate, steam, clothes, crease, limescale',
    has: 'generator, boiler',
  },
  foodProcessor: {
    names: 'food processor, blender, food mixer',
    called: `magimix, kenwood, kitchenaid, thermomix, moulinex, nutribullet, mixer, juicer,
      chopper, liquidiser`,
    signs:
      'bowl, whisk, dough, jug, blend, chop, beater, grater, smoothie, knead, puree, mix, attachment',
    has: 'gearbox',
  },
};
