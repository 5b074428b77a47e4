import { sql } from 'kysely';
import type { Page } from '../../domain/contract/fields';
import { nameWords } from '../../domain/rules/text';
import { PAGE_QUERY_LIMIT, prepared, toPage } from './queries';
import type { Db } from './tables';
import { type Person, PERSON_COLUMNS } from './users';

const LAST_LETTER = '\u{10FFFF}';

interface Search {
  from: string;
  fromId: string;
  to: string;
  first: string;
  last: string;
  memberId: string;
}

const matches = (db: Db, { from, fromId, to, first, last }: Search) =>
  db
    .selectFrom('nameTerms')
    .innerJoin('users', 'users.id', 'nameTerms.userId')
    .select(['users.id', 'users.name', 'users.dob'])
    .where(({ eb, refTuple, tuple }) => eb(refTuple('term', 'userId'), '>', tuple(from, fromId)))
    .where('term', '<', to)
    // A name that matches twice, like Sam Samson, counts once.
    .where(
      sql<boolean>`not exists (select 1 from "nameTerms" later where later."userId" = users.id
        and later.term > "nameTerms".term and later.term < ${to})`,
    )
    .where('nameKey', 'like', first)
    .where('nameKey', 'like', last)
    .orderBy('term')
    .orderBy('userId')
    .limit(PAGE_QUERY_LIMIT);

const amongEveryone = prepared((db, search: Search) =>
  matches(db, search).clearSelect().select(PERSON_COLUMNS),
);

// Someone who said that they only parent, coach or work here is not offered as a player.
const amongPlayers = prepared((db, search: Search) =>
  matches(db, search).where(sql<boolean>`(player = 1 or parent + coach + staff = 0)`),
);

const ownPlayerIds = (memberId: string) => sql<string>`(
  select id from users where id = ${memberId}
  union select "childId" from guardianships where "guardianId" = ${memberId}
  union select "playerId" from "teamPlayers" join teams on teams.id = "teamId" where "coachId" = ${memberId})`;

const amongOwn = prepared((db, search: Search) =>
  matches(db, search).where('users.id', 'in', ownPlayerIds(search.memberId)),
);

export async function isOwnPlayer(db: Db, memberId: string, playerId: string): Promise<boolean> {
  const { rows } = await sql`select 1 where ${playerId} in ${ownPlayerIds(memberId)}`.execute(db);
  return rows.length > 0;
}

/** Names in which the longest typed word starts a word, and the first and last typed words occur. */
async function toSearch(db: Db, text: string, cursor = '', memberId = ''): Promise<Search> {
  // Only spaces split the search, so that o'neal is one word. No LIKE wildcard survives `nameWords`.
  const words = text.split(/[\s,]+/).flatMap((word) => nameWords(word).join('') || []);
  const longest = words.reduce((best, word) => (word.length > best.length ? word : best), '');
  const terms = cursor ? await termsOf(db, { userId: cursor }) : [];
  const resumeAt = terms.findLast(({ term }) => term.startsWith(longest))?.term;
  return {
    from: resumeAt ?? longest,
    fromId: resumeAt ? cursor : '',
    to: longest + LAST_LETTER,
    first: `%${words[0] ?? ''}%`,
    last: `%${words.at(-1) ?? ''}%`,
    memberId,
  };
}

const termsOf = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('nameTerms').select('term').where('userId', '=', userId).orderBy('term'),
);

export async function searchEveryone(db: Db, text: string, cursor?: string): Promise<Page<Person>> {
  return toPage(await amongEveryone(db, await toSearch(db, text, cursor)));
}

/** With `memberId`, only that member's family and teams. */
export async function searchPlayerNames(
  db: Db,
  text: string,
  cursor?: string,
  memberId?: string,
): Promise<Page<Pick<Person, 'id' | 'name' | 'dob'>>> {
  return toPage(await (memberId ? amongOwn : amongPlayers)(db, await toSearch(db, text, cursor, memberId)));
}
