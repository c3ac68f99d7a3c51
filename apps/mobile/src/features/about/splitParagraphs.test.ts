import { splitParagraphs } from './splitParagraphs';

const FULL_LINE = 'Permission is hereby granted, free of charge, to any person obtaining a copy';

it('joins wrapped lines', () => {
  expect(splitParagraphs(`${FULL_LINE}\n${FULL_LINE}\nof it.\n`)).toEqual([
    `${FULL_LINE} ${FULL_LINE} of it.`,
  ]);
});

it('keeps the line break after a heading and before a list item', () => {
  const text = `PREAMBLE\n${FULL_LINE}\n- An item`;

  expect(splitParagraphs(text)).toEqual([text]);
});

it.each(['\n\n', '\r\n\r\n', '\n\n\n'])('splits at the blank line %j', (separator) => {
  expect(splitParagraphs(`First${separator}Second`)).toEqual(['First', 'Second']);
});
