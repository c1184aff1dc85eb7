import { writeFileSync } from 'node:fs';
import { read } from '../src/assistant/reading';
import { filesIn, readExamples } from './exampleFiles';
import { fit } from './fit';

const examples = filesIn('examples').flatMap(readExamples);
const { labels, clues } = fit(
  examples.map(({ label, text }) => ({ label, clues: [...new Set(read(text).passages.flat())] })),
);

// One clue a line, so that a change can be read in a diff.
const lines = Object.entries(clues).map(entry => entry.map(part => JSON.stringify(part)).join(':'));
writeFileSync(
  new URL('../src/assistant/weights/weights.json', import.meta.url),
  `{"labels":${JSON.stringify(labels)},"clues":{\n${lines.join(',\n')}\n}}\n`,
);
console.log(`Weighed ${lines.length} clues on ${examples.length} examples.`);
