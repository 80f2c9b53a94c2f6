import { readFile } from 'node:fs/promises';
import { XML } from 'expo/config-plugins';
import { listNativeFiles } from './listNativeFiles';

const XML_EXTENSIONS = [
  '.xml',
  '.plist',
  '.entitlements',
  '.xcprivacy',
  '.storyboard',
  '.xcscheme',
];

export async function checkXmlSyntax(): Promise<string[]> {
  const errors: string[] = [];
  for (const filePath of listNativeFiles(XML_EXTENSIONS)) {
    try {
      await XML.parseXMLAsync(await readFile(filePath, 'utf8'));
    } catch (error) {
      errors.push(`${filePath}: ${String(error).replaceAll('\n', ' ')}`);
    }
  }
  return errors;
}
