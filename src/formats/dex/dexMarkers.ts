import type { DexTables } from './dexTables';

/** What a compiler wrote about itself into the string table. */
export interface CompilerMarker {
  tool: 'D8' | 'R8' | 'L8';
  version: string | null;
  /** "debug" or "release". */
  mode: string | null;
  minApi: number | null;
  /** Names the mapping file that undoes R8's renaming. */
  mappingId: string | null;
}

const MARKER_PREFIX = '~~';
const HEAD_LENGTH = '~~D8{'.length;
const MAX_MARKERS = 32;
// A merge by D8 adds its marker to that of R8. L8 leaves the making of the DEX to one of those.
const TOOL_ORDER = ['R8', 'D8', 'L8'] as const;

/** The distinct markers, the most telling first. */
export function readCompilerMarkers(dex: DexTables): CompilerMarker[] {
  const { count } = dex.header.strings;
  // Strings are sorted, so the markers are found without reading the rest.
  let first = 0;
  for (let high = count; first < high;) {
    const middle = (first + high) >>> 1;
    if (dex.string(middle, MARKER_PREFIX.length) < MARKER_PREFIX) first = middle + 1;
    else high = middle;
  }
  const markers = new Map<string, CompilerMarker>();
  for (let index = first; index < Math.min(count, first + MAX_MARKERS); index++) {
    // The list of a debug build's checksums has the same prefix, and is long.
    const head = dex.string(index, HEAD_LENGTH);
    if (!head.startsWith(MARKER_PREFIX)) break;
    const tool = TOOL_ORDER.find((each) => head === `${MARKER_PREFIX}${each}{`);
    const marker = tool && parseMarker(tool, dex.string(index).slice(HEAD_LENGTH - 1));
    if (marker) markers.set(JSON.stringify(marker), marker);
  }
  return [...markers.values()].sort((a, b) => TOOL_ORDER.indexOf(a.tool) - TOOL_ORDER.indexOf(b.tool));
}

function parseMarker(tool: CompilerMarker['tool'], json: string): CompilerMarker | null {
  let fields: Record<string, unknown>;
  try {
    fields = JSON.parse(json);
  } catch {
    return null;
  }
  // This one shrank a library's class files, before any DEX was made. L8 always works on class files.
  if (fields.backend === 'cf' && tool !== 'L8') return null;
  const { version, 'compilation-mode': mode, 'min-api': minApi, 'pg-map-id': mappingId } = fields;
  return {
    tool,
    version: typeof version === 'string' ? version : null,
    mode: typeof mode === 'string' ? mode : null,
    minApi: typeof minApi === 'number' ? minApi : null,
    mappingId: typeof mappingId === 'string' ? mappingId : null,
  };
}
