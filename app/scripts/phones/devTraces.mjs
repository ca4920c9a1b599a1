import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const filesIn = (folder, pattern) =>
  readdirSync(folder, {recursive: true})
    .filter(name => pattern.test(name))
    .map(name => path.join(folder, name));
const read = file => readFileSync(file, 'utf8');

/** Names and sentences, which outlive minifying and which no library is likely to share. */
function phrasesIn(file) {
  const phrases = [];
  const visit = node => {
    if (ts.isStringLiteral(node) && /^(?=.* )[\w ,.]{16,}$/.test(node.text)) {
      phrases.push(node.text);
    }
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(file, read(file), ts.ScriptTarget.Latest));
  return phrases;
}

/** Where the built scripts in these folders hold a phrase that only dev/ has. */
export function devTraces(root, folders) {
  const sourcesOf = name => filesIn(path.join(root, name, 'src'), /\.tsx?$/);
  const shipped = ['ledger', 'server', 'app', 'printer']
    .flatMap(sourcesOf)
    .map(read)
    .join('');
  const phrases = sourcesOf('dev')
    .flatMap(phrasesIn)
    .filter(phrase => !shipped.includes(phrase));
  return folders
    .flatMap(folder => filesIn(path.join(root, folder), /(\.m?js|bundle)$/))
    .flatMap(file => {
      const text = read(file);
      return phrases
        .filter(phrase => text.includes(phrase))
        .map(phrase => `${path.relative(root, file)} holds "${phrase}"`);
    });
}
