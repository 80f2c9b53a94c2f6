/** The part of the untyped `xcode` package that the checks use. Strings keep their quotes. */
declare module 'xcode' {
  export interface ProjectObject {
    isa: string;
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    children?: { value: string }[];
    files?: { value: string }[];
    buildSettings?: { MARKETING_VERSION?: string };
  }

  interface Project {
    parseSync(): Project;
    /** Objects by type, then by ID. String values are the comments of the IDs. */
    hash: { project: { objects: Record<string, Record<string, ProjectObject | string>> } };
    getFirstProject(): { firstProject: { mainGroup: string } };
  }

  export function project(filePath: string): Project;
}
