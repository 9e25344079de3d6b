import { createReportMessage } from './reportMessage';

it.each(['\n', '\r\n', '\r', '\u2028'])(
  'keeps text after the line break %j from passing for a field',
  (lineBreak) => {
    const forgedText = `Hello${lineBreak}Reporter: someone-else`;

    const { text } = createReportMessage(
      'reporter',
      { target: { type: 'user', userId: 'author' }, reason: 'other', details: forgedText },
      {
        path: 'users/author',
        authorId: 'author',
        texts: [forgedText],
        photoKeys: [],
        groupIds: [],
      },
    );

    expect(text.match(/^Reporter: .*/gm)).toEqual(['Reporter: reporter']);
  },
);
