import { readExcerpt } from './lazyText';

it('evaluates no chunk after the excerpt', () => {
  const computeLaterChunk = jest.fn();

  const excerpt = readExcerpt(['ab', () => 'cd', computeLaterChunk], 3);

  expect(excerpt).toEqual({ text: 'abc', isComplete: false });
  expect(computeLaterChunk).not.toHaveBeenCalled();
});

it('marks an excerpt that holds the whole text as complete', () => {
  expect(readExcerpt(['ab', () => 'c'], 3)).toEqual({ text: 'abc', isComplete: true });
});
