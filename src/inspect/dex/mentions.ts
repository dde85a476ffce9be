/** A run of a text that could name a class. Only the index can say whether it does. */
export interface Mention {
  /** The ways to read it, the likeliest first. */
  readings: Reading[];
  /** A lone word or a log's tag, which names a class less surely than a dotted name or a frame does. */
  weak: boolean;
}

export interface Reading {
  /** The class's name, split at its dots or slashes. */
  parts: string[];
  member: string | null;
  /** Only a dot says that the last part is a member, and it may as well be a class that is not here. */
  isGuess: boolean;
}

// Longer than any crash report that is pasted, and than any name in one.
const MAX_TEXT_LENGTH = 200_000;
const MAX_PARTS = 40;
const MAX_TYPED_LENGTH = 600;
const LOOK_AHEAD = 256;

// Outside ASCII, all but spaces and punctuation can be in a name.
const NAME_RUN = /(?:[\w$./\-\u00aa-\u1fff\u2070-\u2fff\u3040-\ufefe]+|<(?:cl)?init>)+/g;
// A member that follows its class with some sign other than a dot.
const SIGNED_MEMBER = /^(?:#|::|;->|;\.)(<(?:cl)?init>|[^\s(:;.,)]+)/;
// What a frame says of its source, which would pass for a class of the same simple name.
const SOURCE_PLACE =
  /\((?:[^\s():]+\.(?:java|kt)(?::-?\d+)?|(?:Unknown Source|[^\s():]*):-?\d+|(?:Unknown Source|Native Method))\)/g;
// What follows a log's tag, which is often a class's name.
const BEFORE_FRAME = /^\s*(?:\(\s*\d+\))?:\s+at\s/;
const FILE_ENDING = /^(?:java|kt|class|smali)$/;
// Renamed classes have such names too. Before another word, these are prose or a log's level, unless they are its subject.
const SHORT_WORDS =
  /^(?:[AVDIWEF]|a|an|and|are|as|at|be|but|by|can|for|has|in|is|it|its|new|no|[Nn]ot?|of|on|or|pc|the|to|use|was)$/;

/** `Java_org_example_Main_run_1now` is the native side of `org.example.Main.run_now`. */
const fromJniSymbol = (symbol: string) =>
  symbol
    .slice('Java_'.length)
    .replace(/__(?![01]).*/, '')
    .replace(/_(0[\da-f]{4}|1)?/g, (_, code?: string) => {
      if (!code) return '.';
      return code === '1' ? '_' : String.fromCharCode(parseInt(code, 16));
    });

/** The run itself, without the `L` of a descriptor, and without a loader, module or folder before a dotted name. */
function spellings(run: string, isDescriptor: boolean): string[] {
  const unmarked = run.replace(/^[ZBSCIJFD]*L/, '');
  const afterSlash = run.slice(run.lastIndexOf('/') + 1);
  const isSlashed = afterSlash !== run;
  return [
    ...new Set([
      isDescriptor ? unmarked : run,
      run,
      isSlashed ? unmarked : run,
      isSlashed && afterSlash.includes('.') ? afterSlash : run,
      run.startsWith('Java_') ? fromJniSymbol(run) : run,
    ]),
  ];
}

function readingsOf(name: string, isCalled: boolean): Reading[] {
  const parts = name.split(/[./]/).filter(Boolean);
  if (parts.length === 0 || parts.length > MAX_PARTS) return [];
  const whole = { parts, member: null, isGuess: false };
  const member = parts[parts.length - 1];
  if (parts.length === 1 || !name.includes(`.${member}`)) return [whole];
  const withMember = { parts: parts.slice(0, -1), member, isGuess: !isCalled };
  return isCalled ? [withMember, whole] : [whole, withMember];
}

function mentionOf(run: string, after: string, member: string | undefined): Mention {
  const isCalled = /^\s?[(+]/.test(after) || run.startsWith('Java_');
  const readings = spellings(run, after[0] === ';')
    .flatMap((name) => readingsOf(name, isCalled))
    // In a frame, "kt" is a renamed method. Elsewhere it ends a file's name.
    .map((reading) => (!isCalled && FILE_ENDING.test(reading.member ?? '') ? { ...reading, member: null } : reading));
  if (BEFORE_FRAME.test(after)) return { readings: readings.filter((reading) => !reading.member), weak: true };
  return {
    readings: member ? readings.flatMap((reading) => (reading.member ? [] : { ...reading, member })) : readings,
    weak: !(member || isCalled || after[0] === ';' || /[./]./.test(run)),
  };
}

/** Every name-like run of a text, in order. */
export function* mentionsIn(input: string): Generator<Mention> {
  const text = input.slice(0, MAX_TEXT_LENGTH).replace(SOURCE_PLACE, '()');
  const runs = new RegExp(NAME_RUN);
  for (let match; (match = runs.exec(text));) {
    const after = text.slice(runs.lastIndex, runs.lastIndex + LOOK_AHEAD);
    if (SHORT_WORDS.test(match[0]) && /^\s+(?!cannot )[^\s)]/.test(after)) continue;
    const signed = SIGNED_MEMBER.exec(after);
    runs.lastIndex += signed?.[0].length ?? 0;
    yield mentionOf(match[0], after, signed?.[1]);
  }
}

/** What a typed name, or the start of one, is looked for as. Null for a text that is no single name. */
export function typedName(input: string): string | null {
  const name = input
    .trim()
    .replace(/^\[*L(?=[a-z]\w*\/)/, '')
    .replace(/;$/, '');
  return name.length <= MAX_TYPED_LENGTH && /^[^\s():;#]+$/.test(name) ? name.replaceAll('/', '.') : null;
}
