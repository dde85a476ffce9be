import type { ByteSource } from '../../src/formats/bytes';
import { ZipArchive } from '../../src/formats/zip/zipArchive';
import { qualifiedName, treeRows } from '../../src/inspect/dex/classRows';
import { searchClasses } from '../../src/inspect/dex/classSearch';
import { DexIndex } from '../../src/inspect/dex/dexIndex';
import { buildFileTree, folderRows } from '../../src/inspect/files/fileTree';
import { inspectPackage } from '../../src/inspect/inspectPackage';
import { renderManifestXml } from '../../src/inspect/manifest/manifestXml';
import { jobWithoutScreen, plainReport } from '../../support/plainReport';

/** The whole report, every class, and a sample of what the other screens show. */
export async function fullReport(source: ByteSource, name: string) {
  const plain = await plainReport(source, name, true);
  if ('error' in plain) return plain;
  const job = jobWithoutScreen();
  const { directory, report, manifest } = await inspectPackage(source, name, job);
  const index = new DexIndex(report.dexFiles.found, async (inflated) => inflated);
  await index.build(new ZipArchive(source, directory, job));
  const { tree, files } = index;
  const rows = [...treeRows(tree, files, tree.root, { file: null, withReferenced: true, sort: 'size' })];
  return {
    ...plain,
    report,
    xml: manifest && renderManifestXml(manifest),
    files: [...folderRows((await buildFileTree(directory, job)).root)].map((node) => [node.name, node.sizeBytes]),
    packages: rows.map((row) => row.kind === 'package' && [row.label, row.totals]),
    hits: [...searchClasses(tree, files, 'Activity', null)].map(qualifiedName),
  };
}
