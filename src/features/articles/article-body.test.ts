import { formatReadingTime, parseArticleBody, toggleHeading } from './article-body';

describe('parseArticleBody', () => {
  it('separates headings from the paragraphs around them', () => {
    expect(parseArticleBody('Intro\n# Dogs\nOne\nTwo\n\nThree\n## Puppies')).toEqual([
      { type: 'paragraph', text: 'Intro' },
      { type: 'heading', text: 'Dogs' },
      { type: 'paragraph', text: 'One\nTwo' },
      { type: 'paragraph', text: 'Three' },
      { type: 'subheading', text: 'Puppies' },
    ]);
  });

  it.each(['#1 rule', '### Three', 'Item # 2', '**bold** <b>'])('keeps %j as plain text', (text) => {
    expect(parseArticleBody(text)).toEqual([{ type: 'paragraph', text }]);
  });

  it('accepts CRLF line endings', () => {
    expect(parseArticleBody('# Dogs\r\nOne\r\n\r\nTwo').map((block) => block.text)).toEqual([
      'Dogs',
      'One',
      'Two',
    ]);
  });

  it('omits an empty heading', () => {
    expect(parseArticleBody('# \n\n')).toEqual([]);
  });
});

it.each([
  ['', 0, '# ', 2],
  ['One\nTwo', 3, '# One\nTwo', 5],
  ['One\nTwo', 4, 'One\n# Two', 6],
  ['One\n# Two', 9, 'One\nTwo', 7],
  ['One\n## Two', 5, 'One\nTwo', 4],
])(
  'toggleHeading(%j, %i) returns %j with the cursor at %i',
  (body, cursorIndex, expectedBody, expectedIndex) => {
    expect(toggleHeading(body, cursorIndex)).toEqual({ body: expectedBody, cursorIndex: expectedIndex });
  },
);

it.each([
  [0, '1 min'],
  [3200, '4 min'],
])('formatReadingTime formats %i characters as %s', (characterCount, expectedText) => {
  expect(formatReadingTime('x'.repeat(characterCount))).toBe(expectedText);
});
