import { uniq } from 'es-toolkit';
import { createReport } from '../report';
import { mergeCatalog } from './mergeCatalog';
import { findNearDuplicates } from './nearDuplicates';

function createRow(fields) {
  return {
    ...{ kind: 'movie', year: 1977, credits: [], aliases: [], usYear: null },
    ...(typeof fields === 'string' ? { title: fields } : fields),
  };
}

function mergeRows(works, rows, options?) {
  const merged = mergeCatalog(
    works,
    rows.map(createRow),
    createReport(),
    options,
  );
  return uniq(merged.map(({ work }) => work));
}

function countNewWorks(storedRows, rows, options?) {
  const storedWorks = mergeRows([], storedRows);
  return mergeRows(storedWorks, rows, options).filter(
    work => !storedWorks.includes(work),
  ).length;
}

describe('a row with a title that the catalog lacks', () => {
  test.each([
    ['Star Wars: Episode IV - A New Hope', 'Star Wars'],
    ['Terminator 2', 'Terminator 2: Judgment Day'],
    ['Star Wars: Episode V – The Empire Strikes Back', 'Empire Strikes Back'],
    ["Walt Disney's The Rescuers", 'The Rescuers'],
    ['Suspiria (1977)', 'Suspiria'],
    [{ title: 'Krieg der Sterne', aliases: ['Star Wars'] }, 'Star Wars'],
  ])('joins %p to %p of its year', (row, stored) => {
    expect(countNewWorks([stored], [row])).toBe(0);
  });

  test.each([
    [{ title: 'Star Wars: The Clone Wars', year: 1978 }, 'Star Wars'],
    ['Zorro: The Gay Blade', 'Zorro: The Legend Begins'],
    ['Che: Part Two', 'Che'],
    ['The Covenant', 'Alien: Covenant'],
    ["Pete's Dragon", 'Dragon'],
    [
      { title: 'Steve Jobs: The Man in the Machine', credits: ['Alex Gibney'] },
      { title: 'Steve Jobs', credits: ['Michael Fassbender'] },
    ],
    [
      { title: 'Grateful Dead: Winterland', kind: 'music' },
      { title: 'Grateful Dead', kind: 'music' },
    ],
  ])('keeps %p apart from %p', (row, stored) => {
    expect(countNewWorks([stored], [row])).toBe(1);
  });

  test('becomes an alias of the work that it joins', () => {
    const works = mergeRows(mergeRows([], ['Borat']), ['Borat: Learnings']);
    expect(works).toMatchObject([
      { title: 'Borat', aliases: ['Borat: Learnings'] },
    ]);
  });

  test.each([
    ['also lists the stored title', ['Grindhouse', 'Grindhouse: Terror'], 1],
    [
      'has two subtitles for it',
      ['Grindhouse: Proof', 'Grindhouse: Terror'],
      2,
    ],
  ])('is not joined when the file %s', (_name, rows, expectedCount) => {
    expect(countNewWorks(['Grindhouse'], rows)).toBe(expectedCount);
  });

  test('is not joined with hasExactTitles', () => {
    expect(
      countNewWorks(['Borat'], ['Borat: Learnings'], { hasExactTitles: true }),
    ).toBe(1);
  });
});

describe('findNearDuplicates', () => {
  const credits = ['Peter Sellers'];
  const findPairs = (row, stored) =>
    findNearDuplicates(mergeRows([], [row]), mergeRows([], [stored]));

  test.each([
    ['Close Encouters', 'Close Encounters'],
    [{ title: 'Eraserhead', year: 1980 }, 'Eraserhead'],
    [{ title: 'Eraserhead', kind: 'other' }, 'Eraserhead'],
    [
      { title: 'Dr. Strangelove or How I Learned to Stop Worrying', credits },
      { title: 'Dr. Strangelove', credits },
    ],
  ])('reports %p beside %p', (row, stored) => {
    expect(findPairs(row, stored)).toHaveLength(1);
  });

  test.each([
    ['Aliens', 'Alien'],
    ['Fillmore West BG-102', 'Fillmore West BG-110'],
    [{ title: 'King Kong', year: 2005 }, 'King Kong'],
    ['The Deep End', 'The Deep'],
    [
      { title: 'The Gauntlets', credits },
      { title: 'The Gauntlet', credits: ['Clint Eastwood'] },
    ],
  ])('does not report %p beside %p', (row, stored) => {
    expect(findPairs(row, stored)).toEqual([]);
  });
});
