// Words that coaches put on a roster besides names and dates.

const STAFF =
  '(?:(?:head|assistant|asst\\.?|team) )?(?:coach(?:es)?|managers?|staff|volunteers?|scorekeeper)|assistant|team (?:mom|dad|parent)|non-?player';
const FAMILY =
  'mom|mum|mother|dad|father|parents?|guardians?|grand(?:ma|pa|mother|father)|(?:emergency )?contacts?';
const POSITION =
  '(?:(?:point|shooting|combo|small|power) )?(?:guard|forward)|cent(?:er|re)|wing|post|[ps]g|[sp]f|captain';
const AGE_GROUP =
  '\\d{1,2} ?u|u-?\\d{1,2}|\\d{1,2} (?:&|and) under|\\d{1,2}(?:st|nd|rd|th) grade|grade \\d{1,2}';
const NOT_KNOWN = 'n/?a|tb[ad]|unknown|none|null|missing|pending|not (?:known|given|provided|sure)';

export const ADULT_ROLE = new RegExp(`^(?:${STAFF}|${FAMILY})$`, 'i');
export const STAFF_ROLE = new RegExp(`^(?:${STAFF})$`, 'i');
export const FAMILY_ROLE = new RegExp(`^(?:\\S+['’]s? )?(?:${FAMILY})$`, 'i');
// Parent is also a surname: "Parent, Eli" and "Eli Parent" are players.
export const STARTS_WITH_ADULT_ROLE = new RegExp(
  `^(?:${STAFF}|${FAMILY})(?![\\p{L}'’]|[,\\t] ?\\p{L}+(?:$|[,\\t]| \\d))`,
  'iu',
);
export const ENDS_WITH_STAFF_ROLE = new RegExp(` \\S+ (?:${STAFF})$`, 'i');
export const FAMILY_DETAILS = new RegExp(
  `(?!(?= parent(?![:s]))(?<=^\\P{L}{0,20}\\S{1,30}))(?<!team)[ (\\t,;-](?:${FAMILY})(?![\\p{L}-])`,
  'iu',
);

export const GROUP_NAME = new RegExp(`\\b(?:${AGE_GROUP}|boys|girls|varsity)\\b`, 'i');
export const TITLE =
  /\b(?:rosters?|line-?up|basketball|tournament|league|division|players|athletes|export(?:ed)?|generated|printed|updated|report|as of)\b|^#* ?(?:team|totals?|count|notes?|source|sent from|page \d|sep=)(?!\p{L})|\b(?:spring|summer|fall|winter|season) 20\d\d|20\d\d season/iu;

/** Beside these, even an old date is the list's own. */
export const DATES_THE_LIST = /\b(?:rosters?|export(?:ed)?|generated|printed|updated|report|as of)\b/i;

/** A blank that is written out. */
export const NO_DATE = new RegExp(`^(?:${NOT_KNOWN}|[?_.–—-]*)$`, 'i');

/** A whole cell that is no part of a name. */
export const SIDE_NOTE = new RegExp(
  `^(?:${POSITION}|${NOT_KNOWN}|[mfgc]|[gfc]/[gfc]|[ya](?:x?[sl]|m)|x+[sl]|(?:youth|adult) \\w+|(?:fe)?male|boys?|girls?|yes|no|true|false|(?:un)?paid|active|player|athlete)$`,
  'i',
);

/** Details that can be told from a name wherever they stand. */
export const LABELLED_DETAIL = new RegExp(
  [
    '(?:\\b(?:jersey|number|no)\\b[.:]? ?#? ?|# ?)\\d{1,3}(?![\\d/]|[.-]\\d)',
    '\\bage:? \\d{1,2}\\b|\\b\\d{1,2} ?(?:yo|y/o|(?:yrs?|years)(?: old)?)\\b',
    '\\b[3-7][\'’] ?\\d{1,2}(?!\\d)["”]?',
    `(?<![\\d/-])\\b(?:${AGE_GROUP})\\b`,
    '\\b(?:player|athlete|name|player name)(?: \\d{1,2})? ?:',
    '\\b(?:no|needs?) (?:dob|birth ?(?:date|day)|date of birth)(?: yet)?',
    '\\b(?:phone|cell|mobile|tel|e-?mail) ?:',
  ].join('|'),
  'gi',
);

export const BIRTH_LABEL =
  /(?<![\p{L}'’-])(?:d\.?o\.?b\.?|date of birth|birth ?(?:date|day)|b-?day)(?!\p{L})/giu;
// Born and B. are also a surname and an initial, so only these spellings count.
export const BORN_LABEL = / (?:born(?: on)?|b\.)(?=:? )|\bBorn:/g;

/** A position or shirt size typed straight after a name. */
export const TRAILING_DETAIL =
  / (?:TB[AD]|[PS]G|[SP]F|Y(?:XS|S|M|L|XL)|(?:[Pp]oint |[Ss]hooting )?[Gg]uard|[Ff]orward|center|[Cc]aptain)$/;

export const EMAIL_OR_LINK = /(?<![^\s,;|<(])(?:[^\s,;|<(@]*@|https?:|www\.)[^\s,;|)]*/gi;
export const PHONE =
  /\+\d[\d ().-]{6,16}\d(?![\d/])|(?<![\d/])(?:1[ .-]?)?(?:\(\d{3}\)|\d{3})[ ./\u2010-\u2015-]{0,3}\d{3}[ .\u2010-\u2015-]?\d{4}(?!\d)|(?<![\d/.-])\d{3}[.-]\d{4}(?![\d/-])/g;
