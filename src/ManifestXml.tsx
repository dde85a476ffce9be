import { StyleSheet } from 'react-native';
import { AppText } from './ui/AppText';
import { Callout } from './ui/Callout';
import type { ManifestXml as XmlText } from './inspect/manifest/manifestXml';
import { SERIES_COLORS } from './Palette';
import { RowList } from './ui/RowList';
import { useAppTheme } from './Theme';

const CHARACTER_WIDTH = 7.2;
// Deeper lines are not pushed further, so some width is always left for them.
const MAX_INDENT = 16;
/** Indent, the start of a tag, an attribute's name, its value, and the rest. */
const LINE = /^( *)(<[/?]?[^\s>]*)?([^"]*)("[^"]*")?([^]*)$/;

function XmlLine({ line }: { line: string }) {
  const { scheme } = useAppTheme();
  const [, indent = '', tag, name, value, rest] = LINE.exec(line) ?? [];
  const [tagColor, valueColor] = SERIES_COLORS.map((shades) => ({ color: shades[scheme] }));
  // The indent is padding, so that a wrapped line keeps it.
  const paddingLeft = 8 + Math.min(indent.length, MAX_INDENT) * CHARACTER_WIDTH;
  return (
    <AppText variant="code" selectable style={[styles.line, { paddingLeft }]}>
      {tag && (
        <AppText variant="inherit" style={tagColor}>
          {tag}
        </AppText>
      )}
      {name}
      {value && (
        <AppText variant="inherit" style={valueColor}>
          {value}
        </AppText>
      )}
      {rest}
    </AppText>
  );
}

export function ManifestXml({ xml }: { xml: XmlText }) {
  return (
    <>
      {xml.truncated && <Callout caution text="The XML is truncated: only its first 2 MB is shown and copied." />}
      {xml.unresolvedCause && <Callout caution text={`Some references show as ids: ${xml.unresolvedCause}.`} />}
      <RowList oneColumn rows={xml.lines} renderRow={(line) => <XmlLine line={line} />} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingRight: 6 },
});
