/**
 * The wording of a medicine's directions, as regular expressions over lower-case text without
 * accents and with numbers as digits. A list has one line for each of English, German, French,
 * Spanish, Italian, Portuguese, Dutch, and Japanese with Chinese, unless languages share words.
 */

/** Matches any of `alternatives` as whole words. */
export function matchWords(...alternatives: string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${alternatives.join('|').normalize('NFKD')})(?![a-z])`, 'g');
}

export const NUMBER_WORDS = {
  1: 'one|ein|eine|einen|un|une|una|uno|um|uma|een|一',
  2: 'two|zwei|deux|dos|due|dois|duas|twee|二|两',
  3: 'three|drei|trois|tres|tre|drie|三',
  4: 'four|vier|quatre|cuatro|quattro|quatro|四',
  5: 'five|funf|cinq|cinco|cinque|vijf|五',
  6: 'six|sechs|seis|sei|zes',
  7: 'seven|sieben|sept|siete|sette|sete|zeven|七',
  8: 'eight|acht|huit|ocho|otto|oito',
  9: 'nine|neun|neuf|nueve|nove|negen',
  10: 'ten|zehn|dix|diez|dieci|dez|tien',
  12: 'twelve|zwolf|douze|doce|dodici|doze|twaalf',
  14: 'fourteen|vierzehn|quatorze|catorce|quattordici|catorze|veertien',
};

/** Each key is the spelled-out form of its value. */
export const SHORT_FORMS = {
  '1 times': 'once|einmal|eenmaal',
  '2 times': 'twice|zweimal|tweemaal',
  '3 times': 'thrice|dreimal|driemaal',
  '4 times': 'viermal|viermaal',
  '2 times daily': String.raw`b\.?i\.?d|bd`,
  '3 times daily': String.raw`t\.?i\.?d|tds`,
  '4 times daily': String.raw`q\.?i\.?d|qds`,
  'for 1 week': 'for a week',
};

const TIMES = 'times?|x|×|mal|fois|vez|veces|volt[ae]|vezes|keer|maal';
const PER_DAY = [
  'daily|(?:a|per|each|every) day|/ ?(?:day|tag|jour|dia)',
  'taglich|tgl|(?:am|pro) tag',
  'par jour',
  '(?:al|por|cada|ao) dia|diari[ao]s?|diariamente',
  'al giorno|al di',
  'per dag|daags',
].join('|');
const HOURS = 'hours?|hrs?|h|stunden?|std|heures?|horas?|or[ae]|uur';
const DAYS = 'days?|nights|tage?n?|jours?|dias?|giorn[oi]|dag|dagen';
const WEEKS = 'weeks?|wks?|wochen?|semaines?|semanas?|settiman[ae]|weken';
const DURING = 'for|for the next|x|fur|uber|pendant|durant|durante|por|per|gedurende';
const MEALS = 'meals|(?:each|every) meal|mahlzeit(?:en)?|repas|comidas?|past[oi]|refeic(?:ao|oes)';

function matchDuration(unit: string, ...otherForms: string[]): RegExp {
  return matchWords(
    String.raw`(?:${DURING}) ?(\d+) (?:${unit})`,
    String.raw`(\d+)[ -](?:${unit}) (?:lang|course)`,
    ...otherForms,
  );
}

// The one group that takes part in a match of these four patterns holds its number.
export const DAILY_COUNT = matchWords(
  String.raw`(\d+)[ -]?(?:${TIMES}) ?(?:${PER_DAY})`,
  String.raw`(\d+) ?x ?\d (?:[a-z.]+ )?(?:taglich|tgl)`,
  String.raw`taglich (\d+)[ -]?(?:mal|x)`,
  String.raw`[1每][日天] ?(\d+) ?[回次]`,
);
export const HOUR_INTERVAL = matchWords(
  String.raw`(?:every|q|alle|toutes les|cada|ogni|de \d+ em|elke|om de) ?(\d+) ?(?:${HOURS})`,
  String.raw`(\d+)[ -]hourly`,
);
export const DAY_DURATION = matchDuration(
  DAYS,
  String.raw`(\d+)日[分間]`,
  String.raw`(?:连服|连用|共)(\d+)[天日]`,
);
export const WEEK_DURATION = matchDuration(WEEKS);

export const DAILY = matchWords(PER_DAY);
/** An unknown word before "daily" may be a misread count. */
export const DAILY_WITHOUT_COUNT = matchWords(
  `(?:1|take|apply|use|mouth|orally|tablet[a-z]*|capsul[ae]|kapsel|gelule|compr[a-z]+) (?:${PER_DAY})`,
);
export const WEEKLY = matchWords('weekly|times (?:a|per) week|wochentlich|par semaine|semanal');
export const WITH_MEALS = matchWords(MEALS, 'essen|maaltijd(?:en)?|毎食|[饭餐][前后]');

/** "An hour before food" has a unit of time, but does not affect the schedule. */
export const MEAL_OFFSET = matchWords(
  String.raw`(?:an|\d+|\d ?(?:-|to) ?\d) hours? (?:before|after)(?= (?:or|food|meals|a meal|eating|breakfast))`,
);

/** In the order of the "1-0-1" notation. */
export const DAY_PARTS = {
  morning: matchWords(
    'mornings?|breakfast|morgens?|fruh|fruhstuck|matin|petit[ -]dejeuner|mananas?|desayuno',
    'mattin[ao]|colazione|manha|ochtends?|ontbijt|朝|早',
  ),
  midday: matchWords(
    'noon|midday|lunch|lunchtime|afternoon|(?:nach)?mittags?|mittagessen|midi|(?<!petit.)dejeuner',
    'mediodia|almuerzo|tarde|mezzogiorno|pranzo|pomeriggio|almoco|middags?|昼|中午',
  ),
  evening: matchWords(
    'evenings?|dinner|supper|teatime|abends?|abendessen|soir|diner|cena|sera|jantar|avonds?|夕|晚',
  ),
  night: matchWords(
    'night|nightly|bedtime|bed|nachts?|schlafengehen|coucher|nuit|noches?|acostarse|dormir',
    'notte|coricarsi|dormire|noite|deitar|slapen|slapengaan|寝|睡前',
  ),
};

export const AS_NEEDED = matchWords(
  String.raw`as ne[a-z]*|as req[a-z]*|needed|required|necessary|p\.?r\.?n|sos`,
  'bedarf|notig',
  'besoin|necessaire',
  'necesario|precisa|demanda',
  'bisogno|occorrenza|necessario',
  'nodig',
  '頓服|必要',
);

export const MAXIMUM = matchWords(
  'up to|max[a-z]*|exceed[a-z]*|more than|at most|at least',
  'bis zu|hochstens|mehr als|mindestens',
  'jusqu.a \\d+|depasser|plus de',
  'hasta \\d+|mas de|exceder|superar',
  'fino a|massimo|superare|piu di',
  'ate \\d+|mais de',
  'hoogstens|meer dan|tot \\d+',
  'まで|以内|限度|最多|超过',
);

export const CONDITION = matchWords(
  'if|when|unless|except|in case',
  'wenn|falls|bei|ausser',
  'si|en cas[o]?|sauf',
  'se|cuando|quando|caso',
  'indien|als|bij (?!het|de)[a-z]+',
  '時|时',
);

/** The dose changes over time, or is not taken every day. */
export const VARYING_DOSE = matchWords(
  'then|thereafter|followed|(?:reduc|increas|decreas|taper|initial|alternat)[a-z]*',
  'first|second|other|now|today|tonight|tomorrow|single|divided|surgery|procedure',
  '(?<!in )the (?:night|evening|morning) (?:before|of|after)',
  'dann|danach|anschliessend|(?:reduzier|steiger|erhoh|ausschleich|zweit)[a-z]*',
  'puis|ensuite|(?:diminu|augment)[a-z]*|sur \\d',
  'luego|despues(?! del? )|seguido|(?:aument|altern)[a-z]*',
  'poi|quindi|successivamente|ridurre',
  'depois(?! d[aeo]s? )|em seguida|reduzir',
  'daarna|vervolgens|afbouwen',
);

export const NUMBER_RANGE =
  /\d ?(?:times |x )?(?:[-–—~〜/至到]|to|or|bis|oder|a|ou|o|u|of|tot) ?\d/g;
export const CLOCK_TIME = /\d ?(?:[ap]\.?m|uhr|o'clock)(?![a-z])|\d[:h]\d\d/g;
export const ALTERNATIVE = matchWords('or|oder|ou|o|oppure|of');
export const CONJUNCTION = matchWords('and|und|et|y|e|&');
export const NEGATION = matchWords("not|don't|never|avoid|nicht|pas|no|non|nao|niet");

/** One of these outside the recognized phrases means that the directions say something more. */
export const TIME_WORD = matchWords(
  DAYS,
  WEEKS,
  HOURS,
  '(?:for|pendant|durante|gedurende) \\d+',
  'times|mal|fois|vez|veces|volt[ae]|vezes|keer|maal|\\d+ doses',
  '(?:week|fortnight|month|wochent|monat|hebdo|mensu|semanal|settimanal|wekelijk|maand)[a-z]*',
  'mois|mes|meses|mes[ei]|cycle|日|天|週|周|月',
  '(?:mon|tues|wednes|thurs|fri|satur|sun)days?|mon|tue|wed|thu|fri',
  '(?:mon|diens|donners|frei|sam|sonn)s?tags?|mittwochs?|(?:maan|dins|woens|donder|vrij|zater|zon)dag',
  '(?:lun|mar|mercre|jeu|vendre|same|lune|marte|mercole|giove|vener)di|dimanche|sabato|domenica',
  'lunes|martes|miercoles|jueves|viernes|sabados?|domingos?|feiras?',
);

export const SWALLOWING = matchWords(
  '(?<!not )(?:take|swallow)|einnehmen|prendre|tomar|tome|assumere|prendere|innemen|服用|口服',
);
