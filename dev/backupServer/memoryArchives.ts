import {randomUUID} from 'node:crypto';

import {
  UPLOAD_LIFETIME_SECONDS,
  type Archive,
  type ArchivePart,
  type ArchiveTransaction,
} from '../../server/Store';

export interface MemoryArchive extends Archive {
  userId: string;
  status: 'upload' | 'backup' | 'discarded';
  parts: ArchivePart[];
}

/** `archivesById` is kept in order of last update. */
export function createMemoryArchiveTransaction(
  archivesById: Map<string, MemoryArchive>,
  userId: string,
  getTime: () => number,
): ArchiveTransaction {
  function listArchives(status: MemoryArchive['status']): MemoryArchive[] {
    return [...archivesById.values()].filter(
      archive => archive.userId === userId && archive.status === status,
    );
  }

  function getArchive(archiveId: string): MemoryArchive {
    const archive = archivesById.get(archiveId);
    if (!archive) {
      throw new Error(`archiveId ${archiveId} does not exist`);
    }
    return archive;
  }

  function saveArchive(archive: MemoryArchive): MemoryArchive {
    archivesById.delete(archive.id);
    archivesById.set(archive.id, archive);
    return archive;
  }

  return {
    findBackup: async () => listArchives('backup')[0],

    listUploads: async () =>
      listArchives('upload')
        .filter(
          ({updatedAt}) =>
            getTime() - updatedAt.getTime() < UPLOAD_LIFETIME_SECONDS * 1000,
        )
        .reverse(),

    createUpload: async descriptor =>
      saveArchive({
        ...descriptor,
        id: randomUUID(),
        userId,
        status: 'upload',
        parts: [],
        receivedByteCount: 0,
        hashState: null,
        updatedAt: new Date(getTime()),
      }),

    async appendPart(uploadId, part, hashState) {
      const upload = getArchive(uploadId);
      saveArchive({
        ...upload,
        parts: [...upload.parts, part],
        receivedByteCount: part.startOffset + part.bytes.length,
        hashState,
        updatedAt: new Date(getTime()),
      });
    },

    promoteUpload: async uploadId =>
      saveArchive({...getArchive(uploadId), status: 'backup'}),

    async discardArchive(archiveId) {
      saveArchive({...getArchive(archiveId), status: 'discarded'});
    },
  };
}
