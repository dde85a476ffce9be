import { searchable } from './classTree';

// Longer than any line of a stack trace, and short enough for the patterns below to stay quick.
const MAX_QUERY_LENGTH = 600;

/** The ways that people paste a class name, in the order that they are tried. Each captures the name. */
const PASTED_FORMS = [
  // Caused by: org.example.MainException: message
  /(?:^|\s)((?:[^\s.:]+\.)+[^\s.:]*(?:Exception|Error))(?::|$)/,
  // Didn't find class "org.example.Main" on path …
  /"([^\s"]+)"/,
  // at java.base/org.example.Main.run(Main.java:12)
  /(?:^|[\s/])([^\s(/;]+)\.[^\s.(/]+\(/,
  // Lorg/example/Main;->run()V, or one that is still being typed
  /(?:^|[\s[])L([^\s;]+);/,
  /^\[*L([a-z]\w*\/\S*)$/,
  // Main.java:12, org/example/Main.class
  /^((?:\S*[./])?[A-Z][^\s./]*)\.(?:java|kt|class|smali)(?::\d+)?$/,
];

/** The class names in what was typed or pasted, in the form that the index is searched in. */
export function parseClassQuery(input: string): string[] {
  const text = input.trim().slice(0, MAX_QUERY_LENGTH);
  const names = PASTED_FORMS.flatMap((form) => form.exec(text)?.[1] ?? []);
  return (names.length > 0 ? names : [text]).filter(Boolean).map((name) => searchable(name).split('/').join('.'));
}
