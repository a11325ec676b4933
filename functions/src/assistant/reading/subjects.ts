import { anyOf, either } from '../language/lists';

const PARTS =
  anyOf(`bearings?, bush(?:es|ings?), seals?, gaskets?, o ?rings?, belts?, chains?, sprockets?, pulleys?, couplings?, shafts?, gears?, impellers?, bolts?, nozzles?, actuators?, solenoids?, regulators?, gauges?, dampers?, ducts?, pipes?, drains?, heaters?, burners?,
  fuses?, breakers?, relays?, contactors?, capacitors?, transformers?, inverters?, vfds?, vsds?, plcs?, hmis?, rcds?, encoders?, thermostats?, thermocouples?, sensors?, sockets?, bulbs?, wiring, windings?, condensers?, evaporators?, refrigerant, injectors?, spark plugs?`);

const TRADE =
  anyOf(`align~, tension~, tighten~, bleed~, prim(?:e|ing) (?:a|the), descal~, weld~, solder~, commission~, retrofit~, hydraulic~, pneumatic~, voltage, amps, insulation, continuity, multimeter, megger, vibration, cavitation, backlash,
  mtbf, mttr, oee, loto, ppm, ppe, prevent(?:at)?ive, corrective, backlog, root cause, warranty, permit to work, risk assessment, data ?(?:sheet|plate), schematic`);

const WORK =
  anyOf(`servic~, maint~, mechanics?, technicians?, engineers?, fitters?, electricians?, plumbers?, garage, dealer~, mileage, (?:the|auto|repair) shop, repair~, fix~, inspect~, calibrat~, overhaul~, tune ?up, check ?up, oil, coolant, greas~, lubric~, torque, psi, pressure, setting~, set ?point,
  sent a request, (?:my|our|the|that|this|todays|which|what|any|open|work|next|first|urgent|overdue) (?:requests?|tickets?|jobs?|reports?|tasks?), i (?:reported|raised|logged), assigned, (?:work|service|open|this|overdue|next) orders?, my orders, order \\d+,
  stock, (?:in|from) (?:the )?stores, storeroom, spares?, parts?, on hand, manual, troubleshoot~, diagnos~, (?:error|fault) code, guides?, lock ?out, isolat~, re(?:start|boot)~, breakdowns?,
  next step, on for me, do (?:next|now|first), whats next, work on, should i bring, to bring, pm, jump ?start~, dos(?:e|age), downtime, assets?, equipment, machines?, happened before, last time`);

/** Talk of maintenance, though it may name no equipment. */
export const UPKEEP = either(WORK, PARTS, TRADE);

/** What people ask of other assistants: money, travel, food, diaries, leave, pastimes and general knowledge. */
export const ELSEWHERE =
  anyOf(`bank~, (?:savings|checking|current|my) account, credit, debit, (?:my|new) card, bills?, tax~, salary, wages?, pay ?(?:day|check|slip|roll), (?:get|be) paid, pension, 401 ?k, insurance, loan, mortgage, interest rate, exchange rate, dollars?, euros?, transactions?, rewards,
  flights?, airline, airport, hotels?, luggage, carry on, visa, passport, taxi, uber, rent~, traffic(?! light), directions to, time ?zone, trip to, travel~ to, tourist,
  recipes?, calories, nutrition~, ingredients?, restaurants?, reservations?, table for, pizza, dinner, groceries, (?:shopping|to do|todo|play) ?list,
  calendar, reminders?, remind me to, (?:an|my) alarm for, a timer, meetings?(?! room), birthday, holidays?, vacation, annual leave, (?:days?|time) off,
  weather, forecast, songs?, music, movies?, football, jokes?, poem, fun facts?, trivia, a coin, dice, in the news, election, capital of, meaning of life, spell~, translat~, in (?:french|spanish|german|italian|chinese|japanese), percent of, square root, \\d+ \\w+ (?:to|in|into) (?:km|miles|kilo~|pounds|ounces|grams|cups|feet|inches|met(?:er|re)s|celsius|fahrenheit)`);

export const ABOUT_THE_AGENT = anyOf(
  '(?:are|were) you(?! able| aware), (?:do|did) you (?:like|love|enjoy|feel|eat|live), your \\w+$, your (?:name|voice|accent), yourself, (?:speak|talk) (?:\\w+ )?(?:faster|slower|louder|up|in \\w+), call (?:me|you) \\w+$',
);

/** Greetings, thanks, assent, and talk of the speakers themselves. */
export const CHAT =
  anyOf(`i, im, me, my, you(?! can (?:see|hear|feel|smell)), your, youre, yours, youve, hi, hiya, hello, hey, heya, howdy, yo, hola, bonjour, aloha, greetings, ^(?:morning|afternoon|evening)(?: all)?$, sup, wassup,
  thanks, thank, thx, ta, cheers, appreciate~, much obliged, bye, adios, ciao, see ya, so long$, have a (?:good|nice|great|lovely), take care, (?:thats|that is) (?:all|it|right|correct|true|false|incorrect|fine|not (?:right|true|correct)), goodbye, goodnight, farewell, later,
  good (?:morning|afternoon|evening|night|day|job|luck|talk~|chat~|to (?:see|talk|chat|speak)), happy \\w+, merry, congrat~, (?:was|been) (?:fun|a pleasure|lovely|helpful), ok, okay, yes, yeah, yep, nope, nah,
  ^(?:no|sure|correct|true|false|maybe|absolutely|definitely|certainly|indeed|agreed|affirmative|negative|sorry|oops|cancel|repeat)(?: not| way| that| thing)?$, cool$, great, nice, awesome, perfect, lol, haha, joke, weather, song, music, recipe, ^test~(?: \\d+)*$, ^help$, ^(?:set an?|suggest|recommend an?|play|sing|book|translate|convert)`);

/** An order or a wish. */
export const ERRAND = anyOf(
  `^(?:please )?(?:set an?|suggest|recommend|play|sing|book|reserve|translate|convert|calculate|add|put|remove|order|buy|pay|transfer|send|text|call|ring|email|write|read|spell|define|flip|roll|rent|schedule|cancel|create|make|find|get|give|check|update|skip),
  (?:i|id|we) (?:would )?(?:want|need|like), (?:can|could|would|will) you`,
);
