// Small DEX files that are built to take much time or memory.
import { indexed, openInMemory } from '../../support/engine';
import { writeApk } from '../../support/writers/apk';
import { writeDex, writeDexContainer } from '../../support/writers/dex';

async function dexFaultOf(data: Uint8Array) {
  const index = (await openInMemory(writeApk({ files: [{ path: 'classes.dex', data }] }))).opened.dexIndex()!;
  await indexed(index);
  return [...index.state.getState().results.values()][0].fault;
}

test('a container whose DEX files each claim the whole file as a table', async () => {
  const bytes = writeDexContainer(Array(9).fill({ classes: [] }));
  const view = new DataView(bytes.buffer);
  for (let start = 0; start < bytes.length; start += bytes.length / 9)
    view.setUint32(start + 0x40, bytes.length / 4, true);
  expect(await dexFaultOf(bytes)).toBe('its tables overlap');
});

test.each([
  ['characters in a name', `L${'a'.repeat(100_000)};`],
  ['levels of packages', `L${'a/'.repeat(500)}B;`],
])('a class past the limit of %s', async (limit, descriptor) => {
  expect(await dexFaultOf(writeDex({ classes: [{ descriptor }] }))).toContain(limit);
});
