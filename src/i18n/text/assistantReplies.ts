import type { Hazard } from '@models/assistant/records';

export const agentText = {
  warnings: {
    gas: 'Get everyone into fresh air. Use no switches or flames. Call the emergency number from outside.',
    fire: 'Sound the alarm and keep people away. Cut the power only if you can do so safely. If there is fire or smoke, leave and call the emergency number.',
    shock:
      'Do not touch it, or anyone in contact with it. Have the power isolated. Anyone who had a shock needs medical help.',
    trapped:
      'Call the emergency number now. Stay and talk to them. Do not force doors or move the machine yourself.',
    guard:
      'Stop the machine and lock it out. Tell the supervisor, and let nobody use it.',
    brakes:
      'Do not drive it. Chock the wheels, take the key and keep people clear.',
    lifeSupport:
      'Call clinical staff now, so that any patient is moved to backup equipment. Then take the device out of use.',
    release:
      'Move everyone away and tell the supervisor. Shut it off only from a safe place. Get first aid for anyone exposed.',
    injury:
      'Keep people away and stop the equipment if you safely can. If anyone is hurt, call a first aider or the emergency number.',
  } satisfies Record<Hazard, string>,

  intake: {
    whatIsWrong: 'What is wrong, and with which equipment?',
    whatIsWrong_named: 'What is wrong with it?',
    whatIsWrongWith: 'What is wrong with {{asset}}?',
    drafted: 'Here is a draft for {{site}}.',
    updated: 'I have updated the draft.',
    which: 'Which {{noun}} is it?',
    whichOfThese: 'Is it one of these?',
    noMatch:
      'I could not tell which asset this is. Search or scan for it, or confirm without one.',
    noRegister: 'Here is a draft. You can confirm it without an asset.',
    unknownTag: 'No asset in use has the tag {{tag}}.',
    openWork: 'It already has open work, so this may be known.',
    staysCritical:
      'What you described can be dangerous, so it stays critical. Edit lets you change that.',
    staysHigh:
      'This could hurt someone, so it stays high unless nobody is at risk.',
    pressConfirm: 'Press Confirm on the draft to send it.',
    discarded: 'I have dropped that draft. Nothing was sent.',
    risk: 'Is anyone at risk?',
    urgency: 'How soon is it needed?',
  },
  replies: {
    risk: {
      yes: 'Someone is at risk',
      urgent: 'No, but it is urgent',
      wait: 'No, it can wait',
    },
    urgency: { high: 'It is urgent', medium: 'This week', low: 'It can wait' },
    nextStep: 'Next step',
    fixed: 'That fixed it',
    report: 'Report it',
    guide: 'Guide: {{title}}',
    allSteps: 'All steps: {{title}}',
  },

  hello: 'Hello. Tell me what is wrong, or ask about your equipment.',
  welcome: 'You are welcome.',
  scope:
    'I am this app’s automatic assistant, and I only know maintenance. I can draft a request, look up requests, services, past repairs and stock, and walk you through a guide.',
  unknown:
    'I do not know that. I answer only from your company’s records and my guides.',
  ifNow: 'If this is happening now, report it once everyone is safe.',
  noFigures:
    'I do not know that figure, and I never guess a torque, dose, grade or setting. Take it from the maker’s manual or the data plate, or ask whoever is responsible for the equipment.',
  notYours: 'Your profile does not include those records. A planner can help.',
  whichAsset: 'Which asset do you mean?',
  nameAsset: 'Which asset do you mean? Give me its tag or name.',

  whereIs: '{{asset}} is in {{place}}. Department: {{department}}.',
  state: {
    active: '{{asset}} is in service.',
    down: '{{asset}} is down.',
    inRepair: '{{asset}} is in repair.',
    retired: '{{asset}} is retired.',
  },
  openWork: 'Open orders: {{orders}}. Requests waiting: {{requests}}.',
  service: {
    last: '{{asset}} was last serviced on {{when}}: {{order}} {{title}}.',
    none: '{{asset}} has no preventive service on record.',
    repair: 'Its last repair was on {{when}}: {{order}} {{title}}.',
    due: '{{title}} is next due on {{when}}, and repeats every {{interval}}.',
    open: '{{order}} {{title}} is open, and due on {{when}}.',
    unplanned: '{{asset}} has no active preventive plan.',
    hidden:
      'I see no open service on {{asset}}, and your profile does not include its plans. A planner can help.',
  },
  requests: {
    none: 'You have not sent any requests yet.',
    noneAbout: 'None of your latest requests is about that.',
    noOrder: 'I cannot find order {{order}} among those that you may read.',
    open: '“{{title}}” is waiting for approval.',
    approved: '“{{title}}” was approved.',
    rejected: '“{{title}}” was rejected: {{reason}}',
    withdrawn: '“{{title}}” was withdrawn.',
    progress: '“{{title}}” is order {{order}}: {{facts}}.',
  },
  stock: {
    onHand: '{{name}}: {{quantity}} {{unit}} in stock.',
    onHand_shelved: '{{name}}: {{quantity}} {{unit}} in stock, at {{shelf}}.',
    out: '{{name}}: none in stock.',
    noMatch: 'I found no such item in stock. Try its name or SKU.',
  },
  repairs: {
    similar: 'The closest past repair on {{site}} is {{order}}:',
    latest: 'The latest repair on {{site}} was {{order}}, {{title}}:',
    elsewhere: 'The closest past repair is {{order}}, on {{site}}:',
    none: 'I found no past repair like this.',

    parts: 'Parts: {{parts}}.',
    bring: 'Earlier repairs used: {{parts}}.',
    noParts: 'No parts are recorded on similar repairs, so I cannot say.',
  },
  next: {
    first: 'Next for you is {{order}} {{title}}: {{facts}}.',
    after: 'After that: {{order}} {{title}}.',
    pending: 'It needs a technician and a start time.',
    scheduled: 'Start the order when you are at the job.',
    paused: 'It is paused ({{reason}}). Resume it when that is settled.',
    inProgress: 'No steps are left. Close it with notes on what you did.',
    closed: 'It is closed, so nothing is left to do.',
    cancelled: 'It was cancelled, so nothing is left to do.',
    step: 'Step {{number}} of {{total}} is next: {{text}}',
    decide: '“{{title}}” is waiting for your decision ({{priority}}).',
    nothing: 'Nothing is assigned to you or waiting for you.',
  },
  guides: {
    list: 'Choose a guide, or describe the fault.',
    near: 'I do not know that, but one of these guides may help.',
    step: 'Step {{number}} of {{total}}: {{text}}',
    end: 'That was the last step. If the fault is still there, report it.',
    fixed: 'Good. If it comes back, tell me and I will draft a request.',
  },
};
