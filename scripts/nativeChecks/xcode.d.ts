declare module 'xcode' {
  interface ObjectReference {
    value: string;
  }

  export interface ProjectObject {
    buildSettings?: Record<string, string>;
    buildPhases?: ObjectReference[];
    children?: ObjectReference[];
    fileRef?: string;
    files?: ObjectReference[];
    path?: string;
    shellScript?: string;
  }

  /** Maps an `isa` to its objects by id. The key `<id>_comment` holds an object's comment. */
  export type ProjectSections = Record<
    string,
    Record<string, ProjectObject | string>
  >;

  export function project(filePath: string): {
    parseSync(): {hash: {project: {objects: ProjectSections}}};
  };
}
