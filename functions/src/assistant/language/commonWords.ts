/** Words that carry no subject. */
export const fillerWords = `
a about above after again against all almost along already also always am an and another any anyone
anything anymore are around as at away back be because been before behind being below beside between
both but by came can cannot cant come comes coming could couldnt did didnt do does doesnt doing done dont
down during each either else even ever every few for from get gets getting give go goes going gone got had
has hasnt have havent having he her here him his how i id if im in inside into is isnt it its ive just keep
keeps kept know last let like little look looks looking made make makes making many may maybe me might
more most much must my near nearly need needed needs never new next no nor not nothing now of off often old
on once one only onto or other our out outside over own per please pls possibly probably put quite
rather really require required requires said same say says see seem seems she should since so some
somebody someone something sometimes soon still such sure take tell than thank thanks that thats the
their them then there theres these they thing things think this those though thought through till to
today too took try tried two under until up upon us use used uses using very via want was wasnt way we
well went were what whats when whens where wheres whether which while who whole why will with within
without wont would wouldnt yes yesterday yet you your
`;

/** Words in a name that say nothing of what it is. */
export const hollowWords = `
system unit assembly machine equipment device component set hand side number plant mobile general misc
`;

/** What goes wrong with anything. */
export const faultWords = `
alarm bad bang beep bent bind blocked blockage blown blow break breakdown broke broken buckled burnt burn burst busted
buzz chafed chipped clog clogged clunk collapsed contaminated corroded corrosion crack crash cut damage dead defect
defective dent detached dirty disconnected dodgy drift drip dropped empty erratic error expired fade fail failure
fault faulty fell flat flicker flood frayed frozen grind hiss hole hot hum inop inoperative intermittent
issue jam judder kaput knock leak leakage leaky loose lost loud low malfunction melted misaligned missing noise noisy
overflow overheat overload peel perished problem puddle puncture rattle ripped rough rub rust rusty scratch
screech seep seized shake sheared shudder slip slow sluggish smashed smell smoke snapped spark spill split
squeak squeal stall stick sticky stiff stink stop stripped stuck torn trip unresponsive unserviceable vibrate
vibration warm warning weak wear weep whine wobble wonky worn wrong cavitate
`;

/** What is done to anything. */
export const workWords = `
adjust align attend bleed calibrate change changeout check clean diagnose fit fix inspect inspection
install investigate job maintain maintenance mend overhaul rebuild recharge reco rectify refill refit remove renew
repair repl replace replacement reseal reset service supply swap task test tighten top troubleshoot
weld work
`;

/** Words found in so many settings that one alone names nothing. */
export const vagueWords = `
access air arm box charge cold control cool drive electric fire frame gas goods high line low main
maker cleaner oil operator paper power raise standby start water food patient hospital passenger screw split
`;

/** Parts of so many machines that they seldom name the asset. */
export const commonPartWords = 'filter hose motor valve';

/** Real words that are one letter from another, and must not be mended into it. */
export const lookalikeWords = `
blinking bouncing clicking cooking creaking dragging hunting locking poking popping rocking sagging sinking
surging tapping ticking tipping
`;
