import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { fixedColors } from '../../src/theme/palette';

const SOURCE_DIRECTORY = 'android/app/src';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function readSource(relativePath) {
  return readFileSync(`${SOURCE_DIRECTORY}/${relativePath}`, 'utf8');
}

/** Parses the file behind a reference such as `@xml/backup_rules`. */
function readXmlResource(reference) {
  return xmlParser.parse(readSource(`main/res/${reference.slice(1)}.xml`));
}

const { manifest } = xmlParser.parse(readSource('main/AndroidManifest.xml'));
const { application } = manifest;
const buildScript = readFileSync('android/app/build.gradle', 'utf8');

it('has only well-formed XML files', () => {
  const malformedPaths = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => path.endsWith('.xml'))
    .filter(path => XMLValidator.validate(readSource(path)) !== true);

  expect(malformedPaths).toEqual([]);
});

it('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

it('starts the component that index.js registers', () => {
  expect(readSource('main/java/com/tagbeam/app/MainActivity.kt')).toContain(`"${appName}"`);
});

it('uses the colours of the theme for the icon and the launch screen', () => {
  expect(readXmlResource('@values/colors').resources.color).toEqual([
    { name: 'brand', '#text': fixedColors.brand },
    { name: 'launch_background', '#text': fixedColors.headerStart },
  ]);
});

it('requests only the network, camera and vibration permissions', () => {
  const permissionNames = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name);

  expect(permissionNames).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

it('does not require a camera', () => {
  expect(manifest['uses-feature']).toContainEqual({
    name: 'android.hardware.camera',
    required: 'false',
  });
});

it('never signs a release with the debug key', () => {
  expect(buildScript).not.toContain('signingConfigs.debug');
});

describe('network security in a release build', () => {
  const resource = readXmlResource(application.networkSecurityConfig);
  const baseConfig = resource['network-security-config']['base-config'];

  it('forbids cleartext traffic', () => {
    expect(baseConfig.cleartextTrafficPermitted).toBe('false');
  });

  it('trusts system and user-installed certificate authorities', () => {
    const sources = baseConfig['trust-anchors'].certificates.map(({ src }) => src);

    expect(sources).toEqual(['system', 'user']);
  });
});

describe('backups', () => {
  const databasesOnly = { include: { domain: 'database', path: '.' } };

  it('contain only databases from Android 12', () => {
    expect(readXmlResource(application.dataExtractionRules)['data-extraction-rules']).toEqual({
      'cloud-backup': databasesOnly,
      'device-transfer': databasesOnly,
    });
  });

  it('contain only databases before Android 12', () => {
    const resource = readXmlResource(application.fullBackupContent);

    expect(resource['full-backup-content']).toEqual(databasesOnly);
  });
});
