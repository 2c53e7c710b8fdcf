export type PhotoPickerResult =
  | {outcome: 'picked'; paths: string[]}
  | {outcome: 'cancelled'}
  | {outcome: 'permissionDenied'};

export interface PhotoPicker {
  /**
   * Opens the system picker. A null `selectionLimit` means no limit, and some
   * Android pickers ignore the limit. `paths` are temporary copies that the caller removes.
   */
  pickPhotos(selectionLimit: number | null): Promise<PhotoPickerResult>;
}
