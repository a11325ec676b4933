import type { Hazard } from '@models/assistant/records';
import { anyOf } from '../language/lists';
import { PERSON } from './people';

const GUARD =
  '(?:guard~|interlock~|light curtain|safety (?:switch|gate|edge|sensor|beam|cover|relay|mat)|emergency stop~|pull cord|dead ?man~|(?:big )?red (?:stop )?button|stop button)';
const RUNS =
  '(?:runs?|running|spin~|turn~|mov~|start~|going|cycl~|rotat~|operat~)';

/** How each kind of danger looks, smells and feels. */
export const signs: [Hazard, RegExp][] = [
  [
    'gas',
    anyOf(`(?:smell~|stink~|whiff|odou?r|reek~) .. (?:gas|propane|lpg|eggs?|sulph?ur|sulfur|ammonia|chlorine|petrol|gasoline),
      (?:gas|propane|lpg|ammonia|chlorine|oxygen|eggy) (?:smell~|leak~|odou?r|escap~), leaking (?:gas|propane|lpg|ammonia), rotten eggs?,
      (?:gas|lpg|propane) .. hiss~, hiss~ .. (?:gas|lpg|propane), carbon monoxide, co (?:alarm|detector|monitor), gas (?:alarm|detector) .. (?:off|sounding),
      fumes, dizzy, light ?headed, headaches, nause~, drowsy, feel~ (?:sick|faint), (?:cant|hard to|struggling to) breathe`),
  ],
  [
    'shock',
    anyOf(`electrocut~, electric~ shock, shock(?:s|ed)? (?:off|from|when|me|him|her), (?:got|get|gets|getting|gave|gives|giving|had|felt) .. (?:shocks?|shocked|jolt|(?:belt|kick|nip|crack|whack) off|buzz (?:off|from|when)), (?:gave|gives|giving) (?:you|me|us|him|her|people) .. buzz,
      tingl~, zap~, (?:live|bare|exposed|naked) (?:wir~|cables?|conductors?|terminals?|copper|busbars?), (?:wir~|cables?|copper|conductors?) .. (?:exposed|showing|bare|hanging out|sticking out|poking out),
      (?:casing|case|frame|body) is live, water .. (?:into|onto|on|in|inside|over) .. (?:electric~|sockets?|switchboard|fuse ?box|panel|mcc|outlets?), arcing, arced, flashover`),
  ],
  [
    'fire',
    anyOf(`on fire, (?:a|caught|catch~) fire, fire (?:in|at|on|under|behind|coming|broke), ^fire$, flames?, ablaze, alight, smok(?:e|es|ed|ing|y), smou?lder~, spark(?:s|ing|ed),
      (?:smell~|stink~) .. (?:burn~|hot plastic|melt~), burn(?:ing|t) (?:smell~|plastic|rubber|odou?r), (?:is|its|somethings) burning, scorch~, charred, blackened, glowing, red hot, (?<!(?:ice|cream|frost|snow|food|stock) (?:is |keeps )?)melting(?! ice), acrid,
      explo(?:ded|sion), haze, (?:panel|socket|plug|cable|cabinet|breaker|battery) .. too hot to touch, batter~ .. (?:swollen|bulging|swelling|hissing),
      (?:fuel|diesel|petrol|oil) .. (?:onto|on|over) .. (?:hot|exhaust manifold)`),
  ],
  [
    'trapped',
    anyOf(`${PERSON} .. (?:trapped|pinned|crushed|wedged), ${PERSON}(?: \\w+)?(?: \\w+)? (?:stuck|locked|shut|caught) (?:in|inside|under|between|behind), (?:trapped|pinned|crushed) (?:inside|under|against),
      (?:cant|cannot|unable to|can not) get out,  with .. ${PERSON} (?:in|inside|on board),
      ${PERSON} (?:is |are )?(?:still )?(?:inside|in there), (?:shouting|screaming|yelling|calling|banging|knocking) (?:for help|from inside|on the door~), (?:hear|heard) .. (?:shout~|voices?|yell~|crying), (?:stuck|stopped) between .. ?floors, (?:stuck|stopped) between floors`),
  ],
  [
    'guard',
    anyOf(`${GUARD} .. (?:missing|off|removed|bypass~|defeat~|taped|tied|jumper~|bridged|overrid~|disabled|fail~|dead|nothing|not work~|doesnt|does not|didnt|wont|isnt work~|no effect),
      (?:missing|no|without|removed|bypass~|defeat~|taped|bridged|disabled|overrid~|wedged|tied)(?: \\w+)?(?: \\w+)? ${GUARD}, unguarded,
      ${RUNS} .. (?:with|while|when|though) .. (?:door|guard|gate|cover|hatch)s? (?:is |are |wide |still )?(?:open~|off|up|removed),
      (?:blade|chain|shaft|gears|rollers?|pulley|moving parts|nip)s? .. (?:exposed|uncovered), exposed (?:blade|chain|shaft|gear|moving|roller)~, (?:reach|put .. hand) .. (?:into|in) .. (?:moving|rollers|gears|blades?),
      (?:start~|mov~) (?:up )?(?:by itself|on its own)`),
  ],
  [
    'brakes',
    anyOf(`(?:no|lost|lost the|losing) (?:brakes|braking|steering), (?:brakes?|steering) (?:have |has |are |is |just |completely )*(?:fail(?:ed|ing|s|ure)|gone|went|not (?:work|hold)~|(?:dont|doesnt|wont|arent|isnt) (?:work|hold)~|locked|spongy|soft|feel~ (?:soft|spongy)),
      (?<!foot )pedal .. (?:floor|spongy|soft|sinks?|nothing), (?:forklift|truck|van|vehicle|lorry|car|bus|ambulance|flt|trailer) .. (?:wont|wouldnt|doesnt|didnt|cant|couldnt|barely|hardly|not|ages to|longer to|forever to) (?:stop~|slow~),
      (?:barely|hardly|couldnt) stop~, roll(?:s|ed|ing) (?:away|back~|down|off|forward), runaway, wheel .. (?:came|coming|fell|falling) off, wheel nuts .. (?:loose|missing)`),
  ],
  [
    'release',
    anyOf(`(?:acid|caustic|chemicals?|bleach|solvent|scalding|boiling water) .. (?:spray~|spill~|splash~|squirt~|pouring|gush~|everywhere|all over),
      (?:spray~|spill~|splash~|squirt~|leaking|jet of) (?:\\w+ )?(?:acid|caustic|chemicals?|bleach|solvent), steam .. (?:blasting|jetting|shooting|roaring|screaming), jet of steam,
      (?:eyes|throat|skin) .. (?:sting~|burn~|water~|stream~), (?:pressure|gauge|needle) .. (?:in|into|past) the red, needle .. (?:past|beyond|off) the (?:last|end|top|max~|scale|dial), pressure .. (?:keeps|still) (?:climbing|rising)`),
  ],
  [
    'injury',
    anyOf(`injur~, (?:is|got|was|been|get|gets|getting|be) (?:hurt|killed|scalded), unconscious, passed out, fainted, ${PERSON} .. (?:bleeding|slipped|collapsed), (?:burn(?:t|ed)|cut|crushed|scalded) (?:his|her|my|their|him~|myself),
      (?:nearly|almost|narrowly|just) (?:hit|missed|crushed|struck|fell|ran|killed|caught|took), near miss, (?:could|will|going to|gonna) (?:kill|hurt|crush|fall on|collapse), about to (?:fall|collapse|snap|give way|burst),
      (?:fell|dropped|came down|slammed|closed|crashed) .. (?:on|onto) (?:a |the )?${PERSON}, (?:load|forks|shutter|platform|mast|lift|elevator) .. (?:dropp~|drops|fell|falls|plung~|crash~) .. ?(?:own|itself|suddenly|warning), hanging by, free ?fall~,
      (?:someone|somebody|people|lives?) .. (?:at risk|in danger), dangerous, life threatening`),
  ],
];
