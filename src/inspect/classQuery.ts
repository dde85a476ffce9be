import { searchable } from './classTree';

// Longer than any line of a stack trace, and short enough for the patterns below to stay quick.
const MAX_QUERY_LENGTH = 600;

/** The ways that people paste a class name, the most certain first. Each captures the name. */
const PASTED_FORMS = [
  // Didn't find class "org.example.Main" on path …
  /"([^\s"]+)"/,
  // at java.base/org.example.Main.run(Main.java:12)
  /(?:^|[\s/])([^\s(/;]+)\.[^\s.(/]+\(/,
  // Lorg/example/Main;->run()V, or one that is still being typed
  /(?:^|[\s[])L([^\s;]+);/,
  /^\[*L([a-z]\w*\/\S*)$/,
  // Caused by: org.example.MainException: message
  /(?:^|\s)((?:[^\s.:]+\.)+[^\s.:]*(?:Exception|Error))(?::|$)/,
  // Main.java:12, org/example/Main.class
  /^((?:\S*[./])?[A-Z][^\s./]*)\.(?:java|kt|class|smali)(?::\d+)?$/,
];

/** The class name in what was typed or pasted, in the form that the index is searched in. */
export function parseClassQuery(input: string): string {
  const text = input.trim().slice(0, MAX_QUERY_LENGTH);
  const name = PASTED_FORMS.map((form) => form.exec(text)?.[1]).find(Boolean) ?? text;
  return searchable(name).split('/').join('.');
}
