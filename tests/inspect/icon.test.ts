import { reportOf } from '../../support/engine';
import { writeApk, type ApkSpec } from '../../support/writers/apk';
import { element, writeBinaryXml } from '../../support/writers/binaryXml';
import { writePng } from '../../support/writers/png';
import { reference, writeResourceTable, type Resource } from '../../support/writers/resources';
import type { ZipFile } from '../../support/writers/zip';

const inspect = (spec: ApkSpec) => reportOf(writeApk(spec));
const tableFile = (resources: Resource[]) => ({ path: 'resources.arsc', data: writeResourceTable(resources).bytes });

describe('the icon', () => {
  const iconOf = async (resources: Resource[], files: ZipFile[]) =>
    (await inspect({ application: { icon: reference(0x7f010000) }, files: [tableFile(resources), ...files] })).icon;
  const variant = (value: string, density: number): Resource => ({ type: 'mipmap', name: 'icon', value, density });
  const adaptive = (foreground: number) => ({
    path: 'any.xml',
    data: writeBinaryXml(
      element(
        'adaptive-icon',
        {},
        element('background', { drawable: reference(0x7f020000) }),
        element('foreground', {}, element('inset', { drawable: reference(foreground) })),
      ),
    ),
  });

  test('is the densest bitmap, whatever its name', async () => {
    const files = [{ path: 'a', data: writePng(2) }, { path: 'b', data: writePng(4) }, adaptive(0)];
    const icon = await iconOf(
      [variant('a', 160), variant('any.xml', 0xfffe), variant('b', 480), variant('gone', 640)],
      files,
    );
    expect(icon).toMatchObject({
      path: 'b',
      adaptive: false,
      uri: `data:image/png;base64,${Buffer.from(writePng(4)).toString('base64')}`,
    });
  });

  test('is found behind an adaptive icon, with its background', async () => {
    const resources = [
      variant('any.xml', 0xfffe),
      { type: 'color', name: 'back', value: { type: 0x1d, data: 0xff112233 } },
      { type: 'drawable', name: 'front', value: 'front' },
    ];
    const icon = await iconOf(resources, [adaptive(0x7f030000), { path: 'front', data: writePng(2) }]);
    expect(icon).toMatchObject({ path: 'front', adaptive: true, backgroundColor: '#112233ff' });
  });

  test('is absent for a vector, and for a drawable that names itself', async () => {
    expect(
      await iconOf([variant('v.xml', 0)], [{ path: 'v.xml', data: writeBinaryXml(element('vector')) }]),
    ).toBeNull();
    expect(await iconOf([variant('any.xml', 0)], [adaptive(0x7f010000)])).toBeNull();
  });
});
