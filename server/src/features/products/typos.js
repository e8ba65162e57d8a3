const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Returns `word` and every spelling that one missing, extra, wrong or swapped letter explains. */
export function listSingleEdits(word) {
  const characters = [...word];
  const edits = new Set([word]);
  characters.forEach((character, index) => {
    const head = characters.slice(0, index).join('');
    const [nextCharacter = '', ...laterCharacters] = characters.slice(index + 1);
    const tail = laterCharacters.join('');
    edits.add(head + nextCharacter + tail);
    edits.add(head + nextCharacter + character + tail);
    for (const letter of LETTERS) {
      edits.add(head + letter + nextCharacter + tail);
      edits.add(head + letter + character + nextCharacter + tail);
    }
  });
  return [...edits];
}
