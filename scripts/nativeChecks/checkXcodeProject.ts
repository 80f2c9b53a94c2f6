import { existsSync } from 'node:fs';
import path from 'node:path';
import { project as openProject, type ProjectObject } from 'xcode';
import { version } from '../../package.json';
import { listNativeFiles } from './listNativeFiles';

const PROJECT_PATH = 'ios/Wallflower.xcodeproj/project.pbxproj';
const BUILT_EXTENSIONS = ['.swift', '.storyboard', '.strings', '.xcprivacy'];
/** `pod install` creates this directory, and Git ignores it. */
const PODS_DIRECTORY = 'ios/Pods/';

type ObjectsById = Map<string, ProjectObject>;

interface FileReference {
  filePath: string;
  /** The ID by which a build phase includes the file. Translations share their group's ID. */
  buildId: string;
}

function removeQuotes(value = ''): string {
  return value.replaceAll('"', '');
}

function getObject(objects: ObjectsById, id: string): ProjectObject {
  const object = objects.get(id);
  if (!object) throw new Error(`${PROJECT_PATH} references the undefined object ${id}`);
  return object;
}

function listFileReferences(objects: ObjectsById, id: string, directory: string): FileReference[] {
  const object = getObject(objects, id);
  if (removeQuotes(object.sourceTree) !== '<group>') return [];
  const objectPath = path.join(directory, removeQuotes(object.path));
  if (!object.children) return [{ filePath: objectPath, buildId: id }];

  const references = object.children.flatMap((child) =>
    listFileReferences(objects, child.value, objectPath),
  );
  return object.isa === 'PBXVariantGroup'
    ? references.map((reference) => ({ ...reference, buildId: id }))
    : references;
}

function checkFilesExist(references: FileReference[]): string[] {
  return references
    .filter(({ filePath }) => !filePath.startsWith(PODS_DIRECTORY) && !existsSync(filePath))
    .map(({ filePath }) => `${filePath} is referenced but does not exist`);
}

function checkFilesAreBuilt(objects: ObjectsById, references: FileReference[]): string[] {
  const builtIds = [...objects.values()]
    .flatMap((object) => object.files ?? [])
    .map((buildFile) => getObject(objects, buildFile.value).fileRef);
  const builtPaths = references
    .filter(({ buildId }) => builtIds.includes(buildId))
    .map(({ filePath }) => filePath);
  return listNativeFiles(BUILT_EXTENSIONS)
    .filter((filePath) => filePath.startsWith('ios/') && !builtPaths.includes(filePath))
    .map((filePath) => `${filePath} is in no build phase`);
}

function checkVersion(objects: ObjectsById): string[] {
  return [...objects.values()]
    .flatMap((object) => object.buildSettings?.MARKETING_VERSION ?? [])
    .filter((marketingVersion) => marketingVersion !== version)
    .map((marketingVersion) => `MARKETING_VERSION is ${marketingVersion}, expected ${version}`);
}

export function checkXcodeProject(): string[] {
  const project = openProject(PROJECT_PATH).parseSync();
  const objects: ObjectsById = new Map();
  for (const section of Object.values(project.hash.project.objects)) {
    for (const [id, object] of Object.entries(section)) {
      if (typeof object !== 'string') objects.set(id, object);
    }
  }

  const { mainGroup } = project.getFirstProject().firstProject;
  const references = listFileReferences(objects, mainGroup, 'ios');
  return [
    ...checkFilesExist(references),
    ...checkFilesAreBuilt(objects, references),
    ...checkVersion(objects),
  ];
}
